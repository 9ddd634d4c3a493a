// The tokeniser's rules for the words and marks that stand between exercises and amounts.

/** One rule for each phrase, all giving the same token. Phrases are patterns, split by commas. */
export const phrases = (token, list) =>
  list.split(',').map((phrase) => [`(?:${phrase.trim()})(?![a-z])`, () => token]);

const joiner = (kind) => ({ type: 'joiner', kind });
const link = (kind) => ({ type: 'link', kind });
const tag = (kind) => ({ type: 'tag', kind });
export const FILLER = { type: 'filler' };

export const WORD_RULES = [
  // Joiners end one exercise's work. A pause does so only when another exercise follows it.
  ['[+&/]', () => joiner('plus')],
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
  ...phrases(link('times'), 'x, by, times'),
  ...phrases(link('at'), 'at, holding'),
  ...phrases(link('in'), 'in, (?:in a |with a |my )?time(?: of| was)?'),
  ...phrases(link('for'), 'for'),
  ...phrases(link('with'), 'with, w, using'),
  ...phrases(link('on'), 'on'),
  ...phrases(link('of'), 'of'),

  // Tags qualify the amount beside them.
  ...phrases(
    tag('rest'),
    `(?:rests?|rested|resting|recovery|recoveries|rec)(?: (?:in )?between(?: (?:sets|reps|each))?)?,
    (?:in )?between(?: sets| reps)?, r(?= ?\\d)`,
  ),
  ...phrases(tag('rest'), '(?:rest )?(?:between rounds|after each round)'),
  ...phrases(tag('pace'), '(?:(?:average|avg|av) )?(?:pace|split)'),
  ...phrases(tag('average'), 'average[ds]?, averaging, avg, on average'),
  ...phrases(tag('each'), 'each(?: one| time)?, ea, apiece, all, (?:each|per) (?:set|interval)'),
  ...phrases(tag('perRep'), '(?:each|per) rep'),
  ...phrases(tag('total'), '(?:in )?total, altogether, overall'),
  ...phrases(tag('perHand'), '(?:(?:in )?each |per |a |/ ?)hand'),
  ...phrases(tag('perSide'), '(?:each |per |a |/ ?)(?:side|leg|arm)'),
  ...phrases(tag('kit'), '(?:incl?\\.?|including|with) (?:the )?sled, sled included'),
  ...phrases(tag('kit'), '(?:med )?ball, (?:sand)?bag, (?:kettle|dumb)?bells?, [kd]bs?'),

  ...phrases(
    { type: 'easy' },
    'easy(?: pace)?, at (?:an )?easy pace, gentle, (?:in )?z(?:one)? ?2(?!\\d)',
  ),
  ...phrases({ type: 'easy' }, 'recovery(?= (?:jog|row|ski|bike|walk))'),
  [':|=', () => FILLER],
  ...phrases(FILLER, 'an?, the, intervals, repeats, unbroken, for time, steady'),
];
