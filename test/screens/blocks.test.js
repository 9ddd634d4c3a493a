// Plan, Block Form, Block Detail, Session Editor and Plan check.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { loggedAsPlanned, plannedBlock } from '../../dev/athletes/plannedBlock.js';
import { Routes } from '../../src/constants/routes.js';
import { numberItems } from '../../src/domain/items/items.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { daysOn, openPlanning, press, pressText, sessionsOn } from '../support/planning.js';

// Sessions on Mon 11 (logged), Tue 12, Wed 13 and Thu 14 January; the second week is empty.
const { block, sessions, changes } = plannedBlock({
  startDate: '2027-01-11',
  endDate: '2027-01-24',
  weeks: 1,
  week: ['easyRun', 'legStrength', 'thresholdRun', 'hillRepeats'],
});
const blockId = block.id;
const planned = [...changes, loggedAsPlanned(sessions[0])];

const open = (route, options) =>
  openPlanning(route, { params: { blockId }, changes: planned, ...options });

test('Plan invites a first block', async () => {
  await open(Routes.Plan, { changes: [] });
  expect(screen.getByText('Create your first block')).toBeTruthy();
});

test('Plan shows a block’s dates, status and progress', async () => {
  await open(Routes.Plan, {
    changes: [...planned, put('blocks', { ...block, genStatus: 'partial' })],
  });
  for (const words of ['11–24 Jan · 1 of 4 sessions logged', 'Active', 'Partial']) {
    expect(screen.getByText(words)).toBeTruthy();
  }
});

