// The library, an exercise's page and form, and the picker.
import { aiBlockAthlete } from '../athletes/aiBlock.js';
import { button, choice, field, tab, text } from '../browser.js';

const OWN_NAME = 'Half-kneeling single-arm landmine press with a pause';

async function tourLibrary({ page, shot }) {
  const search = field(page, 'Search exercises');
  await tab(page, 'Library').click();
  await shot('list');
  await choice(page, 'Archived').click();
  await shot('none-archived');
  await choice(page, 'All').click();

  await search.fill('wall ball');
  await button(page, /^Thrusters/).waitFor();
  await shot('search');
  await button(page, /^Wall balls/).click();
  await shot('station');
  await button(page, 'Back').click();

  await search.fill(OWN_NAME);
  await text(page, 'No exercise found').waitFor();
  await shot('no-match');
  await button(page, 'Add exercise').click();
  await shot('form');
  await field(page, 'Name').fill('BBJs');
  await shot('form-duplicate');
  await field(page, 'Name').fill(OWN_NAME);
  await field(page, 'Notes').fill('Corner rack by the sled lane.');
  await button(page, 'Save').click();
  await button(page, /^Half-kneeling/).click();
  await shot('own');
  await button(page, 'Archive').click();
  await button(page, 'Restore').waitFor();
  await shot('archived');
  await button(page, 'Back').click();
}

async function tourPicker({ page, shot }) {
  const search = field(page, 'Search exercises');
  await tab(page, 'Today').click();
  await button(page, 'Log unplanned').click();
  await button(page, 'Exercise').click();
  await shot('picker');
  await search.fill('sled');
  await button(page, /^Wall drive/).waitFor();
  await shot('picker-search');
  await search.fill('tyre drag');
  await button(page, 'Create and add').waitFor();
  await shot('picker-create');
  await search.fill(OWN_NAME);
  await button(page, 'Restore and add').waitFor();
  await shot('picker-restore');
}

export default [
  {
    open: () => ({ changes: aiBlockAthlete() }),
    async tour(scene) {
      await tourLibrary(scene);
      await tourPicker(scene);
    },
  },
];
