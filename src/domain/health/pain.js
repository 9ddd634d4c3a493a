// Whether a debrief speaks of pain or illness. It decides only whether to ask, and names nothing.
import { safetyAdvice } from './safety.js';

const JOINT =
  'shins?|knees?|kneecap|ankles?|achilles|foot|feet|heels?|arch|toes?|hips?|groin|' +
  '(?:my|lower|upper|low) back|back(?= (?:is|was|still|hurt|ach|sore))|(?<=sore )back|spine|neck|' +
  'shoulders?|elbows?|wrists?|tendons?|itb|it band|plantar';
const MUSCLE = 'calf|hamstring|hammy|quad|glute|adductor|bicep|forearm|thigh';

const near = (one, other) => `(?:${one})(?: \\w+){0,4} (?:${other})`;
const ACHES =
  'sore|soreness|hurts?|hurting|ach(?:e|es|ed|y|ey|ing)|tender|throbb\\w+|flared|killing me';
const BODY = `${JOINT}|${MUSCLE}`;

// Sore legs are what training feels like. A sore joint, or one muscle of a pair, is not.
const HARM = new RegExp(
  `\\b(?:${[
    'pains?|painful|injur\\w+|niggl\\w+|twinges?|sprain\\w*|limp(?:ed|ing)|swollen|swelling',
    'shin splints|tend[io]n(?:itis|opathy)|fasciitis|sciatica|backache',
    near(BODY, `${ACHES}|sharp|stabbing|strain|popped`),
    near(`${ACHES}|sharp|stabbing`, BODY),
    `(?:pulled|tweaked|strained|rolled|twisted|tore|torn|jarred) (?:\\w+ ){0,2}(?:${BODY}|muscle|something)`,
    'unwell|fever\\w*|flu|covid|virus|migraine|sore throat|(?:chest|ear|sinus) infection',
    '(?:stomach|tummy) bug|food poisoning|(?:am|im|been|was|feel|feeling|felt|still|getting|bit) ill',
    '(?:have|got|getting|caught|with|fighting|had) a (?:\\w+ )?(?:cold(?! (?:shower|bath|plunge|drink|start|wind))|cough)|head cold|off sick',
  ].join('|')})\\b`,
);

const DENIAL =
  /\b(?:no|not|never|without|zero|nothing|didnt|doesnt|dont|isnt|wasnt)\b(?: \w+){0,3} (?:pain\w*|hurt\w*|sore\w*|ach\w+|niggl\w+|twinges?|injur\w+|swelling|fever|ill)\b(?: or \w+)*/g;
const HARMLESS =
  /\b(?:pain|injury|niggle) (?:free|cave|prevention)\b|\b(?:good|world of) pain\b|\b(?:pain|soreness|niggle|ache) (?:is |has |all |totally )*gone\b/g;

export function speaksOfHarm(note) {
  if (!note) return false;
  const clauses = note
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[.,;!?\n]|\bbut\b/)
    .map((clause) => clause.replace(/[^a-z0-9]+/g, ' '));
  const speaks = (clause) => HARM.test(clause.replace(HARMLESS, '_').replace(DENIAL, '_'));
  return clauses.some(speaks) || safetyAdvice(note) !== null;
}