test('Block Form offers only Manual while offline, and says why', async () => {
  const device = await open(Routes.BlockForm, { params: undefined, changes: [] });
  await pressText('Generate with AI');
  await act(async () => device.setOnline(false));
  expect(screen.getByText('Generating needs a connection')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Name'), '');
  await press('Create block');
  expect(screen.getByText('Give the block a name')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Base');
  await press('Create block');
  expect([...device.state('records').blocks.values()]).toMatchObject([{ source: 'manual' }]);
  expect(screen.getByText('No sessions yet')).toBeTruthy();
});

test('Block Form will not save while a session is stranded', async () => {
  const late = { ...sessions[0], id: 'late', title: 'Late run', date: '2027-02-20' };
  const longer = [put('blocks', { ...block, endDate: '2027-03-07' }), put('plannedSessions', late)];
  const device = await open(Routes.BlockForm, { changes: [...planned, ...longer] });
  const endDate = () => device.state('records').blocks.get(blockId).endDate;

  await press('4 weeks');
  await press('Save');
  expect(screen.getByText('Move or delete 1 session before saving')).toBeTruthy();
  expect(endDate()).toBe('2027-03-07');

  await press('Delete Late run');
  await press('Save');
  expect(endDate()).toBe('2027-02-07');
  expect(daysOn(device)).toEqual(['11', '12', '13', '14']);
});

test('Block Detail gives each session its state, and skips, moves and duplicates one', async () => {
  const device = await open(Routes.BlockDetail);
  expect(screen.getByLabelText('Logged')).toBeTruthy();
  expect(screen.getByText(/^Missed · 45 min · Back squat/)).toBeTruthy();
  expect(screen.getByText(/^Today · 45 min · Run 4 × 6 min/)).toBeTruthy();

  await press('Options for Leg strength');
  await pressText('Skip');
  expect(screen.getByText(/^Skipped · 45 min · Back squat/)).toBeTruthy();

  await press('Options for Leg strength');
  await pressText('Move');
  await press('Sat 16 Jan, free');
  await press('Move to Sat 16 Jan');
  await press('Options for Easy run');
  await pressText('Duplicate');
  await press('Duplicate to Mon 18 Jan');
  expect(daysOn(device)).toEqual(['11', '13', '14', '16', '18']);
});

test('a delete, a repeat and a shift can each be undone', async () => {
  const device = await open(Routes.BlockDetail);
  async function expectThenUndo(days) {
    expect(daysOn(device)).toEqual(days);
    await pressText('Undo');
    expect(daysOn(device)).toEqual(['11', '12', '13', '14']);
  }

  await press('Options for Leg strength');
  await pressText('Delete session');
  await expectThenUndo(['11', '13', '14']);

  await press('Repeat week 1');
  await press('Add 4 sessions');
  await expectThenUndo(['11', '12', '13', '14', '18', '19', '20', '21']);

  await press('Block options');
  await pressText('Shift remaining sessions');
  await press('3 days');
  await press('Shift 3 sessions');
  await expectThenUndo(['11', '15', '16', '17']);
});

test('deleting a block asks first, and keeps its logs', async () => {
  const device = await open(Routes.BlockDetail);
  await press('Block options');
  await pressText('Delete block');
  expect(device.state('records').blocks.size).toBe(1);

  await press('Delete block');
  const { blocks, plannedSessions, loggedSessions } = device.state('records');
  expect([blocks.size, plannedSessions.size, loggedSessions.size]).toEqual([0, 0, 1]);
  await pressText('Undo');
  expect(sessionsOn(device)).toHaveLength(4);
});

test('a template shows this athlete’s figures, and can be edited before it is added', async () => {
  const device = await open(Routes.BlockDetail);
  await press('Add session');
  await press('Compromised run');
  await pressText('Run and wall balls');
  expect(screen.getByText(/^800 m · 5:\d\d\/km · race pace$/)).toBeTruthy();
  expect(screen.getByText('25 reps · 6 kg · race load')).toBeTruthy();

  await press('Edit first');
  fireEvent.changeText(screen.getByLabelText('Rounds'), '6');
  await press('Save');
  const added = sessionsOn(device).find(({ date }) => date === '2027-01-15');
  expect(added.items[1]).toMatchObject({ distanceM: 800, groupId: added.groups[0].id });
  expect(added.groups[0].rounds).toBe(6);
});

test('Session Editor states its limits inline, and keeps what was typed when a save fails', async () => {
  const items = numberItems(Array(50).fill(sessions[1].items[0]));
  const device = await open(Routes.SessionEditor, {
    params: { blockId, sessionId: sessions[1].id },
    changes: [...planned, put('plannedSessions', { ...sessions[1], items })],
  });
  expect(screen.getByText('A session holds at most 50 items')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Title'), 't'.repeat(81));
  expect(screen.getByText('Keep this to 80 characters')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Warm-ups');
  device.disk.capacity = 0;
  await press('Save');
  expect(screen.getByDisplayValue('Warm-ups')).toBeTruthy();
  expect(device.state('records').plannedSessions.get(sessions[1].id).title).toBe('Leg strength');
});

test('a long session opens as an outline, and one line of it is opened and changed', async () => {
  const squat = sessions[1].items.find(({ reps }) => reps);
  const device = await open(Routes.SessionEditor, {
    params: { blockId, sessionId: sessions[1].id },
    changes: [
      ...planned,
      put('plannedSessions', {
        ...sessions[1],
        groups: [],
        items: numberItems(Array(7).fill(squat)),
      }),
    ],
  });
  expect(screen.queryByLabelText('Reps')).toBeNull();

  fireEvent.press(screen.getAllByText(squat.exerciseName)[1]);
  fireEvent.changeText(screen.getByLabelText('Reps'), '17');
  await press('Save');
  const { items } = device.state('records').plannedSessions.get(sessions[1].id);
  expect(items.map(({ reps }) => reps)).toEqual(Array(7).fill(squat.reps).with(1, 17));
});

test('Plan check leads from a finding to its session', async () => {
  await open(Routes.BlockDetail);
  await pressText(/^Plan check/);
  await pressText('Two hard days in a row in week 1');
  expect(screen.getByDisplayValue('Hill repeats')).toBeTruthy();
});

test('an open block that another device deletes says so', async () => {
  const device = await open(Routes.BlockDetail);
  device.server.receive([remove('blocks', block)]);
  await act(() => device.syncNow());
  expect(screen.getByText('This block was deleted')).toBeTruthy();
});
