// The tokeniser's rules for the words and marks that stand between exercises and amounts.

const INITIAL = /^(?:[a-z]|\\d)(?![?*])/;
const initialsOf = (phrase) => INITIAL.exec(phrase)?.[0].replace('\\d', '0123456789');

/** One rule for each phrase, all giving the same token. Phrases are patterns, split by ", ". */
export const phrases = (token, list) =>
  list.split(/,\s+/).map((phrase) => [`(?:${phrase})(?![a-z])`, () => token, initialsOf(phrase)]);

const joiner = (kind) => ({ type: 'joiner', kind });
const link = (kind) => ({ type: 'link', kind });
const tag = (kind) => ({ type: 'tag', kind });
const kit = (equipment) => ({ ...tag('kit'), equipment });
const UNKNOWN = { type: 'unknown' };
const GENTLE = '(?:jog|row|ski|bike|walk)';
export const FILLER = { type: 'filler' };

/** Links say what the next amount is. */
export const LINK_RULES = [
  // The added load of "pull-ups 3x5 +10kg".
  [String.raw`\+(?=[\d.,]+ ?(?:kg|lb)s?(?:$|[,;]))(?<!sled.*)`, () => link('with')],
  ['@', () => link('at')],
  ['w/', () => link('with')],
  ...phrases(link('times'), 'x, (?<=\\d )(?:by|times)(?= \\d)'),
  ...phrases(link('at'), 'at, holding'),
  ...phrases(link('in'), 'in, (?:in a |with a |my )?time(?: of| was)?'),
  ...phrases(link('for'), 'for'),
  ...phrases(link('with'), 'with, w, using'),
  ...phrases(link('on'), 'on'),
  ...phrases(link('of'), 'of'),
];

/** Tags qualify the amount beside them. */
export const TAG_RULES = [
  ...phrases(tag('pace'), '(?:(?:average|avg|av) )?pace'),
  ...phrases(
    tag('average'),
    'average[ds]?, averaging, avg, on average, (?:(?:average|avg) )?split',
  ),
  ...phrases(tag('each'), 'each(?: one| time)?, ea, apiece, (?:each|per) (?:set|interval)'),
  ...phrases(tag('all'), 'all'),
  ...phrases(tag('perRep'), '(?:each|per) rep'),
  ...phrases(tag('total'), '(?:in )?total, altogether, overall'),
  ...phrases(tag('perHand'), '(?:(?:in )?each |per |a |/ ?)hand'),
  ...phrases({ ...tag('perHand'), equipment: 'weights' }, '(?:kettle|dumb)?bells, [kd]bs'),
  ...phrases(tag('perSide'), '(?:each |ea |pe?r |a |/ ?)(?:side|leg|arm), e/[sl]'),
  ...phrases(tag('kit'), '(?:incl?\\.?|including|with) (?:the )?sled, sled included'),
  ...phrases(kit('wallBall'), '(?:med )?ball'),
  ...phrases(kit('sandbag'), '(?:sand)?bag'),
  ...phrases(kit('weights'), '(?:kettle|dumb)?bell, [kd]b'),
];

/** All that a chat message may have between its exercises and amounts. */
export const WORD_RULES = [
  ...LINK_RULES,

  // Joiners end one exercise's work. A pause does so only when another exercise follows it.
  ['[+&]|(?<![a-z])/|/(?![a-z])', () => joiner('plus')],
  ['->|→', () => joiner('then')],
  ['[.!]+', () => joiner('stop')],
  ...phrases(joiner('plus'), 'and, plus, (?:straight )?into'),
  ...phrases(joiner('then'), '(?:and )?then, followed by, after that, (?:and )?finished with'),
  // A dash that touches only the number after it is a minus sign.
  [String.raw`[,;|()[\]]|[-–—]+(?!\d)|(?<! )[-–—]`, () => ({ type: 'pause', kind: 'pause' })],
  ['·', () => ({ type: 'pause', kind: 'dot' })],

  ...phrases(
    tag('rest'),
    `(?:rests?|rested|resting|recovery(?! ${GENTLE})|recoveries|rec)(?: (?:in )?between(?: (?:sets|reps|each))?)?,
    (?:in )?between(?: sets| reps)?, r(?= ?\\d)`,
  ),
  ...phrases({ ...tag('rest'), ofRound: true }, '(?:rest )?(?:between rounds|after each round)'),
  ...TAG_RULES,

  ...phrases(
    { type: 'easy' },
    'easy(?: pace)?, at (?:an )?easy pace, gentle, (?:in )?z(?:one)? ?2(?!\\d)',
  ),
  ...phrases({ type: 'easy' }, `recovery(?= ${GENTLE})`),
  [':|=', () => FILLER],
  ...phrases({ ...FILLER, kind: 'plural' }, 'intervals, repeats'),
  ...phrases(FILLER, 'an?, the, unbroken, for time, steady'),

  // A range or a target is prescribed, not done. Left to the other rules, each would be half read.
  [String.raw`\d[\d:.]*[-–]\d[\d:.]*`, () => UNKNOWN],
  ...phrases(UNKNOWN, 'race (?:weight|load|pace)'),
];
