// The tokeniser's rules for what coaches write. The longest match wins, then the first.
import range from 'lodash/range.js';
import { toKg } from '../../../utils/units.js';
import { LIMITS } from '../../records/limits.js';
import { AMOUNT_RULES } from '../amountRules.js';
import { FILLER, LINK_RULES, phrases, TAG_RULES } from '../wordRules.js';
import { DETAILS, N, NO_UNIT, RACE, SOME } from './details.js';

const KG_IN_A_POOD = 16;
const ENDS_LABEL = String.raw`(?= ?(?:[:.)(|,=·]|-(?!\d)|$))`;
const GENTLE =
  '(?:easy|light|slow|full|complete|active|passive|static|standing|walk(?:ing)?|jog(?:ging)?|float)';
const GO = '(?:go|mov|head|jump|transition)(?:e|ing)?';
const AT_ONCE = '(?:straight |directly |immediately |right )?(?:back )?';
const EACH =
  '(?:(?:in[ -]?)?between|b/[tw]|bw(?= [rs])|btwn?|(?:(?:before|at (?:the )?start) and )?after|before)(?: each| every| all| the)?';

const words = (type, list, fields) => phrases({ type, ...fields }, list);
const mark = (type, pattern) => [pattern, () => ({ type })];
const effort = (key, list) => words('effort', list, { effort: key });
const format = (fields, list) => words('format', list, { format: fields });
const scope = (key, nouns) => words('scope', `${EACH} (?:${nouns})s?`, { scope: key });
const signed = (amount) => Number(amount.replace(' ', ''));
const raceLoadPlus = (amount, unit) => ({
  type: 'raceLoad',
  ...(unit === '%' ? { morePercent: signed(amount) } : { moreKg: toKg(signed(amount), unit) }),
  kept: true,
});
const turns = (counts) => ({ type: 'turn', count: counts[0], counts });
export const everyOtherTurn = (first) => turns(range(first, LIMITS.rounds + 1, 2));
const rpe = (low, high) => ({
  type: 'rpe',
  rpe: Number(low),
  upTo: high && { type: 'rpe', rpe: Number(high) },
});

const MARKS = [
  mark('hyphen', '(?<! )-(?! |>)'),
  mark('stroke', '(?<! )/(?! )'),
  mark('dash', '-+'),
  mark('slash', '/+'),
  mark('comma', '[,;|]'),
  mark('colon', '[:=]'),
  mark('dot', '·'),
  mark('open', '[([{]'),
  mark('close', String.raw`[)\]}]`),
  mark('plus', '[+&→]|[-=]*>'),
  mark('more', String.raw`…|\.{2,}|etc\b\.*|and so on`),
  mark('stop', '[.!?]+'),
  ...words('plus', 'and, plus, superset(?:ted)? with'),
  ...words(
    'then',
    '(?:and )?then, finally, (?:and )?(?:finish|end|^close)(?:ed|ing)?(?: off| out)? with',
  ),
  ...words(
    'into',
    `(?:(?:and )?${GO} )?${AT_ONCE}(?:into|followed (?:immediately )?by|follow (?:it|this|that) (?:up )?with),
    (?:and )?${GO} ${AT_ONCE}(?:on ?to|to|out for)(?= (?:an? |the )?\\d)`,
  ),
  ...words(
    'end',
    `after that, afterwards, lastly, (?:finish|after|^last)(?=:), ^(?:to finish|at the end)(?=[:,]),
    ^(?:once|when) (?:youre |youve |(?:all |the )+(?:\\d+ )?rounds are )?(?:finished|done|completed?)(?=[:,]),
    ^after (?:completing |finishing )?(?:(?:the|your) (?:last|final) round|(?:all|the|all the)(?: \\d+)? rounds)`,
  ),
  ...words('holds', 'incl(?:\\.|ud(?:e|es|ing))?(?= \\d), middle(?= \\d)'),
  ...words('or', 'or'),
  ...words('to', 'to'),
];

