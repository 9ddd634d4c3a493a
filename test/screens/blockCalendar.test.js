// The month calendar, the athlete's own templates, and Paste a plan.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { loggedAsPlanned, plannedBlock } from '../../dev/athletes/plannedBlock.js';
import { Routes } from '../../src/constants/routes.js';
import { remove } from '../../src/domain/records/changes.js';
import { daysOn, openPlanning, press, pressText, sessionsOn } from '../support/planning.js';

const winter = plannedBlock({
  startDate: '2027-01-11',
  weeks: 1,
  week: ['easyRun', 'legStrength', 'thresholdRun'],
});
const club = plannedBlock({
  id: 'club',
  startDate: '2027-01-10',
  weeks: 1,
  week: [null, null, null, null, null, 'longRun'],
});
const changes = [...winter.changes, ...club.changes, loggedAsPlanned(winter.sessions[0])];
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function openCalendar() {
  const device = await openPlanning(Routes.Plan, { changes });
  await press('Calendar');
  return device;
}

test('the month shows every block and log, and a session swaps, moves and opens from it', async () => {
  const device = await openCalendar();
  for (const day of [
    'Mon 11 Jan, Easy run logged',
    'Tue 12 Jan, Leg strength missed',
    'Fri 15 Jan, Long easy run',
  ]) {
    expect(screen.getByLabelText(day)).toBeTruthy();
  }
  expect(screen.getByText(/^11–17 Jan · [\d.]+ km done · [\d.]+ km to go$/)).toBeTruthy();

  await press('Options for Threshold run');
  await pressText('Swap');
  await act(async () => fireEvent.press(screen.getAllByText('Long easy run').at(-1)));
  expect(screen.getByLabelText('Today, Wed 13 Jan, Long easy run')).toBeTruthy();

  await press('Options for Threshold run');
  await pressText('Move');
  await press('Move to Sat 16 Jan');
  expect(daysOn(device)).toEqual(['11', '12', '13', '16']);
  await pressText('Threshold run');
  expect(screen.getByDisplayValue('Threshold run')).toBeTruthy();
});

test('a session’s menu goes when another phone deletes it', async () => {
  const device = await openCalendar();
  await press('Options for Threshold run');
  device.server.receive([remove('plannedSessions', winter.sessions[2])]);
  await act(() => device.syncNow());
  expect(screen.queryByText('Swap')).toBeNull();
  expect(screen.getByText('Nothing planned')).toBeTruthy();
});

test('a planned or logged session becomes a template once, to add or delete', async () => {
  const device = await openCalendar();
  await press('Mon 11 Jan, Easy run logged');
  for (const title of ['Easy run', 'Leg strength', 'Leg strength']) {
    await press(`Options for ${title}`);
    await pressText('Save as template');
  }
  expect(device.state('records').templates.size).toBe(2);

  await press('Thu 14 Jan, free');
  await press('Add to Thu 14 Jan');
  await press('Yours');
  await press('Add Leg strength');
  const [, saved, , added] = sessionsOn(device);
  expect(added).toMatchObject({ date: '2027-01-14', blockId: 'winter', items: saved.items });

  await press('Sun 17 Jan, free');
  await press('Add to Sun 17 Jan');
  await press('Yours');
  await pressText('Easy run');
  await press('Delete template');
  expect(device.state('records').templates.size).toBe(1);
});

test('a picked spreadsheet is saved, and one Undo takes it all back but keeps the text', async () => {
  const device = await openPlanning(Routes.Plan);
  const counts = () =>
    ['blocks', 'plannedSessions', 'exercises'].map((kind) => device.state('records')[kind].size);
  const pick = (name, text) => {
    device.filesToPick.push({ name, bytes: Buffer.from(text) });
    return pressText('Choose a CSV file');
  };
  await press('Paste a plan');
  await pick('plan.xlsx', 'PK');
  expect(screen.getByText(/is not a CSV or text file/)).toBeTruthy();

  await pick('Spring.csv', 'Week;Mon;Thu\n1;5,5 km run;Tyre drags 3x20m\n2;6 km run;Rest');
  expect(screen.getByDisplayValue('Spring')).toBeTruthy();
  await press('Save block');
  expect([counts(), daysOn(device)]).toEqual([
    [1, 3, 1],
    ['18', '21', '25'],
  ]);

  await pressText('Undo');
  expect(counts()).toEqual([0, 0, 0]);
  await press('Back');
  await press('Paste a plan');
  expect(screen.getByText('3 sessions')).toBeTruthy();
});

test('a week pasted into a block has its unread line retyped key by key', async () => {
  const device = await openPlanning(Routes.BlockDetail, {
    params: { blockId: 'winter' },
    changes: winter.changes,
  });
  await press('Block options');
  await pressText('Paste sessions');
  await type('Plan', 'Mon: 1k row\nsquat 3x5 100k\nThu: squat 3x5 100k');
  await press('Preview');
  for (const line of ['squat 100kg', '', 'squat 3', 'squat 3x5', 'squat 3x5 100kg'])
    await type('Line 2', line);

  await press('Add 2 sessions');
  expect(sessionsOn(device).slice(3)).toMatchObject([
    { date: '2027-01-18', items: [{ exerciseId: 'row' }, { sets: 3, loadKg: 100 }] },
    { date: '2027-01-21', items: [{ sets: 3, loadKg: 100 }] },
  ]);
  expect(screen.getByText('11–24 Jan')).toBeTruthy();
});
