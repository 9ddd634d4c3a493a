// One profile on two phones: each edit survives, and only the athlete turns consent on.
import { test } from 'node:test';
import { expect } from 'expect';
import { leaveInFormat1 } from '../../dev/device/firstRelease.js';
import { aProfile } from '../../dev/device/records.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { consentChange } from '../../src/domain/sync/consent.js';
import { restoreChanges } from '../../src/domain/sync/copies.js';
import { openTwoPhones, shownOn, syncInTurn } from '../support/memoryPhones.js';

const profileOn = (phone) => shownOn(phone, 'profile')[0];
const edit = (phone, fields) => phone.commit([put('profile', { ...profileOn(phone), ...fields })]);
const setConsent = (phone, given) =>
  phone.commit([consentChange(profileOn(phone), { given, now: phone.services.now() })]);

async function twoApart(profile) {
  const phones = await openTwoPhones([aProfile(profile)]);
  for (const phone of phones) phone.setOnline(false);
  return phones;
}

function expectOnBoth(phones, profile, replaced = []) {
  for (const phone of phones) {
    expect(profileOn(phone)).toMatchObject(profile);
    expect(shownOn(phone, 'replaced').map(({ record }) => record)).toMatchObject(replaced);
  }
}

for (const [what, fields] of Object.entries({
  'changing kg to lb': { weightUnit: 'lb' },
  'tapping Generate': { planPrefs: { sessionsPerWeek: 4 } },
})) {
  test(`withdrawn on one phone, consent stays off after ${what} on another`, async () => {
    for (const withdrawalSyncsFirst of [true, false]) {
      const [a, b] = await twoApart({ aiConsentAt: 1 });
      await setConsent(a, false);
      await edit(b, fields);
      await b.reopen();
      await (withdrawalSyncsFirst ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
      expectOnBoth([a, b], { ...fields, aiConsentAt: null });
    }
  });
}

test('consent given on one phone survives a later edit on another', async () => {
  const [a, b] = await twoApart();
  await setConsent(a, true);
  await edit(b, { weightUnit: 'lb' });
  await syncInTurn(a, b, a);
  expectOnBoth([a, b], { weightUnit: 'lb', aiConsentAt: expect.any(Number) });
});

test('consent given unaware of a withdrawal loses to it, and can then be given again', async () => {
  const [a, b] = await twoApart();
  await setConsent(a, true);
  await setConsent(a, false);
  await setConsent(b, true);
  await syncInTurn(a, b, a);
  expectOnBoth([a, b], { aiConsentAt: null });

  await setConsent(b, true);
  await syncInTurn(b, a);
  expectOnBoth([a, b], { aiConsentAt: expect.any(Number) });
});

test('neither a stale form, nor Undo, nor Restore brings consent back', async () => {
  const [a, b] = await twoApart({ aiConsentAt: 1 });
  const stale = profileOn(a);
  await edit(b, { displayName: 'Sammy' });
  const undo = await edit(a, { displayName: 'Samuel' });
  await syncInTurn(b, a);
  await setConsent(a, false);

  await a.commit([put('profile', { ...stale, weightUnit: 'lb' })]);
  await a.commit(undo);
  const [lost] = shownOn(a, 'replaced');
  await a.commit(restoreChanges(lost, { records: a.state('records'), now: a.services.now() }));
  expect(profileOn(a)).toMatchObject({ displayName: 'Sammy', aiConsentAt: null });
});

test('edits to different fields both survive, down to the plan’s preferences', async () => {
  const [a, b] = await twoApart({ planPrefs: { sessionsPerWeek: 3 } });
  const prefs = (phone, more) => ({ ...profileOn(phone).planPrefs, ...more });
  await edit(a, { raceDate: '2027-05-01' });
  await edit(a, { planPrefs: prefs(a, { sessionsPerWeek: 5 }) });
  await edit(b, { distanceUnit: 'mi', planPrefs: prefs(b, { avoid: ['jumping'] }) });
  await syncInTurn(a, b, a);
  expectOnBoth([a, b], {
    raceDate: '2027-05-01',
    distanceUnit: 'mi',
    planPrefs: { sessionsPerWeek: 5, avoid: ['jumping'] },
  });
});

test('of two edits to one field the later stands, and the other differs from it in that alone', async () => {
  const [a, b] = await twoApart();
  await edit(a, { displayName: 'Sammy', weightUnit: 'lb' });
  await edit(b, { displayName: 'Samuel', distanceUnit: 'mi' });
  await syncInTurn(a, b, a);
  const units = { weightUnit: 'lb', distanceUnit: 'mi' };
  expectOnBoth([a, b], { ...units, displayName: 'Samuel' }, [{ ...units, displayName: 'Sammy' }]);
});

test('a field changed back while its first change is being merged stays changed back', async () => {
  const [a, b] = await twoApart();
  await edit(a, { displayName: 'Sammy' });
  await edit(b, { weightUnit: 'lb' });
  await syncInTurn(a);
  b.server.refuses = ({ weightUnit }) => {
    if (weightUnit === 'lb') b.commit([patch('profile', profileOn(b), { weightUnit: 'kg' })]);
    return false;
  };
  await syncInTurn(b, b, a);
  expectOnBoth([a, b], { displayName: 'Sammy', weightUnit: 'kg' });
});

test('withdrawn and given again on top of an edit in format 1, the new consent stands', async () => {
  const [a, b] = await twoApart({ aiConsentAt: 2, aiWithdrawnAt: 1 });
  leaveInFormat1(a, { kind: 'profile', id: 'me', edit: { weightUnit: 'lb' } });
  await a.reopen();
  await setConsent(a, false);
  await setConsent(a, true);
  const { aiConsentAt } = profileOn(a);
  await syncInTurn(a, b);
  expectOnBoth([a, b], { weightUnit: 'lb', aiConsentAt });
});
