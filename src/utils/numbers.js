// Numbers as people type them, whatever language their phone is in.

export const roundTo = (number, decimals) => Number(number.toFixed(decimals));

export const within = (value, { least, most }) => value >= least && value <= most;

/** To an amount that a coach would write down: the nearest 5 kg, or 100 m. */
export const toStep = (amount, step) => Math.round(amount / step) * step;

/** The same, but never nothing. */
export const toSomeSteps = (amount, step) => Math.max(step, toStep(amount, step));

/** An amount that floating point leaves a hair under a step still reaches it. */
export const downToStep = (amount, step) => Math.floor(amount / step + 1e-9) * step;

export const upToStep = (amount, step) => Math.ceil(amount / step - 1e-9) * step;

/** A whole number as `count` whole parts that are as equal as can be, the larger first. */
export const shareEvenly = (total, count) =>
  Array.from({ length: count }, (_, index) => Math.floor((total + count - 1 - index) / count));

export const padZeros = (number, width = 2) => String(number).padStart(width, '0');

/** "1,000" or "22.5", without trailing zeros. */
export function formatNumber(number, decimals = 2) {
  const [whole, fraction] = String(roundTo(number, decimals)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/**
 * Reads "22,5" or "22.5" as { value }, null when blank, else { error }. Set `thousands` for
 * metres and counts, where "1,000" and "1.000" can only mean a thousand.
 */
export function readNumber(typed, { thousands = false } = {}) {
  const text = typed.trim();
  if (text === '') return { value: null };
  const [, lead, mark, group, point, fraction] =
    /^([1-9]\d{0,2})([.,\s])(\d{3})(?:([.,])(\d{1,2}))?$/.exec(text) ?? [];
  if (lead && point !== mark) {
    if (thousands || point) return { value: Number(`${lead}${group}.${fraction ?? 0}`) };
    if (mark === ',') {
      return {
        error: `Is that ${lead}${group} or ${Number(`${lead}.${group}`)}? Write it that way`,
      };
    }
  }
  if (!/^(\d{1,7}([.,]\d{0,4})?|[.,]\d{1,4})$/.test(text)) return { error: 'Enter a number' };
  return { value: Number(text.replace(',', '.')) };
}
