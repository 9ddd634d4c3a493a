// An exercise in a few words.
import { DIVISIONS, STATIONS } from '../../data/race.js';
import { EQUIPMENT, MEASURES, MOVEMENTS } from '../../data/vocabulary.js';
import { describeStandard, metricInSentence } from '../race/standards.js';
import { metricOfExercise } from './efforts.js';

const ALIASES_SHOWN = 4;

/** Labels as one phrase: "Barbell, box or bench". */
const joinLabels = ([first, ...others]) =>
  [first, ...others.map((label) => label.toLowerCase())].join(', ');

const describeKit = ({ equipment }) =>
  equipment.length > 0 ? joinLabels(equipment.map((kit) => EQUIPMENT[kit])) : 'No kit';

/** The line under a name: the race's standard, the station it replaces, or what it takes. */
export function describeExercise(exercise, { division, weightUnit }) {
  const metric = metricOfExercise(exercise.id);
  if (metric === 'run1k') return '8 × 1 km in the race';
  if (metric) return describeStandard(metric, { division, weightUnit });
  if (exercise.standsInFor) return `Substitute for ${metricInSentence(exercise.standsInFor)}`;
  return `${MEASURES[exercise.measure]} · ${exercise.builtIn ? describeKit(exercise) : 'Your own'}`;
}

/** Pairs of label and value for an exercise's own page. */
export function factsAbout(exercise, { division, weightUnit }) {
  const { id, builtIn, standsInFor, movements, aliases, measure } = exercise;
  return [
    [
      `${DIVISIONS[division].label} race`,
      id in STATIONS && describeStandard(id, { division, weightUnit }),
    ],
    ['Substitute for', STATIONS[standsInFor]?.label],
    ['Default measure', MEASURES[measure]],
    ['Kit', builtIn && describeKit(exercise)],
    ['Movements', joinLabels(movements.map((movement) => MOVEMENTS[movement]))],
    ['Also called', aliases.slice(0, ALIASES_SHOWN).join(', ')],
  ].filter(([, value]) => value);
}
