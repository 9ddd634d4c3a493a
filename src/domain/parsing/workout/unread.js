// What to say, or ask, about words that may be work and were not read.
import { STATIONS } from '../../../data/race.js';
import { choice, quote } from '../refusal.js';
import { isPlaceholder } from './placeholders.js';
import { fits, spanOf, typedOf } from './shapes.js';

const USUAL_ROUNDS = [2, 3, 4];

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
