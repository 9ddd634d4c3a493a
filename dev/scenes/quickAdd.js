// Quick add in the Session Editor and in a log.
import { button, field, text } from '../browser.js';
import { openBlankSession, PASTED_WORKOUT, withEmptyBlock } from '../tour/quickAdd.js';

const WITH_RANGES = `Sled day
3-4 rounds
Sled push 4 lengths
30-45s wall balls
Rest 1-2 min between rounds

AMRAP 12-15 min
300m row
10 burpees`;

const FROM_A_PDF = `Exercise  Sets  Reps  Rest
Deadlift  3  6  90
Dips  4  9  45

Death by burpees`;

const bringToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

export default [
  {
    open: withEmptyBlock,
    async tour({ page, shot }) {
      await openBlankSession(page);
      await field(page, 'Quick add').fill(PASTED_WORKOUT);
      await shot('pasted');
      await bringToTop(text(page, 'How long is the AMRAP?'));
      await shot('questions');
      await button(page, '20 min').click();
      await field(page, 'Line 10').fill('2 min row');
      await bringToTop(text(page, 'That reads now'));
      await shot('fixed');
      await button(page, 'Add').click();
      await field(page, 'Title').scrollIntoViewIfNeeded();
      await shot('added');
    },
  },
  {
    open: withEmptyBlock,
    async tour({ page, shot }) {
      await openBlankSession(page);
      await field(page, 'Quick add').fill(WITH_RANGES);
      await bringToTop(text(page, /How far is each/));
      await shot('lengths');
      await button(page, '12.5 m').click();
      await shot('ranges');
      await button(page, 'Add').click();
      await bringToTop(text(page, /3–4 rounds/));
      await shot('ranges-added');
    },
  },
  {
    open: withEmptyBlock,
    async tour({ page, shot }) {
      await openBlankSession(page);
      await field(page, 'Quick add').fill(FROM_A_PDF);
      await bringToTop(text(page, /adds a rep each minute/));
      await shot('death-by');
      await button(page, '15 min').click();
      await button(page, 'Add').click();
      await bringToTop(text(page, /EMOM 15/));
      await shot('death-by-added');
    },
  },
  {
    open: withEmptyBlock,
    async tour({ page, shot }) {
      await button(page, 'Log unplanned').click();
      await shot('log-empty');
      await field(page, 'Quick add').fill(
        'squat 60kg x 8, 80kg x 5, 100kg x 3\n4x1k run 4:10 4:05 4:02 3:58\nbike 1:30 easy\n4x500m row in 7:40',
      );
      await button(page, 'All of them').waitFor();
      await shot('log');
    },
  },
];
