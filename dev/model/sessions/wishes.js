// Reads what an athlete's note asks for, by keyword.
import union from 'lodash/union.js';

const TOPICS = [
  { words: /sled push|sleds?\b(?! pull)/, ids: ['sledPush'] },
  { words: /sled pull|sleds?\b(?! push)/, ids: ['sledPull'] },
  { words: /\bski(?!p|l)|\bergs\b/, ids: ['skiErg'] },
  { words: /\brow(s|er|ing)?\b|\bergs\b/, ids: ['row'] },
  { words: /burpee|\bbbj/, ids: ['burpeeBroadJump'], alike: ['burpee', 'stepBackBurpee'] },
  { words: /carry|carries|farmer|grip/, ids: ['farmersCarry'] },
  { words: /lunge|sandbag/, ids: ['sandbagLunge'], movement: 'lunging' },
  { words: /wall[ -]?ball/, ids: ['wallBall'] },
  { words: /squat/, movement: 'squatting', theme: 'strength' },
  { words: /deadlift/, alike: ['deadlift', 'romanianDeadlift'], theme: 'strength' },
  { words: /(?<!broad )jump|plyo|impact/, movement: 'jumping' },
  { words: /overhead/, movement: 'overhead' },
  { words: /\bhill/, alike: ['hillRepeat'], theme: 'hills' },
  { words: /\brun|speed|faster/, theme: 'speed' },
  { words: /strength|strong|lifting/, theme: 'strength' },
  { words: /\bcore\b|\babs\b/, theme: 'core' },
];

const SORE_SPOTS = [
  { words: /knee/, name: 'knee', movements: ['jumping', 'lunging'] },
  { words: /shoulder/, name: 'shoulder', movements: ['overhead'] },
  { words: /\bback\b(?! (from|to|after|squat))/, name: 'back', movements: ['hinging'] },
  { words: /calf|calves|achilles|ankle|shin|foot/, name: 'lower leg', movements: ['jumping'] },
  { words: /wrist/, name: 'wrist', movements: ['pushing'] },
];

const REFUSAL = /\b(no|not|avoid\w*|without|skip|drop|swap|replace|hate|can.?t|cannot|don.?t)\b/;
const LESS = /\b(less|fewer)\b/;
const PAIN = /sore|pain|hurt|injur|niggl|\bbad\b|tight|ache|tweak|dodgy/;

function readNote(note) {
  const text = note.toLowerCase();
  const clauses = text.split(/[.,;!\n]|\bbut\b|(?=\b(?:more|no|without)\b)/);
  const foundIn = (list, isWanted) =>
    list.filter(({ words }) => clauses.some((clause) => words.test(clause) && isWanted(clause)));
  const refused = foundIn(TOPICS, (clause) => REFUSAL.test(clause));
  const asked = foundIn(TOPICS, (clause) => ![REFUSAL, LESS, PAIN].some((one) => one.test(clause)));
  const sore = foundIn(SORE_SPOTS, (clause) => PAIN.test(clause));
  const all = (list, field) => list.flatMap((each) => each[field] ?? []);
  return {
    more: all(asked, 'ids'),
    banned: [...all(refused, 'ids'), ...all(refused, 'alike')],
    spared: union(all(refused, 'movement'), all(sore, 'movements')),
    themes: all(asked, 'theme'),
    soreSpots: all(sore, 'name'),
    noRunning: /\b(no|without|can.?t|cannot|avoid) run/.test(text),
    shorter: /shorter|easier|lighter|less time|tired/.test(text),
  };
}

/**
 * `more`, `moreToday` and `banned` hold exercise ids, and `spared` movements. Only the note of a
 * rewrite can make a session shorter, or add to one whatever its slot.
 */
export function readWishes({ focusNote, rewrite }) {
  const rewriteNote = rewrite?.note ?? '';
  const { more: moreToday, shorter } = readNote(rewriteNote);
  return { ...readNote(`${focusNote}. ${rewriteNote}`), moreToday, shorter };
}
