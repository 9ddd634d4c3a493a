// Each typed line in one plain spelling, remembering where each character was typed.
import { unicodePattern } from '../../../utils/letters.js';
import { foldText } from '../../library/names.js';
import { inDigits, WORDED_NUMBER } from '../../library/numberWords.js';
import { DICTATED, typedLines } from '../lines.js';
import { inTable, tableUnder } from './tables.js';

export const LONGEST_LINE = 1200;

const BLANK = unicodePattern(String.raw`^[\s\p{Cf}\p{Pd}=_*+~.…|:,;]*$`);
const ACCENT = unicodePattern(String.raw`\p{M}`);
const BULLET = String.raw`[-–—•◦▪‣·・※>+→●○■✓\p{Co}]+\s*|[*o~]\s+|(?![♀♂])\p{Extended_Pictographic}\uFE0F?\s*`;
const NUMBERING = String.raw`(?!\d\d?\. ?min(?:ute)?[.:]? (?!\d+ ?[:-]))\(?(?:\d\d?[a-d]?|[a-h]\d?)(?:\.?\)\s*|[.:](?:\s+|$))|\d\d?\.(?=\p{L})|(?!c2 (?:bike|row|ski|erg))[a-h]:?\d\s+(?:[-–]\s+)?(?<!:\d\s+)|\d\uFE0F?\u20E3\s*|0\d\s+(?=[a-z]{3})(?!min|sec)`;
const MARGIN = new RegExp(
  String.raw`^\p{Cf}*(\s*)(${BULLET})?(?:\*\*)?(${NUMBERING})?(?:(?:\[[ x]?\]|\(\d\))\s*)?`,
  'iu',
);

// The 1 of "1 Wall balls" above "Sets 3 Reps 20".
const BARE = /^(\s*)()(\d[A-D]? )(?=[A-Z]\D+$)/;
const FIELD = /^\W*(sets|reps|time|distance)\W+\d/i;

