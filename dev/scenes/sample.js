// What `npm start -- --sample` shows, and that athlete's time away and unfinished log.
import { addDays, toDay } from '../../src/utils/days.js';
import { sampleAthlete } from '../athletes/sample.js';
import { button, field, text } from '../browser.js';

const today = toDay(Date.now());

export default [
  {
    // Made yesterday, the sample has nothing planned today.
    open: async () => ({
      changes: await sampleAthlete({
        today: addDays(today, -1),
        planPrefs: {
          sessionsPerWeek: 5,
          away: [{ from: today, to: addDays(today, 6), kit: [] }],
        },
      }),
    }),
    async tour({ page, shot }) {
      await text(page, 'You’re away until').scrollIntoViewIfNeeded();
      await shot('today-away');
      await button(page, 'Log').click();
      await field(page, 'Debrief note').fill('Ran out of time');
      await button(page, 'Back').click();
      await text(page, 'Unfinished log').scrollIntoViewIfNeeded();
      await shot('today-unfinished');
      await button(page, /^\d+ sessions? this week$/).click();
      await text(page, '5 km time trial').waitFor();
      await shot('history');
    },
  },
];