const FIGURES = [
  [`(${N})[ -]?k?cal(?:orie)?s?(?![a-z])`, (count) => ({ type: 'calories', count: Number(count) })],
  [`(${N})[ -]?(?:poods?|pd\\b)`, (count) => ({ type: 'load', loadKg: count * KG_IN_A_POOD })],
  [`(${N}) ?%`, (count) => ({ type: 'percent', count: Number(count) })],
  [String.raw`(\d+) ?bpm`, (count) => ({ type: 'heartRate', count: Number(count) })],
  [`rpe(?: of| ?[:=-])? ?(${N})(?: ?(?:-|to|/(?!10)) ?(10|\\d)${NO_UNIT})?(?: ?/ ?10)?`, rpe],
  [`(?<![x\\d] ?)(${N})(?:-(${N}))?(?:/10)? ?rpe(?!:? ?\\d)`, rpe],
  [`(${N})(?:-(${N}))?(?:/| out of )10 (?:effort|intensity)`, rpe],
  [
    String.raw`(?<=(?:@|at|effort:|intensity:|hard,?) ?|\((?=[^)]+0\)))(\d)(?:-(\d))?/10(?! ?[\dklf])`,
    rpe,
  ],
  [
    String.raw`(\d+) (?:circuits|cycles|series|blocks|super[ -]?sets|giant sets|times through)`,
    (count) => ({ type: 'rounds', count: Number(count) }),
  ],
  [
    String.raw`(\d+) (?:intervals|repeats|efforts)`,
    (count) => ({ type: 'sets', count: Number(count) }),
  ],
  [
    String.raw`(?<!(?:%|of|your) ?)([2-9]|\d\d)[ -]?(?:rm|rep[ -]max)(?![a-z])`,
    (count) => ({ type: 'reps', count: Number(count), kept: true }),
  ],
  ...words('unclear', `${N} more (?:min|sec|rep|met|km|cal)[a-z]*`),
  ...words('laps', `${SOME} (?:x )?(?:laps?|lengths?|trips?)`),
  ...words(
    'field',
    '(?<=· )as you like, ^(?:pace|intensity|effort):(?= [^\\d]| \\d+ ?k), ^(?:distance|duration|time|length|weight|load):(?= (?:about |approx\\w* |around |~ ?)?\\d), ^distance(?= \\d), ^(?:load|weight)s?:(?= race| comp), (?<=sets |reps )(?:distance|time):?(?= \\d)',
  ),
  ...words('inCalories', '(?:for (?:total )?)?(?:max )?cal(?:orie)?s?'),
  ...words(
    'max',
    `(?:for )?max(?:imum|imal)?(?:[ -](?:unbroken )?(?:reps?|set|distance|met(?:er|re)s?|effort|time|duration|hold))?(?: of)?,
    for (?:total )?(?:reps|distance|met(?:er|re)s), (?:to |until |till )?failure, as (?:many|far|long) as (?:possible|you can)`,
  ),
  ...words('raceLoad', `(?:of )?${RACE}[ -](?:weight|wt|load|standard)s?, rw`),
  [`${RACE}[ -](?:weight|load) ?(\\+ ?\\d+|-\\d+|- \\d+(?= ?%)) ?(%|kg|lb)s?`, raceLoadPlus],
  [
    '(?:hyrox )?(open|pro)(?: (?:race )?(?:weight|wt|load)s?\\b|(?<=@ ?[a-z]+)$)',
    (level) => ({ type: 'raceLoad', level, kept: true }),
  ],
  [
    `(\\d+) ?(%|kg) (?:(more than|heavier than|above|over)|less than|lighter than|below|under) ${RACE}[ -](?:weight|load)`,
    (amount, unit, more) => raceLoadPlus(more ? amount : `-${amount}`, unit),
  ],
  ...words('same', '(?:for )?(?:the |an )?same distance'),
  ...words('oneRepMax', '(?:of )?(?:your )?1[ -]?(?:rm|rep[ -]max), (?<=% )of (?:your )?max(?! h)'),
  ...words('assist', 'assist(?:ance)?'),
];

