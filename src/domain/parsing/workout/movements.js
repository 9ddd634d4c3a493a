// Words that show an unknown name to be an exercise, and not a title or a remark.
import { singularOf } from '../../library/names.js';

const setOf = (words) => new Set(words.split(/\s+/).map(singularOf));

/** What is done. As a name's last word, it says which exercise that is. */
const ACTIONS = setOf(`press push pull row raise lift curl extension squat lunge jump hop bound skip
  hold hang carry march crawl drag slam throw toss pass swing clean snatch jerk twist crunch bridge
  kick tap touch climb dip fly shrug thrust pulldown pullover kickback rotation abduction adduction
  circle reach roll rollout sit step plank flip chop woodchop windmill halo sweep shuffle jack pinch
  opener pose drill complex`);

/** What it is done with. */
const MEANS = setOf(`cable band banded ring trx suspension landmine box bar rope tyre tire sled yoke
  deadball dball medball stair hurdle hip glute hamstring quad calf shoulder ankle knee tricep bicep abs core`);

/** What is logged by its length alone. */
const PASTIMES =
  setOf(`pilates padel tennis football soccer rugby netball basketball squash golf boxing climbing bouldering
  dance hiking ruck rucking surfing spinning crossfit hiit bootcamp sauna`);

/** Anything longer is a session or a part of one, unless it is named as a movement. */
export const LONGEST_SET_SEC = 300;

const isOneOf = (words) => (token) =>
  token?.type === 'word' && words.has(singularOf(token.text.split(' ')[0]));

export const isAction = isOneOf(ACTIONS);
export const isPastime = isOneOf(PASTIMES);
const isMeans = isOneOf(MEANS);

export const namesMovement = (tokens) =>
  tokens.some(
    (token) =>
      token.type === 'exercise' ||
      token.equipment ||
      isAction(token) ||
      isPastime(token) ||
      isMeans(token),
  );

const KIT = [
  [/^(db|dumbbell)s?$/, 'dumbbell'],
  [/^(kb|kettlebell)s?$/, 'kettlebell'],
  [/^(sandbag|bag)$/, 'sandbag'],
  [/^(bb|barbell)$/, 'barbell'],
  [/^plate$/, 'plate'],
  [/^(bw|body ?weight|unweighted|unloaded)$/, 'bodyweight'],
];

/** The kit that a word names, as the library spells it. */
export const kitOf = ({ text }) => KIT.find(([pattern]) => pattern.test(text))?.[1];
