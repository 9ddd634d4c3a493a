// Fits each segment's share of the finish time, per division, from mean splits by finish band.
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import zipObject from 'lodash/zipObject.js';
import { DIVISIONS, STATION_CODES } from '../src/data/race.js';

const PIVOT_SEC = 5400;
const MIN_RESULTS = 100;
const PERCENTS = [1, 2, 5, 10, 15, 20, 30, 40, 50, 60, 70, 80, 85, 90, 95, 99];
const FITTED_DIVISIONS = Object.keys(DIVISIONS).filter((code) => !code.startsWith('proDoubles'));
const COLUMN_OF = {
  run1k: 'runTotal',
  ...zipObject(STATION_CODES, STATION_CODES),
  transitions: 'roxzone',
};
const SPLIT_COLUMNS = Object.values(COLUMN_OF);
const NUMBER_COLUMNS = ['fromMin', 'toMin', 'results', 'total', ...SPLIT_COLUMNS];

function readBands(csv) {
  const [header, ...lines] = csv.split('\n').map((line) => line.trim().split(','));
  const missing = ['division', ...NUMBER_COLUMNS].filter((column) => !header.includes(column));
  if (missing.length) throw new Error(`The first line lacks the columns ${missing.join(', ')}`);
  return lines.map((cells, index) => {
    const band = zipObject(header, cells);
    for (const column of NUMBER_COLUMNS) {
      band[column] = Number(band[column] ?? 0);
      if (!(band[column] >= 0)) throw new Error(`Line ${index + 2}: ${column} is not a number`);
    }
    return band;
  });
}

const determinant = ([[a, b, c], [d, e, f], [g, h, i]]) =>
  a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);

/** Least squares, by Cramer's rule on the normal equations. */
function fitQuadratic(points) {
  const powers = [0, 1, 2];
  const normal = powers.map((i) => powers.map((j) => sumBy(points, ({ x }) => x ** (i + j))));
  const moments = powers.map((i) => sumBy(points, ({ x, y }) => y * x ** i));
  return powers.map((j) =>
    round(determinant(normal.map((row, i) => row.with(j, moments[i]))) / determinant(normal), 5),
  );
}

function finishAtPercent(bands, percent) {
  let left = (sumBy(bands, 'results') * percent) / 100;
  let index = 0;
  while (left > bands[index].results) left -= bands[index++].results;
  const { fromMin, toMin, results } = bands[index];
  return Math.round(60 * (fromMin + ((toMin - fromMin) * left) / results));
}

function fitDivision(division, allBands) {
  const bands = allBands.filter((band) => band.division === division);
  const solid = bands.filter(
    (band) => band.results >= MIN_RESULTS && SPLIT_COLUMNS.every((column) => band[column] > 0),
  );
  if (solid.length < 3) {
    throw new Error(`${division} needs three full bands of ${MIN_RESULTS} results or more`);
  }
  const sharesOf = (column) =>
    solid.map((band) => ({
      x: Math.log(band.total / PIVOT_SEC),
      y: band[column] / sumBy(SPLIT_COLUMNS, (each) => band[each]),
    }));
  return {
    minSec: solid[0].total,
    maxSec: solid.at(-1).total,
    shares: mapValues(COLUMN_OF, (column) => fitQuadratic(sharesOf(column))),
    rankSec: PERCENTS.map((percent) => finishAtPercent(bands, percent)),
  };
}

export function fitSplitModel(csv) {
  const bands = sortBy(readBands(csv), 'fromMin');
  const fits = FITTED_DIVISIONS.map((division) => fitDivision(division, bands));
  return { pivotSec: PIVOT_SEC, percents: PERCENTS, divisions: zipObject(FITTED_DIVISIONS, fits) };
}