const EFFORTS = [
  [
    String.raw`(?:in )?(?:hr )?z(?:ones?)? ?([1-5])(?!\d)( ?(?:[-/]|to) ?(?:z|zone )?[1-5]${NO_UNIT})?(?: pace| effort)?`,
    (zone, higher) => ({ type: 'effort', effort: `zone${zone}`, kept: Boolean(higher) }),
  ],
  ...effort(
    'race',
    `${RACE}(?: run(?:ning)?| 1 ?km?)?[ -]pace, (?:your )?(?:goal|target) pace(?!:? \\d), rp`,
  ),
  ...effort('compromised', `${RACE}[ -](?:effort|intensity)`),
  ...effort(
    'threshold',
    '(?:(?:lactate )?threshold|lt2?)(?: pace| effort)?, t[ -]pace, tempo(?: pace| effort)?',
  ),
  ...effort('tenK', '(?:your )?10 ?km?(?: race)? (?:pace|effort), (?<=[m0] @ ?)10k'),
  ...effort('fiveK', '(?:your )?5 ?km?(?: race)? (?:pace|effort), (?<=[m0] @ ?)5k'),
  ...effort('interval', 'interval pace, vo2 ?max (?:pace|effort)'),
  ...effort('steady', 'steady(?:[ -]state)?(?: pace| effort)?'),
  ...effort('easy', '(?:easy|conversation(?:al)?|recovery) (?:pace|effort), conversational'),
  ...words('easy', 'easy, gentle'),
  ...words('easy', 'recovery(?= (?:jog|row|ski|bike|walk|spin))', { recovers: true }),
];

const FORMATS = [
  ...words(
    'amrap',
    'amraps?, as many (?:rounds|reps|times|laps)(?: (?:and|&|\\+) reps|/reps)? as (?:possible|you can)(?: \\(amrap\\))?, max rounds, as many rounds(?= of:|:)',
  ),
  [
    `e(${N})(?:m(?:o[mt]m?)?|om|(s))(?![a-z])`,
    (length, seconds) => ({
      type: 'emom',
      intervalSec: Math.round(seconds ? length : length * 60),
    }),
  ],
  ...words(
    'emom',
    'emoms?, ^(?:alternating )?on the min(?:ute)?, e?otm, alternat(?:e|ing) minutes, (?<!(?:add|increas|decreas|reduc).*)(?:every|each) min(?:ute)?(?:,? on the min(?:ute)?)?(?: \\(emom\\))?',
    {
      intervalSec: 60,
    },
  ),
  ...words(
    'every',
    '(?:start(?:ing)? |go(?:ing)? )?(?:(?:(?:a )?new|1) (?:set|round) (?:starts |begins )?|(?<=,\\s)1 )?every',
  ),
  ...words('scope', '(?<=(?:add|increas|decreas|reduc).*)(?:each|every|per) min(?:ute)?$', {
    scope: 'rounds',
  }),
  ...words('cap', '(?:time[ -]?)?cap(?:ped)?, time limit, tc, cut[ -]?off'),
  ...words('clock', '(?:running )?clock, timer, window, set (?:an?|the|your) (?:timer|clock)'),
  ...words(
    'repeat',
    '(?:repeat(?:ed)?|go through|(?:do|complete|perform)(?= (?:this|that|it|the following circuit) \\d+ ?(?:times|x))|(?:keep going|continue)(?= for \\d))(?: (?:this|that|it|all|the|above|following|below|whole|entire|thing|circuit|sequence|block|cycle|(?:step|exercise)s(?: 1-\\d)?|work and (?:rest|recovery)|pair|pattern|process|list|these|them|from the top|for|a total of)(?![a-z]))*',
  ),
  ...words('vague', '(?<=(?:each|every|per) )move(?!s| as)'),
  ...words('prose', 'the 2(?=[.:,](?!\\d)|$| (?:movement|exercise)s)'),
  ...words('result', '(?<!(?<!my|final|total)(?<=[a-z]) )(?:result|score)(?=:? \\d)'),
  ...words('working', '(?:of )?work'),
  ...format(
    { kind: 'forTime' },
    '(?:all |each )?for (?:total )?times?, as (?:fast|quickly) as (?:possible|you can(?=:)), afap, (?<=(?:rds|rounds) )ft',
  ),
  [
    String.raw`(\d+) rounds? planned`,
    (count) => ({ type: 'format', format: { plannedRounds: Number(count) } }),
  ],
  ...format(
    { kind: 'amrap' },
    '(?:repeat|keep going|continue) until (?:the )?(?:time|clock)[a-z ]*',
  ),
  ...words('format', '(?:repeat|keep going|continue) until the \\d+ min\\w* (?:is|are) up', {
    format: { kind: 'amrap' },
    kept: true,
  }),
  ...format({ inTurn: false }, 'all in each interval'),
  ...format({ sets: 8, workSec: 20, offSec: 10 }, 'tabata'),
];

