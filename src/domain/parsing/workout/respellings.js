// Other ways to write what the rules read. Each is a pattern and its replacement, applied in turn.
import { unicodePattern } from '../../../utils/letters.js';
import { foldText } from '../../library/names.js';
import { inDigits, WORDED_NUMBER } from '../../library/numberWords.js';
import { DICTATED } from '../lines.js';
import { BELL } from './details.js';

const LABELLED = String.raw`(?<=^\D*(?:(?:sets|reps|rounds)\b.*)?)\b`;

// British running plans write "5M easy" for miles.
const MILES = [
  /(?<=(?<![\d.])1?\d(?:\.\d)?)M(?= (?:easy|slow|steady|warm|cool|fartlek|tempo)\b)/g,
  ' mi',
];

// In a line of sentences, the dot of "min." before a capital ends one.
const FULL_STOP = [/(?<=[A-Za-z\d][:,]? \d[\d–-]* ?(?:min|sec))\.(?= [A-Z].*\.$)/g, '!'];

const MAX_EFFORT = [/(?<=^|[,:+] )ME(?= [A-Za-z])/g, 'max'];

/** These depend on capitals, so they come before the others. */
export const CASED_RESPELLINGS = [MILES, FULL_STOP, MAX_EFFORT];

const SYNONYMS = {
  sledge: 'sled',
  'warming-up': 'warm-up',
  'warming up': 'warm-up',
  'cooling-down': 'cool-down',
  'cooling down': 'cool-down',
  trot: 'jog',
  'prior to': 'before',
  sa: 'single-arm',
  sl: 'single-leg',
  sgl: 'single',
  rev: 'reverse',
  sek: 'sec',
  sq: 'squat',
  stn: 'station',
  breather: 'rest',
  ri: 'rest',
  rkbs: 'russian kbs',
  akbs: 'american kbs',
  'cal ab': 'cal air bike',
  'ab cal': 'cal air bike',
  runden: 'rounds',
  'giant set': 'circuit',
  'loaded to': '@',
  'rest minute': 'rest',
  'p/s': 'e/s',
};

export const IN_USUAL_WORDS = [
  new RegExp(String.raw`(?<![a-z])(?:${Object.keys(SYNONYMS).join('|')})\b`, 'g'),
  (word) => SYNONYMS[word],
];

const repsOfLift = (typed, [, kind]) =>
  ` x ${['single', 'double', 'triple'].indexOf(kind) + 1} reps`;
const womensFigure = (typed) => `/${typed.match(/\d+/)}`;
// Half of a carry's load may be one hand's.
const womensLoad = (typed, { 1: men, 2: unit, 3: women, input }) =>
  women / men < 1 && women / men >= (input.includes('carry') ? 0.6 : 0.5)
    ? `/${women}${unit}`
    : typed;

