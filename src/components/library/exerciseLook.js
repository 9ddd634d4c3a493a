// An exercise's icon and colour: its category's, with a glyph of its own where one fits.
import { CategoryLook } from '../../constants/theme.js';

const ICONS = new Map(
  Object.entries({
    strides: 'flash',
    hillRepeat: 'trending-up',
    shuttleRun: 'swap-horizontal',
    trailRun: 'trail-sign',
    skiErg: 'snow',
    sledPush: 'play-forward',
    sledPull: 'play-back',
    burpeeBroadJump: 'arrow-redo',
    row: 'boat',
    farmersCarry: 'bag',
    sandbagLunge: 'footsteps',
    wallBall: 'basketball',
    race: 'flag',
    bike: 'bicycle',
    airBike: 'bicycle',
    walk: 'walk',
  }),
);

export function exerciseLook({ id, category }) {
  const { icon, tone } = CategoryLook[category];
  return { icon: ICONS.get(id) ?? icon, tone };
}
