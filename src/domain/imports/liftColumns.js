// Finds the columns of a Strong or Hevy export: by their English names, or else by Strong's order.
import findKey from 'lodash/findKey.js';
import { hasLetter, unicodePattern } from '../../utils/letters.js';
import { looksLikeDate } from './tableDates.js';

const SET_ORDER = unicodePattern(String.raw`^(\d+|\p{L})$`);
const NAMES = {
  start: /^(date|start time)$/,
  end: /^end time$/,
  title: /^(workout name|title)$/,
  length: /^(workout )?duration( sec)?$/,
  name: /^exercise( name| title)?$/,
  order: /^set( order| index)?$/,
  kind: /^set type$/,
  weight: /^(weight( kgs?| lbs?)?|kgs?|lbs?)$/,
  weightUnit: /^weight unit$/,
  reps: /^reps$/,
  distance: /^(distance( km| mi| miles| m| meters)?|km|mi)$/,
  distanceUnit: /^distance unit$/,
  seconds: /^(duration )?seconds$/,
  rpe: /^rpe$/,
  note: /^(exercise )?notes$/,
  workoutNote: /^(workout notes|description)$/,
};

// Strong translates its headers, and has changed their order over the years.
const LAYOUTS = [
  'start title length name order weight reps distance seconds note workoutNote rpe',
  'start title name order weight reps distance seconds note workoutNote rpe',
  'number start title length name order weight reps rpe distance seconds note workoutNote',
  'start title name order weight weightUnit reps rpe distance distanceUnit seconds note workoutNote length',
].map((layout) => Object.fromEntries(layout.split(' ').map((column, place) => [column, place])));
const FEWEST_COLUMNS = 9;
const HIGHEST_ROW = 20;

const columnNamed = (cell) =>
  findKey(NAMES, (name) =>
    name.test(
      cell
        .toLowerCase()
        .replace(/[^a-z]+/g, ' ')
        .trim(),
    ),
  );

function byName(header) {
  const columns = Object.fromEntries(
    header.map((cell, place) => [columnNamed(cell), place]).reverse(),
  );
  return ['start', 'name', 'weight', 'reps'].every((column) => column in columns) && columns;
}

function byOrder(header, row = []) {
  if (header.length < FEWEST_COLUMNS || row.length < FEWEST_COLUMNS || header.some(looksLikeDate))
    return null;
  const layout = LAYOUTS.find(
    ({ start, name, order, weight, reps }) =>
      looksLikeDate(row[start]) &&
      hasLetter(row[name]) &&
      SET_ORDER.test(row[order]) &&
      [weight, reps].every((place) => /^[-\d.,]*$/.test(row[place])),
  );
  if (!layout) return null;
  // RPE keeps its name in every language, and is the last column where notes were left out.
  const rpe = header.findIndex((cell) => columnNamed(cell) === 'rpe');
  return { ...layout, rpe, ...(rpe === layout.note && { note: -1 }) };
}

/** The place of each column, if this row is the header of such a table. */
export const columnsOf = (header, index, rows) =>
  index < HIGHEST_ROW && (byName(header) || byOrder(header, rows[index + 1]));
