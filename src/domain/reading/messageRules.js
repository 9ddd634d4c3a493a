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
  bike: 'biked, cycled',
  walk: 'walked, hiked',
  stretching: 'stretched',
  foamRoll: 'foam rolled',
};

const cue = (kind) => ({ type: 'cue', kind });
// "Record 1k row 2:39" may be quoting one.
const LOG = String.raw`(?:log|lgo|save|enter|record(?= (?:an?|my|this|that)\b)|(?<=(?:you|please|to) )record)`;
const IT = '(?: (?:it|this|that|these|them))?';
const FRIEND = '(?:coach|mate)';

const CUES = {
  request: '(?:can|could|would|will) (?:you|u)(?= (?:please |pls )?(?:log|record|add|put)\\b)',
  log: `(?:(?:i )?(?:forgot|want|need) to |id like to )?${LOG}${IT}, logging, put me down for,
    (?:put|note|jot|mark|write)${IT} down, (?:(?:add|put|stick|pop)${IT} )?(?:to|in|for) (?:my|the) log`,
  done: `did, done, finished, completed, managed(?: to do)?, got (?:in|through|off), trained(?: legs)?, (?:worked|built) up to, hit, held,
    smashed(?: out)?, crushed, nailed, clocked, tested, covered, ticked off, wrapped up, ended up doing,
    (?:knocked|banged|cranked|bashed|ground) out, (?:squeezed|snuck) in, (?:got )?back from,
    went(?: out)?(?: for| on)?, went to the (?:gym|track), went (?:really )?(?:well|great|ok|okay),
    (?:heres )?what i did, in the (?:books|bag|bank), (?<=took .+)to(?: do| finish| complete)?`,
  asks: `please, pls, plz, for me, add${IT}`,
  got: 'got, had',
  self: 'i',
  ever: 'ive, i have',
  just: 'just',
  was: '(?:it |that |which )?(?:was|were)',
  standing: 'my, pb, pr, personal best',
  verdict: 'slow, fast, quick, heavy, light, long, good, great, solid, decent, fine',
  hour: String.raw`(?:at )?\d\d?(?:[:.]\d\d)? ?[ap]m, in the (?:morning|afternoon|evening),
    (?:before|after) (?:work|breakfast), at lunch(?:time)?`,
};

const COURTESY = `(?:hi|hey|hello|yo|morning|evening|thanks|cheers) ${FRIEND}, ^${FRIEND}(?=[,:!]| i ),
  hi, hey, hello, yo, ^(?:(?:ok|okay|right)(?: so)?|so), thanks, thank you, thx, ty, cheers, fyi, btw`;
const SETTING = `(?:at|in|on) (?:the )?(?:gym|track|park|box|home|rain|heat|road), morning, afternoon,
  evening, night, lunch(?:time)?, early, outside, outdoors, indoors?, gym, track, session, sesh, workout,
  training, stations?, strength, (?:leg|gym|upper body|lower body) day, compromised, tempo, threshold,
  test, time trial, tt, effort, (?:on the )?(?:concept ?2|c2|erg), all out, flat out, flat, straight,
  non ?stop, exactly, about, around, roughly, approx, some, new, (?<=the )full, to work, with the dog`;
const ADJECTIVES = `nice, strong, smooth, amazing, awesome, comfortable, cheeky, hard, tough, rough, brutal,
  grim, awful, horrible, (?:quick|short|long|good|tough|hard|big) 1(?=[,.!:]?$|[,.!:]\\s| today| this)`;
const FEELINGS = `(?:a )?new (?:pb|pr|best|personal best), thats a (?:new )?p[br], (?:but )?(?:it )?felt,
  (?:felt|feeling) (?:(?:really|pretty|so|very) )?(?:easy|good|great|strong|hard|heavy|slow), feeling,
  (?:but )?(?:it )?was (?:windy|hot|cold|hilly), (?:a )?bit, tired, knackered, shattered,
  (?:(?:my )?(?:legs|arms|grip|quads) (?:(?:are|were|is|was|felt|feel) )?)?(?:dead|cooked|toast|fried|jelly|wrecked|smoked|destroyed),
  (?:my )?(?:legs|arms) (?:(?:are|were|felt|feel) )?(?:heavy|good|great|fresh),
  (?:happy|pleased|chuffed)(?: with (?:it|that))?, buzzing, stoked, lol, haha, phew, oof, ugh, boom, woo, yay`;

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
  ...phrases(FILLER, 'also, only, finally, really, pretty, very, super, absolutely'),
  // The "in" of "got 12k in before work".
  [String.raw`(?<=\bgot .+)in (?=this|today|yesterday|before|after|at|on|last)`, () => cue('done')],
  [String.raw`[~💪🔥✅✔🎉🥳😅🥵😤💀🙌👍👊🙏💦🏃🚣🏋♂♀]|\p{Emoji_Modifier}|:-?\)`, () => FILLER],
];
