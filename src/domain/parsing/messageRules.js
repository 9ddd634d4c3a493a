// The words that a log message may hold besides its work. Any other word sends it to the model,
// so nothing here may turn a result into a plan, a question, a correction or someone else's.
import { DAY_RULES } from './dayRules.js';
import { FILLER, phrases } from './wordRules.js';

const VERBS = {
  run: 'ran, jogged',
  row: 'rowed',
  skiErg: 'skied, skiied, ski erged',
  sledPush: 'pushed (?:the |a )?(?:sled|prowler), sled pushed',
  sledPull: 'pulled (?:the |a )?sled, sled pulled',
  backSquat: '(?:back )?squatted',
  frontSquat: 'front squatted',
  deadlift: 'deadlifted',
  benchPress: 'benched, bench pressed',
  plank: 'planked',
  bike: 'biked, cycled, rode',
  walk: 'walked, hiked',
  stretching: 'stretched',
  foamRoll: 'foam rolled',
};

const cue = (kind) => ({ type: 'cue', kind });
// "Record 1k row 2:39" may be quoting one.
const LOG = String.raw`(?:log|lgo|record(?= (?:an?|my|this|that)\b)|(?<=(?:you|please|to) )record)`;
const IT = '(?: (?:it|this|that|these|them))?';
const FRIEND = '(?:coach|mate|bro|dude|man)';
const VERY =
  '(?:really|pretty|very|super|absolutely|totally|quite|heaps|bloody|proper|kinda|(?:a )?bit)';
const SO = `(?:(?:so|${VERY}) )?`;
const QUALITY = `(?:${[
  'nice|strong|smooth|amazing|awesome|comfortable|comfy|lovely|fun|relaxed|chill|cheeky|sneaky|little|short',
  'hard|tough|rough|brutal|grim|awful|horrible|sluggish|sweaty',
  'windy|hot|humid|cold|chilly|freezing|wet|rainy|muddy|sunny|hilly',
].join('|')})`;

const CUES = {
  request:
    '(?:can|could|would|will) (?:you|u)(?= (?:please |pls )?(?:log|record|add|put|save|enter)\\b)',
  log: `(?:(?:i )?(?:forgot|want|need) to |id like to )?${LOG}${IT}, logging, (?:to|in|for) (?:my|the) log`,
  done: `did, done, finished, completed, managed(?: to(?: do)?)?, got (?:in|through|off), trained(?: legs)?, (?:worked|built) up to, hit, held,
    smashed(?: out)?, crushed, nailed, clocked, tested, covered, ticked off, wrapped up, ended up doing,
    (?:knocked|banged|cranked|bashed|ground|busted|punched|pumped|whacked) (?:out|over|off), (?:squeezed|snuck) in, (?:got )?back from,
    went(?: out)?(?: for| on)?, went to the (?:gym|track), went (?:really )?(?:well|great|ok|okay),
    (?:heres )?what i did, in the (?:books|bag|bank), (?<=took .+)to(?: do| finish| complete)?`,
  // These also book work ahead: "enter a 10k run on Sunday".
  asks: `please, pls, plz, for me, (?:add|save|enter)${IT}, (?:put|stick|pop|chuck)${IT}(?: in(?! (?:my|the) log))?,
    put me down for, (?:put|note|jot|mark|write)${IT} down`,
  got: 'got, had',
  self: 'i',
  ever: 'ive, i have',
  just: 'just',
  was: '(?:it |that |which )?(?:was|were)',
  standing: 'my, pb, pr, personal best',
  verdict: 'slow, fast, quick, heavy, light, long, good, great, solid, decent, fine',
  hour: String.raw`(?:at )?\d\d?(?:[:.]\d\d)? ?[ap]m, in the (?:morning|afternoon|evening),
    (?:before|after) (?:work|breakfast|lunch|dinner|bed), at lunch(?:time)?`,
};

