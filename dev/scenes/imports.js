// Importing: a batch from a watch, a race's laps, a logger's table, and undoing it.
import { csvFormatRows } from 'd3-dsv';
import { EASY_LAPS, fitFile, RACE_LAPS, STRONG_ROWS } from '../athletes/files.js';
import { button, choice, text } from '../browser.js';
import { chooseFiles, openImport } from '../tour/importFiles.js';
import { withWorkout } from '../tour/timer.js';

export default [
  {
    open: () => withWorkout('Intervals'),
    async tour({ page, shot }) {
      await openImport(page);
      await shot('start');
      await chooseFiles(page, {
        'run.fit': fitFile({ at: '2027-01-07T06:00', laps: EASY_LAPS }),
        'race.fit': fitFile({
          at: '2027-01-03T10:00',
          laps: RACE_LAPS.toSpliced(3, 0, { sec: 2 }),
        }),
        'cut.fit': fitFile({ laps: EASY_LAPS }).subarray(0, 90),
      });
      await text(page, '2 activities').waitFor();
      await shot('preview');
      await text(page, 'A race?').click();
      await shot('menu');
      await button(page, /^This was a race/).click();
      await shot('laps');
      await button(page, 'Join lap 4 to the one above').click();
      await button(page, 'Use these splits').click();
      await button(page, 'Save').click();
      await text(page, 'Imported 2 logs').waitFor();
      await shot('saved');

      await button(page, 'Settings').click();
      await button(page, /^Import/).click();
      await chooseFiles(page, {
        'strong.csv': csvFormatRows(STRONG_ROWS),
        'undated.fit': fitFile({ sport: 'rowing', laps: [{ m: 2000, sec: 480 }] }),
      });
      await text(page, 'Its loads are in').waitFor();
      await shot('units');
      for (const unit of ['kg', 'km']) await choice(page, unit).click();
      await shot('lifts');
      await button(page, /not in your library/).click();
      await shot('names');
      await button(page, 'Done').click();
      await button(page, 'Back').click();
      await button(page, 'Undo 2 logs').click();
      await shot('undo');
    },
  },
];
