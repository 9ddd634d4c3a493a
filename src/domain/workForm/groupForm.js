// A group while it is being edited: what is `stored`, its `kind`, and the `text` typed over it.
import isEmpty from 'lodash/isEmpty.js';
import omitBy from 'lodash/omitBy.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { LIMITS } from '../records/limits.js';
import { isBareTime, readFigure, readRange, showFigure, showRange } from './figures.js';

/** What each kind of group is set up with. */
export const GROUP_FIELDS = {
  rounds: ['rounds', 'restSec'],
  emom: ['rounds', 'intervalSec'],
  amrap: ['capSec'],
  forTime: ['rounds', 'capSec'],
};
/** What a log says of it. A group for time that met its cap has rounds and reps in place of a time. */
export const RESULT_FIELDS = {
  rounds: [],
  emom: [],
  amrap: ['roundsDone', 'extraReps'],
  forTime: ['finishSec', 'roundsDone', 'extraReps'],
};
const SETTINGS = ['rounds', 'restSec', 'intervalSec', 'capSec', 'restAfterSec'];
const RESULTS = { roundsDone: 'rounds', extraReps: 'reps', finishSec: 'durationSec' };
// A bare number below these is minutes.
const MINUTES_BELOW = { capSec: 100, finishSec: 100, intervalSec: 11 };

export const groupFormFrom = (stored, id) => ({ id, kind: stored.kind, stored, text: {} });

const storedValue = ({ stored }, field) =>
  (field in RESULTS ? stored.result?.[RESULTS[field]] : stored[field]) ?? null;

export const groupCellText = (form, field) =>
  form.text[field] ??
  (field === 'rounds'
    ? showRange(form.stored.rounds, form.stored.upTo?.rounds)
    : showFigure(field, storedValue(form, field)));

export const isInMinutes = (field, text) => isBareTime(text) && Number(text) < MINUTES_BELOW[field];

/** The fields that a group has: its kind's, and any others that it came with. */
export function settingsOf(form) {
  const cameWith = (field) => form.kind === form.stored.kind && storedValue(form, field) !== null;
  const usual = [...GROUP_FIELDS[form.kind], 'restAfterSec'];
  return SETTINGS.filter((field) => usual.includes(field) || cameWith(field));
}

function readCell(form, field) {
  const text = groupCellText(form, field);
  if (field === 'rounds') return readRange(field, text);
  // A time's cell shows the low end of its range, which stands until the cell is typed in.
  const top = field in form.text ? null : form.stored.upTo?.[field];
  return { ...readFigure(field, isInMinutes(field, text) ? `${text} min` : text), top };
}

/** { group, errors }, once for each version of a group. */
export const readGroup = weakMemo((form) => {
  const { id, kind, stored } = form;
  const results = kind === stored.kind ? Object.keys(RESULTS) : RESULT_FIELDS[kind];
  const group = { id, kind, result: {} };
  const errors = {};
  for (const field of [...settingsOf(form), ...results]) {
    const { value = null, top, error } = readCell(form, field);
    if (error) errors[field] = error;
    if (top) group.upTo = { ...group.upTo, [field]: top };
    if (value !== null && field in RESULTS) group.result[RESULTS[field]] = value;
    else if (value !== null) group[field] = value;
  }
  if (group.result.reps) group.result.rounds ??= 0;
  if (kind === 'emom') group.intervalsPerRound = stored.intervalsPerRound;
  const cleared = 'rounds' in form.text && !group.rounds;
  if (cleared && (kind === 'rounds' || kind === 'emom'))
    errors.rounds = `Enter 1 to ${LIMITS.rounds}`;
  const said = omitBy(group, (value, key) =>
    key === 'result' ? isEmpty(value) : value === undefined,
  );
  return { group: { rounds: null, restSec: null, ...said }, errors };
});

/** How many rounds were begun, the last perhaps in part. Null while that is open. */
export function roundsBegun(form) {
  const { result, rounds, kind } = readGroup(form).group;
  if (result?.rounds === undefined) return rounds ?? (kind === 'amrap' ? null : 1);
  return Math.max(1, result.rounds + (result.reps ? 1 : 0));
}
