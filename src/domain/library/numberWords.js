// Numbers in words, as dictation writes them.

const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...[...ONES, ...TEENS].map((word, index) => [word, index + 1]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
  ['half', 0.5],
]);

const anyOf = (words) => `(?:${words.join('|')})\\b`;
const SMALL = `(?:${anyOf(TENS)}(?:[ -]${anyOf(ONES)})?|${anyOf(TEENS)}|${anyOf(ONES)})`;
const SCALE = `(?:hundred\\b(?: (?:and )?${SMALL})?|thousand\\b)`;
export const WORDED_NUMBER = new RegExp(
  `\\b(?:${SMALL}|a(?= hundred| thousand))(?: ${SCALE}| and a half\\b)?`,
  'g',
);

function sumWords(phrase) {
  let sum = 0;
  for (const word of phrase.split(/[ -]/)) {
    if (word === 'hundred') sum = (sum || 1) * 100;
    else if (word === 'thousand') sum = (sum || 1) * 1000;
    else sum += VALUES.get(word) ?? 0;
  }
  return sum;
}

/** Lower-case text with "twenty three" as "23". "Four thirty" stays two numbers. */
export const inDigits = (text) => text.replace(WORDED_NUMBER, sumWords);
