// The tokeniser's rules for the words and marks that stand between exercises and amounts.

const INITIAL = /^[a-z](?![?*])/;

/** One rule for each phrase, all giving the same token. Phrases are patterns, split by ", ". */
export const phrases = (token, list) =>
  list
    .split(/,\s+/)
    .map((phrase) => [`(?:${phrase})(?![a-z])`, () => token, INITIAL.exec(phrase)?.[0]]);

const joiner = (kind) => ({ type: 'joiner', kind });
const link = (kind) => ({ type: 'link', kind });
const tag = (kind) => ({ type: 'tag', kind });
const kit = (equipment) => ({ ...tag('kit'), equipment });
const unknown = (advice) => ({ type: 'unknown', advice });
const GENTLE = '(?:jog|row|ski|bike|walk)';
export const FILLER = { type: 'filler' };

export const WORD_RULES = [
  // The added load of "pull-ups 3x5 +10kg".
  [String.raw`\+(?=[\d.,]+ ?(?:kg|lb)s?(?:$|[,;]))(?<!sled.*)`, () => link('with')],

  // Joiners end one exercise's work. A pause does so only when another exercise follows it.
  ['[+&]|(?<![a-z])/|/(?![a-z])', () => joiner('plus')],
  ['->|→', () => joiner('then')],
  ['[.!]+', () => joiner('stop')],
  ...phrases(joiner('plus'), 'and, plus, (?:straight )?into'),
  ...phrases(joiner('then'), '(?:and )?then, followed by, after that, (?:and )?finished with'),
  // A dash that touches only the number after it is a minus sign.
  [String.raw`[,;|()[\]]|[-–—]+(?!\d)|(?<! )[-–—]`, () => ({ type: 'pause', kind: 'pause' })],
  ['·', () => ({ type: 'pause', kind: 'dot' })],

  // Links say what the next amount is.
  ['@', () => link('at')],
  ['w/', () => link('with')],
  ...phrases(link('times'), 'x, (?<=\\d )(?:by|times)(?= \\d)'),
  ...phrases(link('at'), 'at, holding'),
  ...phrases(link('in'), 'in, (?:in a |with a |my )?time(?: of| was)?'),
  ...phrases(link('for'), 'for'),
  ...phrases(link('with'), 'with, w, using'),
  ...phrases(link('on'), 'on'),
  ...phrases(link('of'), 'of'),

  // Tags qualify the amount beside them.
  ...phrases(
    tag('rest'),
    `(?:rests?|rested|resting|recovery(?! ${GENTLE})|recoveries|rec)(?: (?:in )?between(?: (?:sets|reps|each))?)?,
    (?:in )?between(?: sets| reps)?, r(?= ?\\d)`,
  ),
  ...phrases({ ...tag('rest'), ofRound: true }, '(?:rest )?(?:between rounds|after each round)'),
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
  ...phrases(tag('perSide'), '(?:each |per |a |/ ?)(?:side|leg|arm), e/[sl]'),
  ...phrases(tag('kit'), '(?:incl?\\.?|including|with) (?:the )?sled, sled included'),
  ...phrases(kit('wallBall'), '(?:med )?ball'),
  ...phrases(kit('sandbag'), '(?:sand)?bag'),
  ...phrases(kit('weights'), '(?:kettle|dumb)?bell, [kd]b'),

  ...phrases(
    { type: 'easy' },
    'easy(?: pace)?, at (?:an )?easy pace, gentle, (?:in )?z(?:one)? ?2(?!\\d)',
  ),
  ...phrases({ type: 'easy' }, `recovery(?= ${GENTLE})`),
  [':|=', () => FILLER],
  ...phrases({ ...FILLER, kind: 'plural' }, 'intervals, repeats'),
  ...phrases(FILLER, 'an?, the, unbroken, for time, steady'),

  // Common ways to prescribe work that an item has no field for.
  ...phrases(unknown('Give the load in kg or lb'), '[\\d.]+ ?%, (?:race|comp) (?:weight|load)'),
  ...phrases(unknown('Write it like 2 rounds'), 'twice'),
  ...phrases(unknown('Add one choice, and put the other in its note'), '^or'),
  ...phrases(unknown('Give the pace as a time, like 5:10/km'), 'race pace'),
  ...phrases(
    unknown('Add the exercise without it, then put it in the note'),
    'rpe, rir, emom, amrap, tabata, cal(?:orie)?s?',
  ),
];
