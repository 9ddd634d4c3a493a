// Warm-up drills. Like the rest of mobility they need no kit.
import { COUNTED, DRILLED, TIMED } from './fields.js';

export const DRILLS = {
  highKnees: {
    name: 'High knees',
    cue: 'Stay tall and put each foot down under your hips.',
    measure: 'time',
    fields: DRILLED,
    movements: ['running'],
  },
  buttKick: {
    name: 'Butt kicks',
    aliases: ['heel flicks'],
    cue: 'Pull each heel up under you, quickly and lightly.',
    measure: 'time',
    fields: DRILLED,
    movements: ['running'],
  },
  aSkip: {
    name: 'A-skips',
    cue: 'Drive the knee up and strike the ground beneath you.',
    measure: 'time',
    fields: DRILLED,
    movements: ['jumping'],
  },
  inchworm: {
    name: 'Inchworms',
    aliases: ['walkouts'],
    cue: 'Walk your hands out to a plank on legs as straight as you can.',
    measure: 'reps',
    fields: COUNTED,
  },
  legSwing: {
    name: 'Leg swings',
    cue: 'Hold something steady and let the swing grow.',
    measure: 'reps',
    fields: COUNTED,
  },
  armCircle: {
    name: 'Arm circles',
    cue: 'Start small and widen, then change direction.',
    measure: 'reps',
    fields: COUNTED,
  },
  yoga: {
    name: 'Yoga',
    cue: 'Let your breath set the speed.',
    measure: 'time',
    fields: TIMED,
  },
};
