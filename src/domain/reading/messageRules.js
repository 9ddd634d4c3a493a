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
const LOG = '(?:log|lgo|record|save|enter)';
const IT = '(?: (?:it|this|that|these|them))?';

const CUES = [
  ...phrases(cue('request'), `(?:can|could|would|will) (?:you|u) (?:please |pls )?${LOG}${IT}`),
  ...phrases(
    cue('log'),
    `(?:i )?(?:forgot to )?${LOG}${IT}, logging, (?:put|note|jot|mark|write)${IT} down, put me down for,
    (?:add|put|stick|pop)${IT} (?:to|in) (?:my|the) log, (?:to|for|in) (?:my|the) log`,
  ),
  ...phrases(
    cue('done'),
    `did, done, finished, completed, managed, got(?: in| through)?, hit, held, smashed(?: out)?, crushed,
    nailed, clocked, (?:knocked|banged|cranked|bashed|ground) out, (?:squeezed|snuck) in, wrapped up,
    went (?:out )?for, (?:got )?back from, (?:heres )?what i did`,
  ),
  ...phrases(cue('self'), 'i'),
  ...phrases(cue('ever'), 'ive, i have'),
  ...phrases(cue('just'), 'just'),
  ...phrases(cue('was'), '(?:it |that |which )?(?:was|were)'),
  ...phrases(cue('standing'), 'my, pb, pr, personal best'),
  ...phrases(cue('degree'), 'slow, fast, quick, heavy, light, long'),
  ...phrases(cue('hour'), String.raw`(?:at )?\d\d?(?:[:.]\d\d)? ?[ap]m`),
  [String.raw`\?+`, () => cue('question')],
];

const COURTESY = `hi, hey, hello, yo, ok, okay, right, so, coach, mate, please, pls, plz, thanks, thank you, thx,
  ty, cheers, ta, for me, fyi, btw, also, only, add${IT}`;
const SETTING = `(?:at|in|on) (?:the )?(?:gym|track|park|box|home|rain|heat|road|lunch|lunchtime),
  (?:in the )?(?:morning|afternoon|evening), night, lunch, lunchtime, early, (?:before|after) work,
  before breakfast, outside, outdoors, indoors?, gym, track, session, sesh, workout, training, stations?,
  strength, (?:leg|gym|upper body|lower body) day, compromised, tempo, threshold, test, time trial, tt, effort,
  (?:on the )?(?:concept ?2|c2|erg), all out, flat out, flat, straight, non ?stop, exactly, about, around,
  roughly, approx, some`;
const REMARKS = `(?:a )?new (?:pb|pr|best|personal best|record), thats a (?:new )?p[br],
  (?:felt|feeling) (?:(?:really|pretty|so|very) )?(?:easy|slow|fast|heavy), (?:it )?felt, feeling,
  really, pretty, very, super, absolutely, a bit, good, great, nice, solid, strong, smooth, decent, fine,
  amazing, awesome, comfortable, cheeky, hard, tough, rough, brutal, grim, awful, horrible, tired,
  (?:(?:my )?(?:legs|arms|grip|lungs|quads) (?:(?:are|were|is|was|felt|feel) )?)?(?:dead|cooked|toast|fried|wrecked|smoked|destroyed),
  (?:my )?(?:legs|arms) (?:(?:are|were|felt|feel) )?(?:heavy|good|great|fresh), knackered, shattered,
  (?:happy|pleased|chuffed)(?: with (?:it|that))?, buzzing, stoked, finally, lol, haha, phew, oof, ugh,
  boom, woo, yay`;

export const MESSAGE_RULES = [
  ...DAY_RULES,
  ...Object.entries(VERBS).flatMap(([exerciseId, verbs]) =>
    phrases({ type: 'exercise', kind: 'done', exerciseId }, verbs),
  ),
  ...phrases({ type: 'exercise', exerciseId: 'run', impliedM: 5000 }, 'parkrun'),
  ...phrases(
    { type: 'link', kind: 'in' },
    '(?:and )?(?:it |which |that )?took(?: me)?, (?:and )?finished in',
  ),
  ...CUES,
  ...phrases(FILLER, `${COURTESY}, ${SETTING}, ${REMARKS}`),
  [String.raw`[~💪🔥✅✔🎉🥳😅🥵😤💀🙌👍👊🙏💦🏃🚣🏋♂♀]|\p{Emoji_Modifier}|:-?\)`, () => FILLER],
];