export const RESPELLINGS = [
  [/(?<=[a-z])\*\*(?=[a-z])/g, '. '],
  [unicodePattern(String.raw`\u200D[♀♂]|\p{Cf}|\p{M}|\*\*|__|(?<=\p{L})['’]`, 'g'), ''],
  [/[¹²³⁴†‡™®©]/g, ''],
  [/′/g, "'"],
  [/″/g, '"'],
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
    unicodePattern(String.raw`(?![a-z])\p{L}|[！-～₂①-⑳]`, 'g'),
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
  [/#(\d+)(?:\/#(\d+))+(?![\d.]|\/| ?(?:kg|lb|x))/g, (loads) => `${loads.replaceAll('#', '')} lb`],
  [/(?<=x ?|[a-z] )(\d+) ?\+ ?\1(?![\d.+]| ?[a-z+])(?<!kg \S+)/g, '$1 e/s'],
  [/(?<=\d ?(?:s|secs?|m)? ?)es\b(?<=[\d ]es)|(?<=[a-z]s )es$/g, ' e/s'],
  [/\b2 (?=\d[\d.]*[ -]?(?:kg|lb|pound)s? (?:[dk]b|dumbbell|kettlebell)s)/g, '2 x '],
  [/(?<=\d ?x) thr(?:ough|u)\b/g, ' rounds'],
  [/(?<=\d) ?x rounds/g, ' rounds'],
  [/\b(?:start|begin) (?:each|every) (station|exercise|movement) with/g, 'before each $1'],
  [
    /\b(?:finish|end|follow) (?:each|every) (station|exercise|movement|round) with/g,
    'after each $1',
  ],
  [/^(?:each|every) round (?:end|finishe)s with/g, 'after each round'],
  [/(?<=\d rounds\W+(?:of )?)(30|40|45|50)[/:](30|20|15|10)(?=\)?:?$)/g, '$1s on $2s off'],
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
  [/(?<=\b\d)\.(?=[0-5]\d ?(?:\/|per) ?(?:km|mi))/g, ':'],
  [/(?<=\d) ?per ?cent\b/g, '%'],
  [/(?<=^[\d,.]+ ?(?:k?m|mtrs?|mi))\.(?=:| [a-z-])/g, ''],
  [/(?<=(?:^|[,(]|with) ?)(\d) ?min (\d\d)(?= re[sc])/g, '$1:$2'],
  [/(?<=\d ?x ?(?:[2468]|1[026])00)s\b/g, 'm'],
  [/(?<=\d)-(?=round)/g, ' '],
  [/(?<=\d ?x ?\d+ )working sets/g, 'reps'],
  [/(?<=every \d+ ?min\w*),? on the min(?:ute)?|^rounds of (?=\d+-\d+-)|(?<=^min)\.(?= \d)/g, ''],
  [/^\d+(?:(?: \d+){2,}|(?:\.\d+){3,})(?=:?$| reps)/g, (steps) => steps.replace(/\D/g, '-')],
  [/\(((?:buy|cash)[ -]?(?:in|out))\)/g, '$1'],
  [/(?<=\d )both sides/g, 'e/s'],
  [/(?<=(?:^|then )(?:[2-9]|\d\d)\d )(double|single)s(?=$|,)/g, '$1-unders'],
  [/(?<=clean|snatch|jerk|squat|lift|press),? (single|double|triple)s\b/g, repsOfLift],
  [/(?<=^\d[^(]*[a-z] )[2-9]\) /g, ', '],
  // The women's figure, as in "15(12) cal", "6|4kg" and "20kg (10kg)".
  [/(?<=\d)(?:\((\d+)\)(?= ?(?:kg|lb|cal))|\|(\d+)(?= ?(?:kg|lb)))/g, womensFigure],
  [
    /(?<=([\d.]+) ?(kg|lb)s?) ?\(([\d.]+) ?\2s?\)(?<=(?:ball|lunge|carry|swing|sled).*)/g,
    womensLoad,
  ],
  [
    /(?<=\b(?:[mfw]|(?:wo)?men):? ?)([\d.]+)(?= ?[/,|] ?(?:[mfw]|(?:wo)?men):? ?[\d.]+ ?(kg|lb))/g,
    '$1 $2',
  ],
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
  [
    /^(\d) (?:zone|block|part|station)s(?:, (?=\d+ ?min\w* each)| ?x ?)(\d+ ?min\w*)(?: each)?/g,
    (typed, [, count, time]) => `${count} x ${time} blocks`,
  ],
  [
    /(?<=\d (?:station|exercise)s\W+\d+ )laps|(?<=\d )laps(?= of the (?:following|circuit))/g,
    'rounds',
  ],
  [/(?<=repeat) (?:the |this )?(?:whole |entire )?(?:series|routine|main set)/g, ''],
  [/(?<=\d )sets of (?:these|the following) \d+ (?:exercise|movement)s/g, 'rounds'],
  [
    /^(\d+) sets(?:[ ,|]+| of | ?x ?)(\d[\d-]* reps each)(?=:?$| ?[,|])/g,
    '$1 sets of each, $2 exercise',
  ],
  [/heart.rate (?=zone)|(?<=(?:sec|min)\w* )x (?=rest)/g, ''],
  [/^total:? (\d) (?:sets|rounds)$/g, 'repeat $1 times'],
  [/(?<=\d )lots(?= of)|(?<=circuit\W+\d )passes/g, 'rounds'],
  [/(?<=(\d+)) \(\1\)|(?<=^jog) (?:out|home)(?= \d)/g, ''],
  [/(?<=\d rounds) (?=depending)/g, ', '],
  [/^minutes(?= rest| breather)/g, '1 minute'],
  [/^on the (\d+.?min\w*) (?:interval|mark)/g, 'every $1'],
  [/^\((\d+ ?(?:min|sec|k?m\b)[^()]*, \d+ ?(?:min|sec|k?m\b)[^()]*)\)$/g, '$1'],
  [/(?<=double.?unders? ?)\/ ?(?=\d+ single)/g, ' or '],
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
  [/^q(?=\d+ ?min)/g, 'every '],
  [/^(\d\d?) (?:reps|repeats)(?= of:?$)/g, '$1 x'],
  [/\b(?:each|every) (station|exercise) is separated by/g, 'between each $1'],
  [/\bw\/(?:u|up)\b/g, 'warm-up'],
  [/\b[cw]\/d\b/g, 'cool-down'],
];
