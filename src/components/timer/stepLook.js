// A step's icon and colour.
import { exerciseLook } from '../library/exerciseLook.js';

const ICONS = {
  work: 'barbell',
  rest: 'hourglass-outline',
  transition: 'footsteps',
  leadIn: 'stopwatch-outline',
};

export function stepLook({ kind, sets }, library) {
  const exercise = library.get(sets?.[0].exerciseId);
  return exercise ? exerciseLook(exercise) : { icon: ICONS[kind], tone: 'accent' };
}
