// An exercise in a few words.
import { EQUIPMENT, MEASURES } from '../../data/vocabulary.js';
import { describeStandard, metricInSentence } from '../race/standards.js';
import { metricOfExercise } from '../scoreboard/efforts.js';

/** Labels as one phrase: "Barbell, box or bench". */
export const joinLabels = ([first, ...others]) =>
  [first, ...others.map((label) => label.toLowerCase())].join(', ');

export const describeKit = ({ equipment }) =>
  equipment.length > 0 ? joinLabels(equipment.map((kit) => EQUIPMENT[kit])) : 'No kit';

/** The line under a name: the race's standard, the station it replaces, or what it takes. */
export function describeExercise(exercise, { division, weightUnit }) {
  const metric = metricOfExercise(exercise.id);
  if (metric === 'run1k') return '8 × 1 km in the race';
  if (metric) return describeStandard(metric, { division, weightUnit });
  if (exercise.standsInFor) return `Substitute for ${metricInSentence(exercise.standsInFor)}`;
  if (exercise.builtIn) return describeKit(exercise);
  return `Measured by ${MEASURES[exercise.measure].toLowerCase()}`;
}
