// "Fix it" takes its finding away, however the block was written.
import { test } from 'node:test';
import { expect } from 'expect';
import { scaleSession } from '../../src/domain/blocks/scaleSession.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { revisePlan } from '../../src/domain/suggestions/revise.js';
import { addDays } from '../../src/utils/days.js';
import { MONDAY, openTraining, SOURCES } from '../support/suggestions.js';

const day = (offset) => addDays(MONDAY, offset);
const onProfile = (fields) => (phone) => [patch('profile', phone.training().profile, fields)];
const preferring = (prefs) => onProfile({ planPrefs: { sessionsPerWeek: 4, ...prefs } });
const inFirstWeek = (change) => (phone) =>
  phone
    .ahead()
    .slice(0, 4)
    .map((session) => put('plannedSessions', change(session, phone.training())));
const doubled = inFirstWeek((session, { library, units }) =>
  scaleSession(session, { factor: 2, itemFormat: { library, units } }),
);

const FAULTS = {
  'Training on race day': onProfile({ raceDate: day(31) }),
  'Training too soon after the race': onProfile({ raceDate: day(31) }),
  'A hard session just before the race': onProfile({ raceDate: day(4) }),
  'Not enough taper before the race': onProfile({ raceDate: day(34) }),
  'Heavy legs in race week': onProfile({ raceDate: day(34) }),
  'A session while you are away': preferring({ away: [{ from: day(3), to: day(9) }] }),
  'A hard session beside another race': preferring({ otherRaces: [{ date: day(2) }] }),
  'A movement you avoid (Lunging)': preferring({ avoid: ['lunging'] }),
  'Equipment you don’t have (Wall ball)': preferring({ equipment: ['weights', 'barbell'] }),
  'Two hard days in a row': inFirstWeek((session) => ({ ...session, intensity: 'hard' })),
  'Too many hard days': inFirstWeek((session) => ({ ...session, intensity: 'hard' })),
  'Running jumps too fast': doubled,
  'Training time jumps too fast': doubled,
  'Longest run jumps too far': doubled,
};

for (const source of SOURCES) {
  test(`each plain fault of the ${source} block is gone once it is fixed`, async () => {
    const phone = await openTraining({ source });
    for (const [kind, spoil] of Object.entries(FAULTS)) {
      const fixOf = () => phone.findings().find(({ fix }) => fix?.kind === kind)?.fix;
      const unspoil = await phone.commit(spoil(phone));
      expect(fixOf() ?? {}).toMatchObject({ kind });
      const intent = { type: 'fix', blockId: 'spring', ...fixOf() };
      const undo = await phone.commit(revisePlan(intent, phone.training()).changes);
      expect(fixOf()).toBeUndefined();
      await phone.commit(undo);
      await phone.commit(unspoil);
    }
  });
}

test('work that a plan lacks has no plain fix', async () => {
  const findings = (await openTraining({ source: 'manual' })).findings();
  expect(findings.find(({ rule }) => rule === 'stations')).not.toHaveProperty('fix');
});