// Numbers that count lines only where they go up from 1, as in "1 - 15 cal row", "1a Dips 3x9" and "AMRAP 1:".
const DASHED = /^(\s*)()(\d\d? ?[-–] )(?=.*[a-z])/i;
const ZONE = /^\W*zone \d(?:\W*$| ?[-–(:])/i;
const BEFORE_SETS = /^(\s*)()(\d[a-d]? (?=[a-z]\D+\d ?(?:[x×]|sets))|\d\d?(?:, |\t)(?=[a-z]))/i;
const PART = /^\W*(?:amrap|emom) \d(?:\W*$| ?[-–(]|:(?!\d))/i;

const LABELLED = String.raw`(?<=^\D*(?:(?:sets|reps|rounds)\b.*)?)\b`;
const BELL = '(?:[dk]b|dumbbell|kettlebell)s?';

// British running plans write "5M easy" for miles.
const MILES = [
  /(?<=(?<![\d.])1?\d(?:\.\d)?)M(?= (?:easy|slow|steady|warm|cool|fartlek|tempo)\b)/g,
  ' mi',
];

// In a line of sentences, the dot of "min." before a capital ends one.
const FULL_STOP = [/(?<=[A-Za-z\d][:,]? \d[\d–-]* ?(?:min|sec))\.(?= [A-Z].*\.$)/g, '!'];

const MAX_EFFORT = [/(?<=^|[,:+] )ME(?= [A-Za-z])/g, 'max'];

const SYNONYMS = {
  sledge: 'sled',
  'warming-up': 'warm-up',
  'warming up': 'warm-up',
  'cooling-down': 'cool-down',
  'cooling down': 'cool-down',
  tread: 'treadmill',
  trot: 'jog',
  sa: 'single-arm',
  sl: 'single-leg',
  sgl: 'single',
  rev: 'reverse',
  sek: 'sec',
  sq: 'squat',
  'bar dl': 'bar deadlift',
  'assault runner': 'air runner',
  stn: 'station',
  'power walk': 'brisk walk',
  wattbike: 'bike',
  paddle: 'easy row',
  breather: 'rest',
  ri: 'rest',
  rkbs: 'russian kbs',
  akbs: 'american kbs',
  rfess: 'bulgarians',
  bmu: 'bar muscle-ups',
  'cal ab': 'cal air bike',
  'any cardio': 'any machine',
};

/** Each is a pattern and its replacement, applied in turn. */
const RESPELLINGS = [
  [unicodePattern(String.raw`\u200D[♀♂]|\p{Cf}|\p{M}|\*\*|__|(?<=\p{L})['’]`, 'g'), ''],
  [/[¹²³⁴†‡]/g, ''],
  [/[×✕]|(?<=\d[a-z]{0,2} ?)\*(?= ?\d)/g, 'x'],
  [/(?<![a-z])x(?=amrap|max|fail)/g, 'x '],
  [/(?<=\d)(?: ?½| 1\/2(?= (?:times|laps|mi|pood)))/g, '.5'],
  [/½|(?<![\d/])1\/2(?= ?(?:mi|k|h))/g, '0.5'],
  [/¼|(?:(?<![\d/])1\/4|(?:a )?quarter)(?=[ -]?mi)/g, '0.25'],
  [/[‐-–−]/g, '-'],
  [/(?<= )—/g, '-- '],
  [/—/g, ' - '],
  [/[•∙]/g, '·'],
  [/│/g, '|'],
  [/(?<=[a-z]{2})(?<!etc)(?:…|\.{2,})$/g, ':'],
  [/[➡➔➜⇒⟶]/g, '→'],
  [
    unicodePattern(String.raw`(?![a-z])\p{L}|[！-～₂]`, 'g'),
    (letter) => foldText(letter.normalize('NFKC')),
  ],
  [/\t(?!\s*$)/g, ' | '],
  [/\s{2,}|[^\S ]/g, ' '],
  [/^ | $/g, ''],
  [WORDED_NUMBER, (words) => inDigits(words)],
  [
    /\b(?!e\.g|i\.e|[ap]\.m)[a-z](?:\.[a-z])+\b\.?|\bd\/u\b/g,
    (dotted) => dotted.replace(/\W/g, ''),
  ],
  [/(?<=[\d ]\/)\.(?=\d)/g, '0.'],
  [/\bhr(?=[ -](?:push|press|burpee))/g, 'hand-release'],
  [/\b(push|pull|drag) (?:the|a) sled\b/g, 'sled $1'],
  [/(?<=emom|amrap) ?\((?:every min|as many)[a-z /&]*\)|(?<=\d\))['’]s/g, ''],
  [/as many rounds (in \d+ min\w*) as (?:possible|you can)/g, 'amrap $1'],
  [/(?<=\d-\d+),? and (?=\d+ rep)/g, '-'],
  [/(?<=\d, \d+),? and (?=\d+ ?(?:rep|cal|m\b))/g, ', '],
  [
    new RegExp(String.raw`(?<![a-z])(?:${Object.keys(SYNONYMS).join('|')})\b`, 'g'),
    (word) => SYNONYMS[word],
  ],
  [/#(\d+)(?:\/#(\d+))+(?![\d.]|\/| ?(?:kg|lb|x))/g, (loads) => `${loads.replaceAll('#', '')} lb`],
  [/(?<=x ?|[a-z] )(\d+) ?\+ ?\1(?![\d.+]| ?[a-z+])(?<!kg \S+)/g, '$1 e/s'],
  [/(?<=\d ?(?:s|secs?|m)? ?)es\b(?<=[\d ]es)/g, ' e/s'],
  [/\b2 (?=\d[\d.]*[ -]?(?:kg|lb|pound)s? (?:[dk]b|dumbbell|kettlebell)s)/g, '2 x '],
  [/(?<=\d ?x) thr(?:ough|u)\b/g, ' rounds'],
  [/(?<=\d) ?x rounds/g, ' rounds'],
  [/\b(?:start|begin) (?:each|every) (station|exercise|movement) with/g, 'before each $1'],
  [
    /\b(?:finish|end|follow) (?:each|every) (station|exercise|movement|round) with/g,
    'after each $1',
  ],
  [/^(\d\d?)\. ?min(?:ute)?\b[.:]*/g, 'min $1:'],
  [
    /\bas many (?!r(?:ound|ep)s (?:as|and|&)|times|rounds\b|laps)(?:reps of )?([a-z -]+?) as (?:possible|you can)/g,
    'max $1',
  ],
  [
    /(?<![\d:/(@])\b(?=30.30|40.20|45.15|50.10|20.10|20.40)(\d\d)[/:](\d\d)(?= ?x ?(?!2\b)\d| intervals?| work[/:]rest)(?: work.rest| interval\b)?/g,
    '$1s on $2s off',
  ],
  [/(?<=every )(?:other|(\d)[a-z]{2})(?= min)/g, (which) => String(parseInt(which) || 2)],
  [/^(rounds|sets) ?[x|] ?(\d+)/g, '$2 $1'],
  [/^sets (\d)-(\d):/g, (typed, [, from, to]) => `set ${from}: ${to - from + 1} x`],
  [
    /(?<=^\d+ ?(?:mi|miles?|km?|min) )(?:up|down)(?=$|,)/g,
    (way) => (way === 'up' ? 'warm-up' : 'cool-down'),
  ],
  [/\d+(?: ?[>→] ?\d+){2,}/g, (steps) => steps.match(/\d+/g).join('-')],
  [
    /\d+ reps(?: of each[a-z ]*)?(?:, then \d+){2,}(?:,? (?:all the way )?down to \d+)?/g,
    (steps) =>
      `${steps
        .match(/\d+/g)
        .join('-')
        .replace(/-(?=\d+$)/, steps.includes('down') ? '...' : '-')} reps`,
  ],
  [/\b1 (?:exercise|movement|station) (?=(?:each|every|per) minute)/g, ''],
  [/\byou have(?= \d+ min\w*[.!]| \d+ min\w*$)/g, 'time cap'],
  [/\b(?:to )?get as far as (?:you can|possible)|^how far can you get/g, 'amrap'],
  [/\b(?:repeat once|do it (?:all )?again)(?=[.!]?$)/g, 'repeat 2 times'],
  [/^minute off$/g, 'rest'],
  [/\b(\d+) ?(kg|lb)s? ?x ?(\d\d?) ?x ?(\d)\b(?! ?[a-z])/g, '$4 x $3 @ $1 $2'],
  [/^(\d)[°º] min\b/g, 'min $1'],
  [/(?<=rounds )4 time\b/g, 'for time'],
  [/\bpair(?:ed)? w(?:ith|\/)/g, 'superset with'],
  [/\b(?:prowler|tank) (?=drag|pull|push\/)/g, 'sled '],
  [/^mile(?= ?@| at | run)/g, '1 mile'],
  [/(?<=\d) ?x (?=cal)/g, ' '],
  [/(?<=["“][a-z][^"”]*\d)["”]/g, ' ”'],
  [/\b(?:a |1 )?pair of (?=\d)/g, '2 x '],
  [
    /(?:(?:after )?every|at (?:each|every)) (?=(?:km|kilomet|mile)|\d+ ?(?:reps|cal|k?m\b))/g,
    'every ',
  ],
  [/(?<=every) (?=km|kilomet|mile)/g, ' 1 '],
  [/(?<=\d ?(?:k?m|min\w*)(?: [a-z]+)?,?) as(?::|(?= \d+ ?x))/g, ':'],
  [/(?<=\d['’]|:\d\d|\d ?(?:min|s|sec) )r\b(?! ?\d)/g, ' rest'],
  [/ to(?= (?:warm|cool)[ -]?(?:up|down))/g, ''],
  [/\bez\b(?![ -](?:bar|curl))/g, 'easy'],
  [/(?<=\()i used/g, 'with'],
  [/\brecover with\b/g, 'recovery:'],
  [/\b(?:walk or jog|jog or walk)(?= (?:for )?\d)/g, 'jog'],
  [/^(?:inter-?set (?:rest|recovery)|rest periods)/g, 'rest between sets'],
  [/^(\d) (?:zone|block|part|station)s, (\d+ ?min\w*) each/g, '$1 x $2 blocks'],
  [/\bhalf (?:of )?(?=(?:your )?(?:race|comp\w*) (?:weight|load))/g, '50% '],
  [/\b(?:equal|same)(?: dist(?:ance|\.)?|(?= jog))/g, 'same distance'],
  // "Sets: 4 Reps: 8" has each unit in front.
  [new RegExp(`${LABELLED}reps:? (?=\\d[\\d-]* ?(?:m|s|(?:sec|min|met)\\w*|cals?)\\b)`, 'g'), ''],
  [/^(sets|reps): (\d+(?:(?:-| to )\d+)*)(?! ?[\dx,/-]\d| reps)/g, '$2 $1'],
  [
    new RegExp(
      `${LABELLED}(sets|reps|rounds):? (\\d+(?:-\\d+)*)(?=$|[,;|)]| (?:[-|/·(]|sets|reps|rest|time|distance|each|per|\\d))`,
      'g',
    ),
    '$2 $1',
  ],
  [/(?<=\d sets )time:?(?= \d)/g, 'x'],
  [/^1 lap (?:of|around) (?:the )?track$/g, '400m run'],
  ...DICTATED,
  [/\btwice(?: through)?\b/g, '2 times'],
  [
    /(?<=repeat.*)(?:once more|\d+ (?:more (?:times?|rounds?)|times more))/g,
    (more) => `${(parseInt(more) || 1) + 1} times`,
  ],
  [/(?<![\w)]):(?=\d\d\b)/g, '0:'],
  [/(?<=\b0:\d\d) ?sec(?:ond)?s?\b\.?/g, ''],
  [/(?<=\d ?(?:sec|min))\.(?=[a-z])/g, ' '],
  [
    /(?<=(?:\d|\b)(?:sec|min|hr|ft|lb|lbs(?=\. [a-z])|cal|rd|alt|approx|max|incl|ea|yd|rev|rec(?=\. ?\d)))\.(?! rest \d| \d+ ?x| x ?\d+$| repeat)/g,
    '',
  ],
  [/(?<=\. )[a-h]\d?[.)] |(?<=[→+] )(?:\d[a-d]|[a-h]\d)[.):] /g, ''],
  [/(?<=(?:^|[^\d x]|[a-wyz] )\d) (?=000 ?m)/g, ''],
  [/(?<![\d,])\d+(?:,\d{1,3}){2,}/g, (list) => list.replaceAll(',', '-')],
  // The 10 of "12 min 10 burpees" is not seconds.
  [/(?<=\d ?min(?:ute)?s?) (?=\d\d (?![sm]\b|sec|pace|each|per|rest)[a-z])/g, ' , '],
  [/(?<=^(?:target )?pace):(?= \d+:)/g, ''],
  [/(?<=\d:\d\d) ?(?=(?:km|mi|mile) pace)/g, '/'],
  [/(?<=\d ?|\b)rft\b/g, ' rounds for time'],
  [/(?<=^\d\d?)r\b/g, ' rounds'],
  [/(?<=\d)(?: ?x| total| full| big)? +(?=(?:rounds|sets|intervals)\b)/g, ' '],
  [/(?<=2 ?x ?[\d.]+ ?(?:kg|lb)?s?) ?\/ ?2 ?x ?/g, '/'],
  [/\b(\d+) ?(?:l|left) ?[/+,] ?\1 ?(?:r|right)\b/g, '$1 e/s'],
  [/^(\d+) ?\+ ?\1(?= [a-z]{2})(?! min| sec)/g, '$1 e/s'],
  [/\b(?:r ?[/+&] ?l|l ?[/+&] ?r)\b(?! ?=)/g, 'e/s'],
  [
    new RegExp(
      `^2(?=[dk]b)|(?<=\\d |[@(] ?|with )2(?: ?x ?)?(?=${BELL})|(?<=(?:use|using|hold\\w*) )2 (?=${BELL})|(?<=[@(] ?|with )2 (?=(?:[a-z]+ )?${BELL}[.)]?$)`,
      'g',
    ),
    'double ',
  ],
  [
    new RegExp(
      `^1(?=[dk]b)|(?<=\\d |[@(] ?|with )1(?: ?x ?)?(?=${BELL})|(?<=(?:use|using|hold\\w*) )1 (?=${BELL})`,
      'g',
    ),
    'single ',
  ],
  // "50s/35s" are pairs of weights, where "40s/20s" is work and rest.
  [
    /(\d\d)['’]?s\/(\d\d)['’]?s(?! off| rest)(?<=(?:[dk]b|bell|carry|lunge).*)(?<=(?:\(|^\d.* |^[dk]b .*)[^ (]*)/g,
    (typed, [, men, women]) =>
      men > women && men < women * 1.8
        ? `2x${men}/${women} ${men < 25 || men === '32' ? 'kg' : 'lb'}`
        : typed,
  ],
  [
    /\be(\d\d?(?::\d\d)?) ?(?:min|(?<=:\d\d)mom)(?=x|\b)/g,
    (typed, [, time]) => `every ${time} min `,
  ],
  [/^within(?= \d)/g, 'in'],
  [/^(\d\d?) (?:reps|repeats)(?= of:?$)/g, '$1 x'],
  [/\b(?:each|every) (station|exercise) is separated by/g, 'between each $1'],
  [/\bw\/(?:u|up)\b/g, 'warm-up'],
  [/\b[cw]\/d\b/g, 'cool-down'],
];

const expand = (replacement, match) =>
  typeof replacement === 'function'
    ? replacement(match[0], match)
    : replacement.replace(/\$(\d)/g, (_, group) => match[group]);

function respell({ text, spans }, [pattern, replacement]) {
  if (text.search(pattern) < 0) return { text, spans };
  const respelt = { text: '', spans: [] };
  let done = 0;
  for (const match of text.matchAll(pattern)) {
    const written = expand(replacement, match);
    const after = match.index + match[0].length;
    const span = { start: spans[match.index].start, end: spans[after - 1].end };
    respelt.text += text.slice(done, match.index) + written;
    respelt.spans.push(
      ...spans.slice(done, match.index),
      ...(written === match[0]
        ? spans.slice(match.index, after)
        : Array(written.length).fill(span)),
    );
    done = after;
  }
  return { text: respelt.text + text.slice(done), spans: respelt.spans.concat(spans.slice(done)) };
}

function countsLines(pattern, all) {
  const numbers = all
    .filter((typed) => pattern.test(typed) && !/^\s*\d[b-d] /i.test(typed))
    .map((typed) => /\d+/.exec(typed)[0]);
  return (
    numbers.length > 1 &&
    numbers.every((number, index) =>
      [1, Number(numbers[index - 1]) + 1].includes(Number(number)),
    ) &&
    numbers[1] === '2'
  );
}

function plainLine(typed, { table, next = '', ordinals }) {
  const [margin, indent, bullet, numbering] =
    (FIELD.test(next) && (ordinals.includes(BARE) || /^\s*1 /.test(typed)) && BARE.exec(typed)) ||
    (ordinals.includes(DASHED) && DASHED.exec(typed)) ||
    (ordinals.includes(BEFORE_SETS) && BEFORE_SETS.exec(typed)) ||
    MARGIN.exec(typed);
  const text = typed.slice(margin.length, LONGEST_LINE + 1);
  const spans = Array.from({ length: text.length }, (_, index) => ({
    start: margin.length + index,
    // An accent that is stored apart stays with its letter.
    end: margin.length + index + (ACCENT.test(text[index + 1] ?? '') ? 2 : 1),
  }));
  const ordinal =
    ordinals.includes(PART) && PART.test(typed) ? [[/(?<=amrap|emom) \d(?<=^\D*\d)/gi, '']] : [];
  // A class's zones are its parts, and not efforts.
  const zone =
    ordinals.includes(ZONE) && ZONE.test(typed) ? [[/zone(?= \d)(?<=^\W*zone)/gi, 'block']] : [];
  const cased = [MILES, FULL_STOP, MAX_EFFORT, ...ordinal, ...zone].reduce(respell, {
    text,
    spans,
  });
  return {
    ...(table ? inTable(RESPELLINGS, table) : RESPELLINGS).reduce(respell, {
      text: cased.text.replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase()),
      spans: cased.spans,
    }),
    depth: indent.length + (bullet || numbering ? 2 : 0),
    numbering: numbering ? (/^\(?\d/.test(numbering) ? 'number' : 'letter') : ordinal[0] && 'part',
    superset: /^\(?(?:([a-h])(?=\d)|(\d+)(?=[a-d]))/i.exec(numbering)?.[0],
  };
}

/**
 * The lines that hold anything: `typed` as it came, its plain `text`, and the `spans` of `typed`
 * that each character of that stands for. The layout is in the line's `number`, the `gap` from the
 * line before, the `depth` of its indent and bullet, its kind of `numbering`, and the
 * `superset` that "A1" and "A2" share.
 */
export function plainLines(pasted) {
  const lines = [];
  let table = null;
  const all = typedLines(pasted);
  const ordinals = [BARE, DASHED, BEFORE_SETS, PART, ZONE].filter((pattern) =>
    countsLines(pattern, all),
  );
  all.forEach((typed, index) => {
    if (BLANK.test(typed)) return;
    const number = index + 1;
    const line = plainLine(typed, {
      table: table?.separator.test(typed) && table,
      ordinals,
      next: all[index + 1] || all[index + 2],
    });
    const headed = tableUnder(line.text);
    table = headed ?? table;
    lines.push({
      ...line,
      typed,
      number,
      isFirst: lines.length === 0,
      headsTable: Boolean(headed),
      gap: number - (lines.at(-1)?.number ?? 0),
    });
  });
  return lines;
}
