// What to say, or ask, about words that may be work and were not read.
import { STATIONS } from '../../../data/race.js';
import { choice, quote } from '../refusal.js';
import { isPlaceholder } from './placeholders.js';
import { FIGURE, fits, placeOf, spanOf, typedOf } from './shapes.js';

const USUAL_ROUNDS = [2, 3, 4];
const USUAL_MINUTES = [10, 15, 20];

/** "Death by burpees" adds a rep each minute until one is missed, unless it only names the work below. */
export function askDeathBy(lines, { items, report }) {
  for (const line of lines.filter(({ text }) => /^\W*death by\b/.test(text))) {
    if (line.isFirst && items.length > 0) continue;
    const name = line.written.slice(placeOf(line.written, '(?<= prose colon?) [^ colon]'));
    const isPlain = fits(name, 'exercise') && !fits(line.written, `${FIGURE} | exercise .`);
    report.doubt(
      line,
      isPlain
        ? 'That adds a rep each minute. Plan it for how long?'
        : 'Write it like EMOM 10: 1 burpee, add 1 rep each minute',
      (isPlain ? USUAL_MINUTES : []).map((minutes) =>
        choice(
          `${minutes} min`,
          spanOf(line.written),
          `EMOM ${minutes}: 1 ${typedOf(spanOf(name))}, add 1 rep each minute`,
        ),
      ),
    );
  }
}

export function reportUnread(statement, { library, report }) {
  const { line, tokens } = statement;
  const span = spanOf(tokens);
  const words = quote({ text: typedOf(span) });
  if (isPlaceholder(statement)) {
    const stations = Object.keys(STATIONS).map((id) => choice(library.get(id).name, span));
    report.doubt(line, `Which exercise is ${words}?`, stations);
  } else if (fits(tokens, '^ repeat $')) {
    const counts = USUAL_ROUNDS.map((count) =>
      choice(`${count} times`, span, `${typedOf(span)} ${count} times`),
    );
    report.doubt(line, 'How many times is it done in all?', counts);
  } else report.doubt(line, `Can’t read ${words} as work`);
}