const RESTS = [
  ...words(
    'resting',
    `(?:${GENTLE}(?: or |[ /]))*(?:rest(?:s|ed|ing)?|recover(?:y(?! (?:jog|row|ski|bike|walk|spin))|ies)?|rec|break|off|(?<=(?:min|sec)\\w* )pause(?= ?$|\\.| between| after)|^pause(?=:| \\d)|(?<=\\d ?[a-z]* )(?:transition|changeover|to (?:recover|rest|rotate|transition|switch|change|move)))(?: periods?| timer?(?=:)| intervals?|/walk|/transition)?,
    (?<![a-z] ?)r(?= ?[:=]? ?\\d), (?<= )r(?=(?:[:=] ?)?\\d)`,
  ),
  ...scope('rounds', 'round|rd|circuit|cycle|lap'),
  ...words('scope', '(?<=rest.*)(?:/ ?(?:set|round)|(?:each|per|every) set$)', { scope: 'sets' }),
  ...scope(
    'sets',
    'set|superset|rep|repeat|interval|effort|run|row|push|pull|carry|sprint|length|mile|km|(?<=each )\\d+ ?k?m?(?=\\.|$)|(?<=each )\\d+ ?k?m (?:effort|rep|interval)',
  ),
  ...words('scope', '(?<=rest.*)after (?:the \\d+[a-z]{2} round|round \\d+)', { scope: 'turn' }),
  ...scope('exercises', '(?:\\d+-rep )?(?:exercise|station|movement|move|machine)'),
  ...words(
    'scope',
    `(?:${EACH}|(?<=^alternate .*)with each) of (?:these|the following), each (?:station|exercise|movement) is (?:preced|follow)ed by,
    each (?:1 |goes |is )?(?:straight |immediately )?(?:into|followed (?:immediately )?by)`,
    { scope: 'exercises' },
  ),
  ...scope('blocks', 'block|part|section|amrap|emom|piece|workout|zone'),
  ...words(
    'scope',
    '(?:per|each|every) round, (?:at the (?:end|start|beginning) of|to start) (?:each|every) round, before (?:starting )?(?:the |your )?next (?:round|set)',
    {
      scope: 'rounds',
    },
  ),
  ...words('scope', '(?:in[ -]?)?between(?: each)?, after each(?: 1)?, b/t', { scope: 'sets' }),
  ...words(
    'scope',
    '(?<=rest )after(?= ·|$), (?<=rest.*)after (?:all|the) \\d+ rounds, before (?:the )?next(?: block| part)?',
    {
      scope: 'after',
    },
  ),
];

