// A setup draft holds only what was changed, so an old one never undoes what was saved since.
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { comparesAcross } from '../race/standards.js';
import { moveTargets } from './divisionChange.js';
import { baselineKind, setupFormOf } from './setupForm.js';

// A draft that named no division belongs, like a log, to the one in use when the app was updated.
const BEFORE_FORMAT_2 = 'older';

/** Format 1 had one switch for every time's kind, and held a fresh kilometre among the `times`. */
export function setupDraftToFormat2({ defaultKind, ...edits }) {
  const draft = { ...edits, typedIn: BEFORE_FORMAT_2 };
  const { times } = edits;
  if (!times) return draft;
  const { run1k, ...kinds } = {
    ...pickBy(mapValues(times, (text) => text && defaultKind)),
    ...edits.kinds,
  };
  const isRaceSplit = run1k ? run1k === 'raceDay' : Object.values(times).every(Boolean);
  return isRaceSplit
    ? { ...draft, kinds: { ...kinds, run1k: 'raceDay' } }
    : { ...draft, kinds, times: { ...times, run1k: '' }, recent: { run1k: times.run1k } };
}

const savedForm = weakMemo((profile) => weakMemo((targets) => setupFormOf({ profile, targets })));

/** What is saved, as it would stand in the `division` that the form has chosen. */
function savedIn(division, { profile, targets }) {
  if (!profile.division || !division || division === profile.division)
    return savedForm(profile)(targets);
  return setupFormOf({
    profile: { ...profile, division },
    targets: moveTargets(targets, { from: profile.division, to: division }),
  });
}

const overlay = (saved, edits) => ({
  ...saved,
  ...mapValues(
    pickBy(edits, (value) => value !== undefined),
    (value, field) => (isPlainObject(value) ? { ...saved[field], ...value } : value),
  ),
});

/** The whole form for a draft's edits, less any typed in a division that they don't carry over from. */
export function formWithEdits({ typedIn: named, ...edits }, account) {
  const typedIn = named === BEFORE_FORMAT_2 ? account.profile.olderLogsDivision : named;
  const saved = savedIn(edits.division, account);
  const form = overlay(saved, edits);
  if (!typedIn || !form.division || typedIn === form.division) return form;

  const carries = (metric, kind) =>
    comparesAcross({ metric, kind }, { from: typedIn, to: form.division });
  const timeCarries = (_, metric) => carries(metric, baselineKind(form, metric));
  return overlay(saved, {
    ...edits,
    times: pickBy(edits.times, timeCarries),
    kinds: pickBy(edits.kinds, timeCarries),
    goals: pickBy(edits.goals, (_, metric) => carries(metric, 'raceDay')),
    ...(!carries('raceTotal', 'raceDay') && { goal: undefined, racedOn: undefined }),
  });
}

/**
 * A draft's edits after an `update`: fields, or a function from the form to them. A field that is
 * as saved is undefined.
 */
export function applyEdit(before, { update, account }) {
  const { division = null } = account.profile;
  const form = formWithEdits(before, account);
  const saved = { ...savedIn(form.division, account), division };
  const fields = typeof update === 'function' ? update(form) : update;
  const edits = mapValues({ ...form, ...fields }, (value, field) => {
    if (!isPlainObject(value)) return isEqual(value, saved[field]) ? undefined : value;
    const changed = pickBy(value, (each, metric) => each !== saved[field][metric]);
    return isEmpty(changed) ? undefined : changed;
  });
  // Before the first save, another division is a correction, and the times go with it.
  const holdsTimes = division && (edits.times ?? edits.kinds ?? edits.goals ?? edits.goal);
  return { ...edits, typedIn: holdsTimes ? division : undefined };
}
