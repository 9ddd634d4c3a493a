// Times as athletes write them. A reader returns { value } (null when blank) or { error }.
import { padZeros } from './numbers.js';

/** "4:05" or "1:25:00". Rounds first, so seconds are always under 60. */
export function formatDuration(seconds) {
  const whole = Math.round(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return hours
    ? `${hours}:${padZeros(minutes)}:${padZeros(whole % 60)}`
    : `${minutes}:${padZeros(whole % 60)}`;
}

/** The same for a field, which is empty without a time. */
export const durationText = (seconds) => (seconds ? formatDuration(seconds) : '');

/** "+3:20" behind, "−0:02" ahead, "0:00" level. */
export function formatGap(seconds) {
  const whole = Math.round(seconds);
  if (whole === 0) return '0:00';
  return `${whole > 0 ? '+' : '−'}${formatDuration(Math.abs(whole))}`;
}

/** "55 min" or "4 h 48 min". */
export function formatMinutes(minutes) {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  return whole % 60 ? `${Math.floor(whole / 60)} h ${whole % 60} min` : `${whole / 60} h`;
}

/** "7 h 20" or "8 h": a night's sleep. */
export function formatHours(hours) {
  const minutes = Math.round(hours * 60);
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${padZeros(minutes % 60)}` : ''}`;
}

/** A prescribed length of work or rest: "90 s", "20 min", or "2:30". */
export function formatSpan(seconds) {
  if (seconds < 100) return `${seconds} s`;
  return seconds % 60 ? formatDuration(seconds) : formatMinutes(seconds / 60);
}

/** Number-pad digits filled from the right: "405" is "4:05". Other text is left as typed. */
export function fillFromRight(text) {
  return /^\d{3,6}$/.test(text) ? text.replace(/\B(?=(\d\d){1,2}$)/g, ':') : text;
}

const CLOCK = /^(\d{1,3})([:.,])(\d\d)(?:\2(\d\d))?$/;
const TENTHS = /^(\d[\d:]*:\d\d)[.,](\d{1,2})$/;
const AMOUNT = String.raw`(\d{1,5}(?:[.,]\d{1,2})?)`;
const WORDED = new RegExp(
  `^(?:${AMOUNT} ?(?:hours?|hrs?|h))? ?(?:${AMOUNT} ?(?:minutes?|mins?|m|['’′]))?` +
    ` ?(?:${AMOUNT} ?(seconds?|secs?|s|["”″])?)?$`,
);
const UNREADABLE = { error: 'Write a time like 4:05 or 1:25:00' };

function sumParts({ hours, minutes, seconds }) {
  if (hours !== null && minutes >= 60) return { error: 'Minutes go up to 59' };
  if ((hours ?? minutes) !== null && seconds >= 60) return { error: 'Seconds go up to 59' };
  return { value: Math.round(hours * 3600 + minutes * 60 + seconds) };
}

function readWorded(text) {
  const [, hourText, minuteText, lastText, secondsWord] = WORDED.exec(text) ?? [];
  if (!hourText && !minuteText && !secondsWord) return UNREADABLE;
  // "4.30 min" is as likely 4:30 as 4:18; halves and quarters are plainly decimals.
  const unclear = [hourText, minuteText].find((part) => /[.,](?!25|00)[0-5]\d$/.test(part ?? ''));
  if (unclear) return { error: `“${unclear}” could be a decimal. Write the time with a colon` };
  const [hours, minutes, last] = [hourText, minuteText, lastText].map((part) =>
    part ? Number(part.replace(',', '.')) : null,
  );
  const lastIsMinutes = minutes === null && !secondsWord;
  return sumParts(
    lastIsMinutes ? { hours, minutes: last, seconds: null } : { hours, minutes, seconds: last },
  );
}

/** Reads "405", "4:05", "4.05", "85:00", "1:25:00", "1h25" or "4m05s" as whole seconds. */
export function readDuration(typed) {
  const text = fillFromRight(typed.trim().toLowerCase().replace(/\s+/g, ' '));
  if (text === '') return { value: null };
  if (/^\d\d?$/.test(text)) return { value: Number(text) };
  const [, clockText = text, fraction = '0'] = TENTHS.exec(text) ?? [];
  const [, first, , second, third] = CLOCK.exec(clockText) ?? [];
  if (!first) return readWorded(text);
  const tenths = Number(`0.${fraction}`);
  return third
    ? sumParts({ hours: +first, minutes: +second, seconds: +third + tenths })
    : sumParts({ hours: null, minutes: +first, seconds: +second + tenths });
}

// No session lasts this many hours, so "45:00" is minutes and seconds.
const MOST_HOURS = 10;

/** Reads a session's length, "75", "1:15", "1h15" or "45 min", as whole minutes. */
export function readMinutes(typed) {
  const text = typed
    .trim()
    .replace(/^\d+([.,]\d)?$/, '$& min')
    .replace(/^(\d+)[:.,](\d\d)$/, (clock, hours, minutes) =>
      hours < MOST_HOURS ? `${hours}h${minutes}` : clock,
    );
  const { value, error } = readDuration(text);
  if (error || /^\d[.,]\d min$/.test(text)) return { error: 'Enter minutes, like 45 or 1:15' };
  return { value: value && Math.round(value / 60) };
}