const LABELS = [
  [
    '^min(?:ute)?s? (\\d\\d?)(?:-| ?[&+] ?| and )(\\d\\d?)(?=:| - )',
    (from, to) => ({ type: 'slot', sec: (to - from + 1) * 60 }),
  ],
  ...words(
    'slot',
    `(?:min(?:ute)?|interval) ?\\d\\d?(?:${ENDS_LABEL}|(?= \\d)), ^min(?:ute)? \\d(?= [a-z]), ^m\\d(?=:), (?:\\d(?:st|nd|rd|th)|^(?:first|second|third|fourth|fifth|sixth)) min(?:ute)?,
    (?:odd|even)s?(?: min(?:ute)?s?|(?= ?[:-]| \\d))`,
  ).map(([pattern, toToken]) => [`(?<!\\d ?)${pattern}`, toToken]),
  [
    `(?:round|rd|set|^r(?=\\d(?:: | \\().*[a-z]))\\s?(\\d{1,3})${ENDS_LABEL}`,
    (count) => ({ type: 'turn', count: Number(count) }),
  ],
  [
    `(?:rounds?|rds?) (\\d\\d?(?:(?:, | ?[-,&+/] ?| and | to )\\d\\d?)+)(?=:|\\)| - )`,
    (list) => {
      const counts = list.match(/\d+/g).map(Number);
      return turns(/-|to/.test(list) ? range(counts[0], counts.at(-1) + 1) : counts);
    },
  ],
  [
    '(?:[io]n )?(odd|even)(?:[ -]numbered)? (?:round|set)s?',
    (which) => everyOtherTurn(which === 'odd' ? 1 : 2),
  ],
  [
    String.raw`(?<=^\W*)(?:[io]n the )?(?:last|final|(\d+)[a-z]{2}) round(?: only)?(?=[,:]| - | do)`,
    (count) => ({ type: 'turn', count: Number(count), isLast: !count }),
  ],
  ...words(
    'place',
    `(?:station|exercise|movement|^sta\\.?) ?#?\\d\\d?${NO_UNIT}, ^step \\d(?=:), (?<=^run )\\d(?=:)(?!:\\d), ^\\d(?:st|nd|rd|th)(?=:)`,
  ),
  ...words(
    'section',
    `(?:weeks?|wk|w|day|d|session|workout|wod|block|part|phase|circuit|section|^superset|^pod|^group|episode|ep\\.?) ?#?(?:\\d\\d?(?:(?: of |[-./])\\d+)?${NO_UNIT}),
    (?:block|part|circuit|workout|strength|superset|section|pod|^zone) [a-h], ^[a-h]$, ^(?:block|part|circuit) \\d(?= ?x ?\\d$), main (?:sets?|work), ^the work(?= ?[(:]|$), ^ms(?=:), (?:amrap|emom) (?:#\\d|[a-d]${ENDS_LABEL})`,
  ),
  ...words('bookend', '(?:buy|cash)[ -]?(?:in|out), to finish(?=\\W*$)'),
  ...words(
    'bookend',
    'buy[ -]?in ?(?:[&+/]|and) ?(?:(?:buy|cash)[ -]?)?out, start and (?:finish|end) with, (?<=min\\w* (?:easy )?jog )either side$, ^before and after(?= \\d+ ?min)',
    {
      isBoth: true,
    },
  ),
  ...words(
    'detail',
    '(?<=accumulate .*)(?:throughout|across|over)(?: the| all)?(?: \\d+)?(?: rounds| workout)?',
    {
      once: true,
    },
  ),
];

