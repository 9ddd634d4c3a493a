// Shifting, redating and checking a plan as life disturbs it.
import { screen } from '@testing-library/react-native';
import { loggedAsPlanned, plannedBlock } from '../../dev/athletes/plannedBlock.js';
import { Routes } from '../../src/constants/routes.js';
import { put } from '../../src/domain/records/changes.js';
import { daysOn, openPlanning, press, pressText, sessionsOn } from '../support/planning.js';

const params = { blockId: 'winter' };
const blockFrom = (day, week, fields) =>
  plannedBlock({ startDate: `2027-01-${day}`, weeks: 1, week, ...fields });

async function openShift(changes) {
  const device = await openPlanning(Routes.BlockDetail, { params, changes });
  await press('Block options');
  await pressText('Shift remaining sessions');
  return device;
}

test('after a missed week, Shift starts from the first missed session and puts all back on', async () => {
  const { sessions, changes } = blockFrom('06', ['easyRun', null, 'legStrength'], { weeks: 2 });
  const device = await openShift([
    ...changes,
    put('plannedSessions', { ...sessions[1], skipped: true }),
  ]);
  await press('1 week');
  await press('Shift 4 sessions');
  expect(daysOn(device)).toEqual(['13', '15', '20', '22']);
  expect(sessionsOn(device).filter(({ skipped }) => skipped)).toEqual([]);
});

test('shifting earlier warns of sessions that would become missed', async () => {
  await openShift(blockFrom('13', ['easyRun', null, 'legStrength']).changes);
  await press('1 day');
  expect(screen.queryByText(/before today/)).toBeNull();
  await press('A day earlier');
  expect(screen.getByText('1 session would land before today')).toBeTruthy();
});

test('a logged session is offered no other date', async () => {
  const { sessions, changes } = blockFrom('13', ['easyRun']);
  await openPlanning(Routes.SessionEditor, {
    params: { ...params, sessionId: sessions[0].id },
    changes: [...changes, loggedAsPlanned(sessions[0])],
  });
  expect(screen.getByText('Logged, so it stays')).toBeTruthy();
  expect(screen.queryByLabelText(/^Date/)).toBeNull();
  await press('Session options');
  expect(screen.getByText('Duplicate')).toBeTruthy();
  expect(screen.queryByText(/^(Move|Swap)$/)).toBeNull();
});

test('a Race session is tapered for, with no race date set', async () => {
  const { sessions, changes } = blockFrom('22', ['sledsAtRaceLoad', 'fullSimulation']);
  const [sleds, race] = [{ intensity: 'hard' }, { purpose: 'race' }].map((fields, index) =>
    put('plannedSessions', { ...sessions[index], ...fields }),
  );
  await openPlanning(Routes.PlanCheck, {
    params,
    profile: { raceDate: null },
    changes: [...changes, sleds, race],
  });
  expect(screen.getByText(/^A hard session just before the race/)).toBeTruthy();
});

test('Move and Plan check see every block', async () => {
  const changes = [
    ...blockFrom('14', ['thresholdRun', null, 'hillRepeats']).changes,
    ...blockFrom('15', ['kilometreRepeats'], { id: 'club' }).changes,
  ];
  await openPlanning(Routes.BlockDetail, { params, changes });
  await press('Options for Threshold run');
  await pressText('Move');
  expect(screen.queryByLabelText('Fri 15 Jan, free')).toBeNull();
  expect(screen.getByText('That day already has Kilometre repeats (another block).')).toBeTruthy();

  await press('Close');
  await pressText(/^Plan check/);
  expect(screen.getByText('Three hard days in a row in week 1')).toBeTruthy();
  expect(screen.queryByText(/Two hard days/)).toBeNull();
});

test('Plan check says plainly which weeks lack a lighter one', async () => {
  const { changes } = blockFrom('18', undefined, { weeks: 5, endDate: '2027-03-28' });
  await openPlanning(Routes.PlanCheck, { params, changes });
  await pressText(/^Show \d+ more$/);
  expect(screen.getByText('A lighter week is due in week 5')).toBeTruthy();
  expect(screen.getByText(/^Weeks 1–5 are 5 full weeks in a row/)).toBeTruthy();
});
