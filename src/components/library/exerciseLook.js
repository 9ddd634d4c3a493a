// An exercise's icon and colour: its category's, with a glyph of its own where one fits.
import { GLYPHS } from '../../constants/glyphs.js';
import { CategoryLook } from '../../constants/theme.js';

const ICONS = new Map(
  Object.entries({
    strides: 'flash',
    hillRepeat: 'trending-up',
    shuttleRun: 'swap-horizontal',
    trailRun: 'trail-sign',
    race: 'flag',
    bike: 'bicycle',
    airBike: 'bicycle',
    walk: 'walk',
  }),
);

export function exerciseLook({ id, category }) {
  const { icon, tone } = CategoryLook[category];
  return { icon: GLYPHS.has(id) ? id : (ICONS.get(id) ?? icon), tone };
}