const COURTESY = `(?:hi|hey|hello|yo|gday|morning|evening|thanks|cheers) ${FRIEND}, ^${FRIEND}(?=[,:!]| i ),
  hi, hiya, hey, hello, yo, gday, ^(?:(?:ok|okay|(?:al)?right)(?: so)?|so|well)(?: yeah)?, thanks, thank you, thx, ty, cheers, fyi, btw`;
const PLACE = '(?:gym|track|park|box|home|garage|road|river|canal|lake|beach|rain|heat|wind|dark)';
const SETTING = `(?:at|in|on|along|a?round) (?:the )?${PLACE}, morning, afternoon,
  evening, night, lunch(?:time)?, early(?<!min\\w* early), outside, outdoors, indoors?, gym, track, session, sesh, workout,
  training, stations?, strength, (?:leg|gym|upper body|lower body) day, compromised, tempo, threshold,
  test, time trial, tt, effort, (?:on the )?(?:concept ?2|c2|erg), all out, flat out, flat, straight,
  non ?stop, exactly, about, around, roughly, approx, ish, some(?! of), new, (?<=the )full, (?:to|(?:home )?from) work, with the dog`;
const ADJECTIVES = `${QUALITY}(?: out(?: there)?)?,
  (?:quick|short|long|good|tough|hard|big) 1(?=[,.!:]?$|[,.!:]\\s| today| this)`;
const FEELINGS = `(?:a )?new (?:pb|pr|best|personal best), thats a (?:new )?p[br], (?:but )?(?:it )?felt,
  (?:and |but )?(?:it )?(?:felt|feeling) ${SO}(?:easy|good|great|heavy|slow|ok|okay|${QUALITY}), feeling,
  (?:and |but )?(?:it |that )?was ${SO}${QUALITY}, (?:im )?${SO}(?:tired|knackered|shattered|exhausted),
  (?:(?:my )?(?:legs|arms|grip|quads) (?:(?:are|were|is|was|felt|feel) )?)?(?:dead|cooked|toast|fried|jelly|wrecked|smoked|destroyed),
  (?:my )?(?:legs|arms) (?:(?:are|were|felt|feel) )?(?:heavy|good|great|fresh),
  ${SO}(?:happy|pleased|chuffed|buzzing|stoked)(?: with (?:it|that))?, lol, haha, phew, oof, ugh, boom, woo, yay`;

export const MESSAGE_RULES = [
  ...DAY_RULES,
  ...Object.entries(VERBS).flatMap(([exerciseId, verbs]) =>
    phrases({ type: 'exercise', kind: 'done', exerciseId }, verbs),
  ),
  ...phrases({ type: 'exercise', exerciseId: 'run', impliedM: 5000 }, 'parkrun'),
  ...phrases(
    { type: 'link', kind: 'in' },
    '(?:and )?(?:it |which |that )?took(?: me)?, (?:and )?(?:finished|came) in(?: at)?',
  ),
  ...phrases({ type: 'pause', kind: 'pause' }, 'and (?:got|covered|clocked)'),
  ...Object.entries(CUES).flatMap(([kind, list]) => phrases(cue(kind), list)),
  [String.raw`\?+`, () => cue('question')],
  ...phrases(cue('aside'), `${COURTESY}, ${SETTING}, ${ADJECTIVES}`),
  ...phrases(cue('feeling'), FEELINGS),
  ...phrases(FILLER, `also, only, finally, u[mh]+, erm, ${VERY}`),
  // The "in" of "got 12k in before work".
  [String.raw`(?<=\bgot .+)in (?=this|today|yesterday|before|after|at|on|last)`, () => cue('done')],
  // The range is Unicode's faces, which only give a mood. Two tildes strike a line out.
  [
    String.raw`(?<!~)~(?= ?\d)|[😀-🙄💪🔥✅✔🎉🥳🥵💀🙌👍👊🙏💦🏃🚣🚴🎿🏋♂♀]|\p{Emoji_Modifier}|:-?\)`,
    () => FILLER,
  ],
];
