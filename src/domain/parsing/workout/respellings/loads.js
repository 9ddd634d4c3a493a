// Other ways to write a load, and the pairs of them for two hands or two divisions.
import { BELL } from '../details.js';

const womensFigure = (typed) => `/${typed.match(/\d+/)}`;
// Half of a carry's load may be one hand's.
const womensLoad = (typed, { 1: men, 2: unit, 3: women, input }) =>
  women / men < 1 && women / men >= (input.includes('carry') ? 0.6 : 0.5)
    ? `/${women}${unit}`
    : typed;

export const LOADS = [
  [/#(\d+)(?:\/#(\d+))+(?![\d.]|\/| ?(?:kg|lb|x))/g, (loads) => `${loads.replaceAll('#', '')} lb`],
  [/\b2 (?=\d[\d.]*[ -]?(?:kg|lb|pound)s? (?:[dk]b|dumbbell|kettlebell)s)/g, '2 x '],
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
  [/\b(?:a |1 )?pair of (?=\d)/g, '2 x '],
  [/(?<=\()i used/g, 'with'],
  [/\bhalf (?:of )?(?=(?:your )?(?:race|comp\w*) (?:weight|load))/g, '50% '],
  [/(?<=2 ?x ?[\d.]+ ?(?:kg|lb)?s?) ?\/ ?2 ?x ?/g, '/'],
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
    /(\d\d)['’]?s\/(\d\d)['’]?s(?! off| rest)(?<=(?:[dk]b|bell|carry|lunge).*)(?<=(?:\(|(?<![^])(?:\d.* |[dk]b .*))[^ (]*)/g,
    (typed, [, men, women]) =>
      men > women && men < women * 1.8
        ? `2x${men}/${women} ${men < 25 || men === '32' ? 'kg' : 'lb'}`
        : typed,
  ],
];
