// Loads are stored in kg, distances in metres and paces per km, each to two decimals, which is
// enough for a value typed in another unit to read back as typed.
import { formatDuration } from './durations.js';
import { formatNumber, roundTo } from './numbers.js';

export const METRIC_UNITS = { weightUnit: 'kg', distanceUnit: 'km' };

const KG_IN = { kg: 1, lb: 0.45359237 };
const HEAVIEST_BALL_KG = 12;
const METRES_IN = { m: 1, km: 1000, mi: 1609.344, yd: 0.9144, ft: 0.3048, '500 m': 500 };

export const toKg = (amount, unit) => roundTo(amount * KG_IN[unit], 2);
export const fromKg = (loadKg, unit) => roundTo(loadKg / KG_IN[unit], unit === 'lb' ? 1 : 2);

/** A 152 kg sled is 335 lb. Only a ball, or a load that was typed in pounds, needs its tenths. */
export function formatLoad(loadKg, unit) {
  const amount = fromKg(loadKg, unit);
  const isConverted = loadKg > HEAVIEST_BALL_KG && loadKg % 1 === 0 && amount % 0.5 > 0;
  return `${formatNumber(amount, isConverted ? 0 : 2)} ${unit}`;
}

export const toMetres = (amount, unit) => roundTo(amount * METRES_IN[unit], 2);
export const fromMetres = (distanceM, unit) => roundTo(distanceM / METRES_IN[unit], 2);
export const formatDistance = (distanceM, unit, decimals = 2) =>
  `${formatNumber(distanceM / METRES_IN[unit], decimals)} ${unit}`;

/** A pace is per 'km', 'mi' or '500 m'. */
export const toPacePerKm = (seconds, per) => roundTo((seconds * 1000) / METRES_IN[per], 2);
export const fromPacePerKm = (secPerKm, per) => Math.round((secPerKm * METRES_IN[per]) / 1000);
export const formatPace = (secPerKm, per) =>
  `${formatDuration(fromPacePerKm(secPerKm, per))}/${per}`;
