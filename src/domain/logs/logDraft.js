// A log's draft remembers the form it was `opened` as, since the log or its plan can change meanwhile.
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';

// These merge field by field. The work is one piece, as its items have no lasting ids.
const RECORDS = new Set(['log', 'debrief', 'times']);

export const draftOf = (form) => ({ ...form, opened: form });

/**
 * Carries what was typed in a draft over to the form as it would open `now`. Where both changed the
 * same thing the draft's stands, and it `clashes`.
 */
export function catchUpDraft(draft, now) {
  let clashes = false;
  function merge(current, valueIn) {
    const [typed, opened] = [valueIn(draft), valueIn(draft.opened)];
    if (isEqual(typed, opened)) return current;
    clashes ||= !isEqual(current, opened) && !isEqual(current, typed);
    return typed;
  }
  const merged = mapValues(now, (part, name) =>
    RECORDS.has(name)
      ? mapValues(part, (value, field) => merge(value, (form) => form[name][field]))
      : merge(part, (form) => form[name]),
  );
  // A form also differs after a change of units, which is no edit to the log.
  const edited = now.log.writeId !== draft.opened.log.writeId;
  if (!(clashes && edited) && !draft.clashes) return { ...merged, opened: now };
  // Saved over the version it was typed on, so that another device's edit is kept as a replaced one.
  const log = { ...merged.log, writeId: draft.log.writeId };
  return { ...merged, log, opened: now, clashes: true };
}
