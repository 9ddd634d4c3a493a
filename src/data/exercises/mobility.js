// Getting ready and recovering. None of it needs kit or carries a movement tag, so it suits any plan.
import { TIMED } from './fields.js';

export const MOBILITY = {
  warmUp: {
    name: 'Warm-up',
    aliases: ['WU', 'dynamic warm-up'],
    cue: 'Start gently and finish with a taste of the work to come.',
    measure: 'time',
    fields: TIMED,
  },
  coolDown: {
    name: 'Cool-down',
    aliases: ['CD', 'warm-down'],
    cue: 'Keep moving easily until your breathing settles.',
    measure: 'time',
    fields: TIMED,
  },
  mobilityFlow: {
    name: 'Mobility flow',
    aliases: ['mobility', 'mobility work'],
    cue: 'Move slowly through ankles, hips and upper back.',
    measure: 'time',
    fields: TIMED,
  },
  stretching: {
    name: 'Stretching',
    aliases: ['stretch', 'static stretching'],
    cue: 'Ease into calves, hip flexors and glutes for a minute each.',
    measure: 'time',
    fields: TIMED,
  },
  foamRoll: {
    name: 'Foam rolling',
    aliases: ['foam roll', 'foam roller'],
    cue: 'Roll slowly, on a roller or a full bottle, and pause on tender spots.',
    measure: 'time',
    fields: TIMED,
  },
};
