// A first guess at what kind of exercise a new name is.
import { singularOf, wordsOf } from './names.js';

// The first match wins, so "runner's stretch" is mobility and "sled drag" is not a lift.
const HINTS = [
  [/\b(stretch\w*|mobility|yoga|pilate|foam|flow|opener|pose|breathing)\b/, 'mobility', 'time'],
  [/\b(run|running|jog|jogging|sprint|fartlek|stride|parkrun)\b/, 'run', 'distance'],
  [/\b(sled|prowler)\b/, 'station', 'distance'],
  [/\b(hold|plank|hang)\b/, 'strength', 'time'],
  [/\b(carry|yoke)\b/, 'strength', 'distance'],
  [/\b(swim\w*|crawl|ruck\w*|erg)\b/, 'conditioning', 'distance'],
  [/\b(bike|cycling|elliptical|stair\w*|skipping|rope|circuit)\b/, 'conditioning', 'time'],
  [/\b(barbell|dumbbell|kettlebell|db|kb|cable|weighted|\w*lift)\b/, 'strength', 'load'],
  [/\b(squat|press|curl|row|raise|extension|clean|snatch|jerk|pulldown)\b/, 'strength', 'load'],
  [/\b(lunge|dip|chin|pull|push|crunch|bridge|twist)\b/, 'strength', 'reps'],
];

export function guessKind(name) {
  const words = wordsOf(name).map(singularOf).join(' ');
  const [, category = 'conditioning', measure = 'reps'] =
    HINTS.find(([hint]) => hint.test(words)) ?? [];
  return { category, measure };
}

/** Whether an athlete's own exercise is better the longer it lasts, or with less help. */
export const guessTraits = ({ name, measure }) => ({
  hold: measure === 'time' && /\b(plank|hold|hang|sit)s?\b(?!.?up)/i.test(name),
  assisted: /\bassist/i.test(name),
});
