// A planned or logged session as plain text to share, which quick add reads back as the same work.
import compact from 'lodash/compact.js';
import { countOf } from '../../utils/words.js';
import { describeGroup, describeItem, describeResult, itemName } from '../items/describe.js';
import { partsOf } from '../items/items.js';
import { roundsOf } from '../items/sets.js';
import { LINE_BREAK } from './lines.js';
import { readQuickAdd } from './quickAdd.js';

const dotted = (...parts) => compact(parts).join(' · ');
const asNote = (text) => (/^notes?:/i.test(text) ? text : `Note: ${text}`);
const onOneLine = (text) => text.replace(/\s+/g, ' ').trim();

function itemLines({ each, ...item }, { group, ...itemFormat }) {
  const name = itemName(item, itemFormat.library);
  const note = onOneLine(item.note) && `Note: ${onOneLine(item.note)}`;
  const figures = (values) =>
    dotted(describeItem(values, itemFormat), values.warmUp && values.easy && 'easy') ||
    'as you like';
  if (!each) return [dotted(name, figures(item), note)];
  const begun = (item.sets ?? 1) * (roundsOf(group) + (group?.result?.reps ? 1 : 0));
  const sets = Array.from(
    { length: Math.max(each.length, begun) },
    (_, index) => `  Set ${index + 1} · ${figures({ ...item, ...each[index], sets: null })}`,
  );
  return [dotted(name, group && item.sets > 1 && `${item.sets} sets`, note), ...sets];
}

function partLines({ group, items }, itemFormat) {
  if (!group) return itemLines(items[0], itemFormat);
  const { result, kind, rounds, intervalsPerRound = 1 } = group;
  const turns = intervalsPerRound > 1 ? 'alternating' : items.length > 1 && 'all in each interval';
  return [
    dotted(
      describeGroup({ ...group, result: undefined }),
      kind === 'emom' && turns,
      kind === 'amrap' && rounds && `${countOf(rounds, 'round')} planned`,
      describeResult({ result }) && `Result: ${describeResult({ result })}`,
    ),
    ...items.flatMap((item) =>
      itemLines(item, { group, ...itemFormat }).map((line, index) =>
        index === 0 ? `- ${line}` : `  ${line}`,
      ),
    ),
    ...Array(Math.max(0, intervalsPerRound - items.length)).fill('- Rest'),
  ];
}

/** `itemFormat` is { library, units }. A log's debrief is private, and is left out. */
export function sessionAsText({ title = '', notes = '', items, groups }, itemFormat) {
  const parts = partsOf({ items, groups });
  const work = parts
    .flatMap((part, index) => [
      ...(index > 0 && (part.group || parts[index - 1].group) ? [''] : []),
      ...partLines(part, itemFormat),
    ])
    .join('\n');
  const remarks = compact(notes.split(LINE_BREAK).map(onOneLine)).map(asNote).join('\n');
  const under = (heading) => compact([heading, work, remarks]).join('\n\n');

  // A title such as "5 km run" would be read as work.
  const heading = onOneLine(title ?? '');
  const isPlain = !/\d/.test(heading) && readQuickAdd(under(heading), itemFormat).title === heading;
  return under(isPlain || !heading ? heading : `Title: ${heading}`);
}
