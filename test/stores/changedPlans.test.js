// Plans that are joined part-way, whose race moves, or that gain a partner.
import { test } from 'node:test';
import { expect } from 'expect';
import { ALEX } from '../../dev/athletes/racers.js';
import { patch } from '../../src/domain/records/changes.js';
import { addDays, toDate } from '../../src/utils/days.js';
import { MONDAY, openTraining } from '../support/suggestions.js';

const blockOf = (phone) => phone.training().blocks.get('spring');
const changeBlock = (phone, fields) => phone.commit([patch('blocks', blockOf(phone), fields)]);

test('sessions from before a plan was saved were not missed', async () => {
  const phone = await openTraining({ source: 'manual', logOf: () => null });
  expect(phone.suggestion().detail).toMatch(/^8 sessions missed/);
  await changeBlock(phone, { createdAt: toDate(addDays(MONDAY, -2)).getTime() });
  expect(phone.suggestion()).toBeNull();
});

for (const [name, after] of [
  ['Race build to 18 Apr', 'Race build to 2 May'],
  ['Road to 18 Apr', 'Road to 18 Apr'],
]) {
  test(`“${name}” is “${after}” once it is refitted to a later race`, async () => {
    const phone = await openTraining();
    await changeBlock(phone, { name });
    await phone.changeAim({ raceDate: '2027-05-02' });
    await phone.apply();
    expect(blockOf(phone)).toMatchObject({ name: after, endDate: '2027-05-02' });
  });
}

test('a partner with no station times suggests no new paces', async () => {
  const phone = await openTraining({ division: 'doublesMixed', weeksIn: 0 });
  const partner = { ...ALEX, timesSec: {} };
  await phone.commit([patch('profile', phone.training().profile, { partner })]);
  expect(phone.suggestion()).toBeNull();
});
