// The name of a strength set in a FIT file, which gives a category and a number within it.
import lowerCase from 'lodash/lowerCase.js';
import upperFirst from 'lodash/upperFirst.js';

const NAMES = {
  squat: {
    0: 'Leg press',
    2: 'Back squat',
    6: 'Back squat',
    8: 'Front squat',
    37: 'Goblet squat',
    79: 'Thrusters',
    83: 'Wall balls',
    100: 'Air squat',
  },
  deadlift: {
    0: 'Deadlift',
    15: 'Sumo deadlift',
    17: 'Trap bar deadlift',
    23: 'Romanian deadlift',
  },
  bench_press: { 1: 'Bench press', 6: 'Dumbbell bench press' },
  shoulder_press: { 3: 'Push press', 14: 'Overhead press', 24: 'Dumbbell shoulder press' },
  row: { 2: 'Dumbbell row', 18: 'Seated cable row', 45: 'Barbell row' },
  pull_up: { 13: 'Lat pulldown', 38: 'Pull-up', 39: 'Chin-up' },
  lunge: { 21: 'Dumbbell lunge', 78: 'Walking lunge' },
  hip_raise: { 23: 'Kettlebell swing' },
};

/** A category alone is the watch's guess, so its name matches nothing until the athlete says so. */
export function fitExerciseName(set, titles = []) {
  const [[category], [number]] = [[set.category].flat(), [set.category_subtype].flat()];
  const titled = titles.find(
    (title) => title.exercise_category === category && title.exercise_name === number,
  );
  const guess =
    typeof category === 'string' && category !== 'unknown'
      ? upperFirst(lowerCase(category))
      : 'Exercise';
  return (
    NAMES[category]?.[number] ?? [titled?.wkt_step_name].flat()[0] ?? `${guess} (watch’s guess)`
  );
}