const REMARKS = [
  ...words('unclear', '^(?:in place|instead) of rest(?:ing)?'),
  ...words(
    'manner',
    '(?:in|for|with) (?:the |any )?(?:time (?:left|remaining)|remaining time|remainder(?: of (?:the )?(?:time|minute))?), ^remaining time:?',
    { fillsTime: true },
  ),
  [String.raw`(?<![a-z] )(?:notes?|nb|^title): ?\S.*`, () => ({ type: 'note' })],
  ...words(
    'manner',
    `(?:hard|fast|heavy|strong|quick|tough|challenging|smooth|comfortable) (?:but|yet) [a-z]+, best effort, as (?:fast|quickly|hard|heavy|slow|slowly) as you can(?!:)(?: manage)?, team(?= (?:run|row|ski|carry|air|bike|sled)), (?:arm|leg)s?[ -]only, alternating each (?:leg|arm|side), all[ -]out, max(?:imum|imal)? (?:height|weight|load|speed|power(?! clean| snatch)|intent|intensity|explosive), (?:left|right)[ -](?:arm|leg|side|hand),
    (?:work|build)(?:ing)? (?:up )?to, ^(?:up to|just|now|next)(?= \\d), (?<=^|,\\s)at least(?= \\d), (?<=rest )(?:up to|at most|no more than), (?<=(?:heavy|challenging|top) )set of, for the day, for load, if (?:possible|available|needed|able), as heavy as possible, for quality, not for time, time trial, single[ -](?:arm|leg), side by side,
    you go,? i go, up to(?= \\d+ ?(?:x|rounds|sets)), (?:rotat|cycl)(?:e|ing) through, (?:bar|line|box)[ -](?:facing|over)(?= burpee), over[ -](?:the[ -])?(?:rower|bar|erg|line), chest[ -]to[ -](?:floor|ground), touch[ -](?:and|n)[ -]go,
    (?:front|back)[ -]rack(?:ed)?, pick load, in pairs, with a partner, on the minute, body ?weight, (?:walk/jog|walk|jog)[ -](?:back|down)(?: down)?(?: recovery)?`,
  ),
  ...words(
    'advice',
    '(?:in|into) sets of, (?:break|broken|split)(?: up| down)? (?:into|as), e\\.?g\\.?, i\\.?e\\.?, your score, time to beat, repeat (?:if|as desired), ^my time, time cap (?:each|per) (?:set|round), ^(?:type|category)(?=: (?!amrap|emom|for time|\\d)), ^[\\d.]+ ?(?:km?|mi(?:les)?) (?:in )?total$, (?:what )?you(?:ll| will)? need, time (?:needed|required), ^rx\\+, ^l[1-3](?=:), make it (?:easier|harder), good (?:times?|scores?), (?:total|estimated|est\\.?|expected) (?:time|duration|distance|volume)(?= ?[:=-]), ^(?:gold|silver|bronze|foundations?)(?=:), (?<=(?<![^])\\|? ?|\\. )totals?(?= ?[:=|~≈]| (?:approx |about )?[\\d.-]+ ?(?:km|min)|(?: [a-z]+){1,2} ?[:=]), (?:coach(?:e?s|ing)?|athlete) notes?',
  ),
  ...phrases(
    FILLER,
    `an?, the, do, did, allow(?= \\d), (?<=\\d.* )(?:aim(?:ing)? for|target)(?= \\d:\\d\\d ?/), ^add(?= \\d+ ?x ?\\d), exactly, you(?: will|ll)?(?= (?:run|row|ski|do|complete|perform) (?:an? |for )?\\d), complete, perform, accumulate, (?:start|begin)(?:ing)? with, (?:of )?(?:the )?following(?: circuit| exercises)?,
    as an?(?= warm| cool), (?:take|spend)(?= \\d+ ?min\\w* to (?:build|work|find|est)), spend(?= \\d.* (?:on|at) each), about, around(?! the), approx(?:imately)?, roughly, (?:your )?(?:target|goal|current)(?= pace| \\d+ ?km? (?:race )?pace), (?:stop(?:ping)?|(?:get|hop|jump|step) off)(?:,| and| to)?(?= (?:every|do|perform|complete) ), (?:to|and) (?:do|perform|complete)(?= \\d)(?<=every .*), work through, hold an?, set(?= an? \\d), this (?:circuit|sequence|block|workout)(?= \\d), go for, to finish, (?:for )?a total of, another, intervals, repeats, efforts`,
  ),
];

export const WORKOUT_RULES = [
  ...LINK_RULES,
  ...MARKS,
  ...FIGURES,
  ...EFFORTS,
  ...FORMATS,
  ...RESTS,
  ...LABELS,
  ...DETAILS,
  ...REMARKS,
  ...AMOUNT_RULES,
  ...TAG_RULES,
];
