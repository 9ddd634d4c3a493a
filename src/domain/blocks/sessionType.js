// What type of session some work is, when nobody has said.
import { measureSession } from '../plan/measure.js';
import { exerciseOf, isMobility } from '../plan/volume.js';

const LEAST_CHANGES = 2;

export function sessionTypeOf(work, library) {
  if (work.items.length === 0) return 'mixed';
  const working = work.items.filter((item) => !isMobility(item, library));
  const main = working.filter((item) => !item.easy);
  const categories = (main.length ? main : working).map(
    (item) => exerciseOf(item, library).category,
  );
  const shareOf = (category) =>
    categories.filter((each) => each === category).length / categories.length;

  if (shareOf('run') === 1) return 'run';
  if (shareOf('run') > 0) {
    return measureSession(work, { library }).changes >= LEAST_CHANGES ? 'compromisedRun' : 'mixed';
  }
  if (main.length === 0) return 'recovery';
  if (shareOf('strength') > 0.5) return 'strength';
  return shareOf('station') >= 0.5 ? 'stations' : 'mixed';
}
