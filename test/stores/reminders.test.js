// The reminder on training days.
import { test } from 'node:test';
import { expect } from 'expect';
import { loggedAsPlanned } from '../../dev/athletes/plannedBlock.js';
import { athleteWithWorkout } from '../../dev/athletes/workouts.js';
import { put } from '../../src/domain/records/changes.js';
import { openMemoryDevice } from '../support/memoryServices.js';

const at = (time) => new Date(time).getTime();

async function openPhone() {
  const changes = athleteWithWorkout('Intervals', { today: '2027-03-10' });
  const phone = await openMemoryDevice({ changes, now: () => at('2027-03-10T06:00') });
  const reminders = () => {
    phone.skip(2000);
    return phone.alerts.reminders;
  };
  return { phone, reminders };
}

test('a reminder follows its session, and goes once that is logged', async () => {
  const { phone, reminders } = await openPhone();
  const planned = () => phone.state('records').plannedSessions.get('planned');
  await phone.state('reminders').setHour(7);
  expect(reminders()).toEqual([
    { at: at('2027-03-10T07:00'), title: 'Training today', body: 'Intervals' },
  ]);

  await phone.commit([put('plannedSessions', { ...planned(), date: '2027-03-12' })]);
  expect(reminders()).toMatchObject([{ at: at('2027-03-12T07:00') }]);
  await phone.commit([loggedAsPlanned({ ...planned(), date: '2027-03-10' })]);
  expect(reminders()).toEqual([]);
});

test('the reminder outlasts a restart and ends at sign-out', async () => {
  const { phone, reminders } = await openPhone();
  await phone.state('reminders').setHour(7);
  await phone.state('drafts').flush();
  await phone.reopen();
  expect(reminders()).toHaveLength(1);
  await phone.state('account').signOut();
  expect(reminders()).toEqual([]);
});

test('it stays off on a phone that allows no notifications', async () => {
  const { phone } = await openPhone();
  phone.allowsNotifications = false;
  expect([await phone.state('reminders').setHour(7), phone.state('reminders').hour]).toEqual([
    false,
    null,
  ]);
});
