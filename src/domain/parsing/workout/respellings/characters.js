// Marks, spaces and letters that have a plainer form, and the few readings that depend on capitals.
import { unicodePattern } from '../../../../utils/letters.js';
import { foldText } from '../../../library/names.js';
import { inDigits, WORDED_NUMBER } from '../../../library/numberWords.js';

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

export const CHARACTERS = [
  [/(?<=[a-z])\*\*(?=[a-z])/g, '. '],
  [unicodePattern(String.raw`\u200D[♀♂]|\p{Cf}|\p{M}|\*\*|__|(?<=\p{L})['’]`, 'g'), ''],
  [/[¹²³⁴†‡™®©]/g, ''],
  [/′/g, "'"],
  [/″/g, '"'],
  [/[×✕]|(?<=\d[a-z]{0,2} ?)\*(?= ?\d)/g, 'x'],
  [/(?<=mom|amrap|otm|[a-z]{2}s|squat)x(?= ?\d)/g, ' x'],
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
];
