// Small pieces of English.

/** "1 session", "3 sessions". */
export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "9 days", or from a fortnight on "5 weeks". */
export const daysOrWeeks = (days) =>
  days < 14 ? countOf(days, 'day') : countOf(Math.round(days / 7), 'week');

/** "Run · 45 min · Easy", without the parts that are empty. */
export const inOneLine = (parts) => parts.filter(Boolean).join(' · ');

/** "running, lunges and wall balls". */
export function listOf(words, joiner = 'and') {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${joiner} ${words.at(-1)}`;
}
