// The timer: rounds, an EMOM, an AMRAP and a simulation, from the start to the log.
import { button, tab, text } from '../browser.js';
import { after, startTimer, withWorkout } from '../tour/timer.js';

export default [
  {
    open: () => withWorkout('Back-end repeats'),
    async tour({ page, shot }) {
      await shot('today');
      await button(page, 'Timer').click();
      await shot('ready');
      await button(page, 'Start').click();
      for (const seconds of [250, 55, 82]) await after(page, seconds, 'Done');
      await after(page, 46);
      await shot('rest');
      for (const seconds of [74 + 255, 58]) await after(page, seconds, 'Done');
      await after(page, 47);
      await shot('step');
      await button(page, /: change$/).click();
      await button(page, 'Reps down').click();
      await shot('change');
      await button(page, 'Change').click();
      await button(page, 'Shrink the timer').click();
      await tab(page, 'Today').waitFor();
      await shot('bar');
      await button(page, /^Wall balls/).click();
      await button(page, 'Pause').click();
      await shot('paused');
      await button(page, 'Finish').click();
      await button(page, 'Save').waitFor();
      await shot('log');
      await button(page, 'Back').click();
      await shot('finished');
    },
  },
  ...['EMOM', 'AMRAP'].map((title) => ({
    open: () => withWorkout(title),
    async tour({ page, shot }) {
      await startTimer(page);
      await after(page, 95);
      await shot(title.toLowerCase());
    },
  })),
  {
    open: () => withWorkout('Squats'),
    async tour({ page, shot }) {
      await button(page, 'Log unplanned').click();
      await button(page, 'Timer').click();
      await shot('choices');
      await button(page, /^Full simulation/).click();
      await text(page, 'Time transitions too').waitFor();
      await shot('simulation-ready');
      await button(page, 'Start').click();
      for (const seconds of [290, 265, 300, 170, 310]) await after(page, seconds, 'Done');
      await after(page, 192);
      await shot('simulation');
      for (const seconds of [100, 320, 310, 325, 285, 325, 125, 330, 300, 340, 380]) {
        await after(page, seconds, 'Done');
      }
      await button(page, 'Save').waitFor();
      await shot('simulation-log');
    },
  },
];
