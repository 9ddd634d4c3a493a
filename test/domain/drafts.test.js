// A draft beside a record that has moved on.
import { test } from 'node:test';
import { expect } from 'expect';
import { followRecord, holdsNothing, reopenDraft } from '../../src/domain/drafts/catchUp.js';
import { startedSessionIds, unfinishedLogs } from '../../src/domain/drafts/logDrafts.js';
import { storedDraft } from '../../src/domain/drafts/stored.js';

const typedOver = (opened, typed) =>
  JSON.parse(JSON.stringify({ opened, form: { ...opened, ...typed } }));
const KEG = { name: 'Keg toss', notes: '', writeId: 'first' };

test('a draft holds nothing once what was typed is deleted again', () => {
  const opened = { note: '', work: { items: [], nextKey: 1 } };
  expect(holdsNothing(typedOver(opened, { note: 'x' }))).toBe(false);
  expect(
    holdsNothing(typedOver(opened, { note: ' ', work: { items: [], nextKey: 2, removed: {} } })),
  ).toBe(true);
});

test('an old draft takes in a rename made since', () => {
  const current = { ...KEG, name: 'Keg throw', writeId: 'second' };
  const { form, setAside } = reopenDraft(typedOver(KEG, { notes: 'Hips' }), { current });
  expect(form).toEqual({ ...current, notes: 'Hips' });
  expect(setAside).toBeUndefined();
});

test('where both changed one thing, the later save shows and the draft is set aside', () => {
  const current = { ...KEG, name: 'Keg throw', writeId: 'second' };
  const draft = typedOver(KEG, { name: 'Keg lift', notes: 'Hips' });
  expect(reopenDraft(draft, { current })).toMatchObject({
    form: { ...current, notes: 'Hips' },
    setAside: draft.form,
  });
});

test('in an open form the typing stands, on the version that it was typed over', () => {
  const draft = typedOver(KEG, { name: 'Keg lift' });
  const once = followRecord(draft, { current: { ...KEG, name: 'Keg throw', writeId: 'second' } });
  const twice = followRecord(once, {
    current: { ...once.opened, notes: 'Hips', writeId: 'third' },
  });
  expect(twice.form).toEqual({ name: 'Keg lift', notes: 'Hips', writeId: 'first' });
});

test('dates that belong together are never mixed', () => {
  const opened = { name: '', startDate: '2027-01-04', endDate: '2027-03-28' };
  const options = {
    current: { name: '', startDate: '2027-01-11', endDate: '2027-04-04' },
    together: ['startDate', 'endDate'],
  };
  expect(reopenDraft(typedOver(opened, { name: 'Spring' }), options).form).toEqual({
    ...options.current,
    name: 'Spring',
  });
  const shorter = typedOver(opened, { endDate: '2027-01-31' });
  expect(reopenDraft(shorter, options).form).toEqual(shorter.form);
});

test('text keeps the unit that it was typed in', () => {
  const draft = typedOver({ distanceUnit: 'km', weekly: '16.1', longest: '8' }, { weekly: '30' });
  const current = { distanceUnit: 'mi', weekly: '10', longest: '5' };
  expect(reopenDraft(draft, { current }).form).toEqual(draft.form);
});

test('what was just chosen stands, and a typed value that it displaces can be taken back', () => {
  const opened = { title: '', date: '2027-01-04' };
  const options = { current: { title: '', date: '2027-01-06' }, chosen: { date: '2027-01-06' } };
  const titled = reopenDraft(typedOver(opened, { title: 'Hills' }), options);
  expect([titled.form, titled.setAside]).toEqual([
    { title: 'Hills', date: '2027-01-06' },
    undefined,
  ]);
  const moved = reopenDraft(typedOver(opened, { date: '2027-01-05' }), options);
  expect([moved.form.date, moved.setAside.date]).toEqual(['2027-01-06', '2027-01-05']);
});

test('a draft that does not know how it opened stands, unless its record was saved since', () => {
  const draft = { form: { ...KEG, notes: 'Hips' } };
  expect(reopenDraft(draft, { current: KEG }).form).toEqual(draft.form);
  const current = { ...KEG, name: 'Keg throw', writeId: 'second' };
  expect(reopenDraft(draft, { current })).toMatchObject({ form: current, setAside: draft.form });
});

test('unfinished logs are those not saved, each with the way back to it', () => {
  const draftOf = (log) => storedDraft({ form: { log } });
  const drafts = new Map([
    ['chat', storedDraft({ form: { text: 'How' } })],
    ['log/saved', draftOf({ id: 'saved', createdAt: 1 })],
    ['log/deleted', draftOf({ id: 'deleted', createdAt: 2 })],
    ['race/sunday', draftOf({ id: 'a', plannedSessionId: 'sunday', createdAt: 3 })],
    ['row/new', draftOf({ id: 'b', createdAt: 4 })],
  ]);
  const logs = new Set(['saved']);
  expect(unfinishedLogs(drafts, logs).map(({ isRace, params }) => [isRace, params])).toEqual([
    [false, { testMetric: 'row' }],
    [true, { plannedSessionId: 'sunday' }],
    [false, { logId: 'deleted' }],
  ]);
  expect([...startedSessionIds(drafts, logs)]).toEqual(['sunday']);
});
