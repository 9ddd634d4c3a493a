// A draft is a `form` beside what it was `opened` as. Only the difference is the athlete's, so the
// rest can follow the record.
import isEqual from 'lodash/isEqual.js';
import isEqualWith from 'lodash/isEqualWith.js';
import isPlainObject from 'lodash/isPlainObject.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';

// What a form notes for itself, and nobody typed.
const BOOKKEEPING = ['writeId', 'removed', 'nextKey'];
// What gives the text beside it its meaning.
const CONTEXT = /^(units|division|\w+Unit)$/;

function sameTyping(one, other) {
  return isEqualWith(one, other, (a, b) => {
    if (typeof a === 'string' && typeof b === 'string') return a.trim() === b.trim();
    if (!isPlainObject(a) || !isPlainObject(b) || a === b) return undefined;
    const names = Object.keys({ ...a, ...b });
    return names.every((name) => BOOKKEEPING.includes(name) || sameTyping(a[name], b[name]));
  });
}

export const draftOf = (form) => ({ form, opened: form });

export const holdsNothing = ({ form, opened, setAside }) => !setAside && sameTyping(form, opened);

const versionOf = (form) => (form.log ?? form).writeId;
const atVersion = (form, writeId) =>
  form.log ? { ...form, log: { ...form.log, writeId } } : { ...form, writeId };

function mergesByField({ typed, opened, current }, name) {
  if (name === 'work' || ![typed, opened, current].every(isPlainObject)) return false;
  return Object.keys(opened).every(
    (key) => !CONTEXT.test(key) || isEqual(opened[key], current[key]),
  );
}

/** Takes each side's changes. Where both changed one thing, the `winner`'s stands. */
function merge(sides, { winner, together = [], name }) {
  const { typed, opened, current } = sides;
  if (sameTyping(typed, opened)) return current;
  if (sameTyping(current, opened)) return typed;
  if (!mergesByField(sides, name)) return sides[winner];

  const part = (of) => ({ typed: of(typed), opened: of(opened), current: of(current) });
  const fields = union(Object.keys(current), Object.keys(typed)).map((key) => [
    key,
    merge(
      part((form) => form[key]),
      { winner, name: key },
    ),
  ]);
  const [joined] = merge(
    part((form) => [pick(form, together)]),
    { winner },
  );
  return { ...Object.fromEntries(fields.filter(([, value]) => value !== undefined)), ...joined };
}

/**
 * Carries a draft's changes over to the form as it would open now. The fields named `together`
 * count as one. Where the record was saved meanwhile with a change to the same thing, this also
 * gives the `newer` form, and the draft's keeps its old version, so that saving it loses neither.
 */
function carryOver({ form, opened }, { current, together }) {
  const resaved = versionOf(form) !== versionOf(current);
  // A draft that does not know what it was opened as may have changed anything.
  const sides = opened
    ? { typed: form, opened, current }
    : { typed: { ...current, ...form }, opened: resaved ? {} : current, current };
  const [own, newer] = ['typed', 'current'].map((winner) => merge(sides, { winner, together }));
  if (!resaved) return { own };
  const latest = atVersion(newer, versionOf(current));
  const clashedBefore = opened && versionOf(opened) !== versionOf(form);
  if (!clashedBefore && sameTyping(own, newer)) return { own: latest };
  return { own: atVersion(own, versionOf(form)), newer: sameTyping(own, newer) ? null : latest };
}

/** For a form that is open while its record changes: what is being typed stands. */
export const followRecord = (draft, options) => ({
  ...draft,
  form: carryOver(draft, options).own,
  opened: options.current,
});

/**
 * For a form that opens on an old draft: a later save stands, as do the fields just `chosen`, and
 * the draft that they displace is `setAside`.
 */
export function reopenDraft(draft, { chosen = {}, ...options }) {
  const { own, newer } = carryOver(draft, options);
  const displaces = Object.entries(chosen).some(
    ([name, value]) => !isEqual(own[name], value) && !isEqual(own[name], draft.opened?.[name]),
  );
  return {
    form: { ...(newer ?? own), ...chosen },
    opened: options.current,
    setAside: newer || displaces ? own : draft.setAside,
  };
}
