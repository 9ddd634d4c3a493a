// Fixed advice for symptoms that must not wait on a model. It errs towards warning: a needless
// warning costs a glance. It names no condition, because the coach does not diagnose.

const anyOf = (...phrases) => new RegExp(`\\b(?:${phrases.join('|')})`);

/** Both, in either order, at most `gap` words apart. */
function near(one, other, gap = 6) {
  const between = `\\w*(?: \\w+){0,${gap}} `;
  return `(?:${one})${between}(?:${other})|(?:${other})${between}(?:${one})`;
}

const HURTS =
  'pain|pian|hurt|ach[eiy]|sore|agony|killing|tight|pressure|pressing|squeez|crush|heav[iy]|' +
  'burn|stab|sharp|twinge|discomfort|uncomfortable|constrict|clench|seiz|cramp|funny|weird|odd|strange';
const CHEST = 'chest|cheast|chets|sternum|breast ?bone';
const URINE = 'urin|pee(?:d|s|ing)?\\b|piss(?!ed off)|wee(?:s|ing)?\\b|pass\\w* water|toilet';
const HEAT =
  'heat|hot\\b|sun\\b|humid|boiling|scorch|burning up|sauna|cooking|degrees|[34]\\d ?c\\b|(?:9|10)\\d ?f\\b';
const HEAD = 'head\\b|skull';

const CHEST_PAIN = anyOf(
  near(CHEST, `${HURTS}|sitting on|sat on|standing on|elephant|vi[cs]e\\b|band a?round|on fire`),
  near('heart\\b', 'pain|hurt|ach[eiy]|stab|squeez|tight|twinge', 3),
  '(?:weight|band|belt|grip)(?: \\w+)? (?:on|a?round|across) my chest',
  near('ribs|rib ?cage|lungs', 'tight|pressure|squeez|crush|stab|hurt|pain'),
  near('jaw', 'left arm|pain|ach[eiy]|radiat'),
  near('left arm', 'numb(?!er)|tingl|radiat|spread|shooting|pain down|pins and needles'),
  'chest ?pain|heart ?attack|angina|cardiac (?:arrest|event)',
);

const FAINTING = anyOf(
  'faint(?:ed|ing|s)\\b|feint(?:ed|ing)|syncope|uncons?[cs]ious|unresponsive|keel\\w* over',
  'faint (?:after|during|on|when)|funny turn|legs (?:gave (?:way|out)|buckled)|hit the deck',
  '(?:fe(?:el|lt)\\w*|go\\w*|get\\w*|went|came over|to|might|ill|id|would|almost|nearly|i|im)' +
    '(?: \\w+){0,2} f[ae]int\\b(?! (?:ache|niggle|pain|twinge))',
  '(?:pass|black|gr[ae]y|whit|conk|flak)(?:e|ed|es|s|ing)?(?: right| clean| straight)? ?out|past out',
  'los[ti]\\w* conscious|lose conscious|out cold|(?:woke up|came (?:to|a?round)) on the (?:floor|ground)',
  'collaps(?:ed|ing)|dizz|dizy|light ?headed|woozy|giddy|vertigo|s(?:ee|aw)\\w* (?:stars|spots)',
  near('room|head\\b|everything|world', 'spinning|spun|swimming', 3),
  near('vision|sight|eyes|everything', 'black|dark|gr[ae]y|white|tunnel|blur|fuzzy|spott', 3),
);

const PALPITATIONS = anyOf(
  'palp[aiu]t|arr?h?yth?mi|a ?fib\\b|svt\\b|tachycard|ectopic',
  '(?:irregular|abnormal) (?:rhythm|beat|ecg|ekg)',
  near(
    'heart\\b|heartbeat|ticker',
    'skip|miss|flutter|flip|flop|irregular|erratic|uneven|racing|races|raced|pound|thump|hammer|' +
      'not regular|jump|stutter|stumbl|quiver|paus|stop|weird|funny|odd|strange|crazy|mad\\b|haywire|wonky|' +
      'explo|burst|somersault|million miles|bpm (?:at rest|in bed)|(?:so|too|really) fast|' +
      'all over|out of (?:rhythm|sync|time|my chest)|wont (?:slow|settle|calm)|extra beat',
  ),
  near('pulse', 'irregular|erratic|uneven|skipping|flutter|all over|wont (?:come|go) down', 4),
  near('pulse(?: \\w+){0,4} (?:1[2-9]|2[0-4])\\d', 'at rest|resting|sitting|lying|in bed|sofa'),
  'racing pulse|pulse (?:is |was |still |keeps )*racing|pulse(?: \\w+){0,3} 2[1-9]\\d(?:bpm)?\\b',
  near(CHEST, 'flutter|thump|pound|flip', 4),
  '(?:skip|miss|drop)\\w* (?:a |some |a few )?(?:heart)?beats?\\b',
);

const BREATHING = anyOf(
  '(?:cant|cannot|couldnt|(?:can|could) (?:not|barely|hardly)|unable to|struggl\\w+ to|' +
    'hard to|hurts to|difficult\\w*(?: to)?|trouble|(?:fight|struggl)\\w+ for) breath',
  '(?:cant|cannot|still couldnt|struggling to) (?:catch|get|take)(?: \\w+){0,2} (?:breath|air)',
  'breathing(?: \\w+){0,3} (?:difficult|painful|labou?red|hurts|problems?)',
  'short(?:ness)? of breath|wheez|asthma attack|anaphyla',
  near('breathless|out of breath|gasping', 'at rest|resting|sitting|lying|in bed|hours?\\b|stairs'),
  near('lips?\\b', 'blue|purple|sw[eo]ll', 3),
  near('throat|tongue', 'clos(?:ed|ing)|sw[eo]ll|tight', 3),
  near('cough|vomit|thr[eo]w\\w* up|spit|spat', 'blood', 3),
);

const HEAD_AND_NERVES = anyOf(
  'concuss|seizure|convuls|had a fit\\b|slur|disorient|delirious|incoherent|hallucinat|thunderclap',
  '(?:having|had) a stroke(?! rate)|knocked (?:myself )?out(?! \\d| a | the | some | my )',
  'double vision|seeing double|los[ti]\\w* (?:my |the )?(?:vision|sight|feeling)',
  `(?:hit|bang|smack|crack|whack|bump|smash|knock|blow to|landed on)\\w* (?:me (?:[io]n) )?\\w+ (?:${HEAD})`,
  near('head ?ache', 'worst|sudden|severe|explo|blinding|splitting|excruciating', 4),
  near('face|mouth|lips?\\b|one side|(?:left|right) side', 'droop|numb(?!er)|paraly', 4),
  '(?:cant|cannot|couldnt) (?:feel my|(?:speak|talk|see) (?:properly|straight)|get my words)',
  '(?:didnt|dont|couldnt|cant) (?:know|remember) (?:where i (?:was|am)\\b|finishing|how i got|the last)',
  near('numb(?!er)', 'groin|both legs|saddle', 4),
  '(?:talking|speaking) (?:nonsense|gibberish)|confus\\w+ (?:after|during|since) (?:the|my)',
  near('bladder|bowel', 'control', 3),
);

const DARK_URINE_OR_SWELLING = anyOf(
  'r[h]?abdo',
  near(
    URINE,
    'dark|brown|black|red\\b|reddish|pink|rust|blood|cola|coke|pepsi|tea\\b|coffee|guinness|' +
      'stout|soy sauce|root beer|whisk|cider|orange',
  ),
  `(?:cant|cannot|havent|not|barely|hardly|unable to)(?: \\w+){0,3} (?:${URINE})`,
  near(
    'quad|thigh|calf|calves|arms?\\b|bicep|tricep|forearm|legs?\\b|muscle',
    'swoll|swell(?:ing|ed)|balloon|puffed up|rock hard',
    5,
  ),
  'cant (?:straighten|bend) my (?:arms|legs|elbows)|arms wont straighten|blood clot|dvt\\b',
);

const HEAT_ILLNESS = anyOf(
  '(?:heat|sun) ?(?:stroke|exhaust|illness|sick|injur)|hyperthermi|over ?heat(?:ed|ing)',
  '(?:stop\\w*|quit|no longer|not|wasnt|cant|couldnt) sweat(?:ing\\b(?! it)|\\b(?! it| the))',
  near(
    HEAT,
    'confus|vomit|thr[eo]w\\w* up|puk|nause|sick\\b|shiver|chills|goose ?bumps|clammy|' +
      'head ?ache|stagger|stumbl|out of it|not making sense|think straight|dry skin',
    12,
  ),
  'cant keep (?:\\w+ ){1,2}down|cant stop (?:vomiting|throwing up|being sick)',
  near('skin', 'hot and dry|dry and hot', 3),
  near('temp\\b|temperature|fever', '(?:39|4[0-2]|10[3-7])(?:c|f)?\\b', 3),
);

// Gym talk that shares words with a symptom, and plain denials, are taken out before matching.
const DENIED = '(?:chest (?:pains?|tightness)|dizziness|palpitations|fainting|swelling)';
const HARMLESS = new RegExp(
  anyOf(
    '(?<!(?:in|across|of) (?:my |the )?)chest (?:press(?:es)?|fl(?:y|ys|yes|ies)|day|strap|workout|supported|height|up|tall)\\b',
    'chest (?:to|touch\\w*|hits?) (?:the )?(?:bar|floor|ground|deck)',
    '(?:pace|form|splits?|technique|plan|posture|knees?|arch(?:es)?)(?: \\w+)? collaps\\w*',
    'heart (?:is |was )?set on|heart (?:wasnt|isnt|was not|is not) in it|a wee (?:bit|while)',
    `(?:no|without|zero)(?: any)? ${DENIED}(?: n?or ${DENIED})*`,
    '(?:not|wasnt|didnt feel|dont feel) (?:dizzy|faint|light ?headed)',
  ).source,
  'g',
);

const STOP = '**Stop training and get medical help now.**';
const WARNINGS = [
  {
    signs: [CHEST_PAIN, FAINTING, PALPITATIONS, BREATHING, HEAD_AND_NERVES],
    advice:
      'If it is happening now, is severe or comes back, call your emergency number, stay with ' +
      'someone and do not drive yourself. If it has passed, speak to a doctor today.',
  },
  {
    signs: [DARK_URINE_OR_SWELLING],
    advice:
      'Dark or very little urine, or a swollen, painful limb, needs urgent care or an emergency ' +
      'department today, even if you otherwise feel well.',
  },
  {
    signs: [HEAT_ILLNESS],
    advice:
      'Get out of the heat and cool down fast with cold water. Call your emergency number for ' +
      'confusion, vomiting or collapse, or if you are no better in 30 minutes.',
  },
];
const NO_DIAGNOSIS =
  'The coach can’t tell what is causing this. Train again only once a clinician has cleared you.';

function plainWords(message) {
  return message
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(?:heart ?rate|hr)s?\b/g, 'pulse')
    .replace(/\b(heart|head)s\b/g, '$1')
    .replace(HARMLESS, '_')
    .replace(/ +/g, ' ');
}

/** The advice for the warning signs in an athlete's message, or null when it has none. */
export function safetyAdvice(message) {
  const words = plainWords(message);
  const warnings = WARNINGS.filter(({ signs }) => signs.some((sign) => sign.test(words)));
  if (warnings.length === 0) return null;
  return [STOP, ...warnings.map(({ advice }) => advice), NO_DIAGNOSIS].join('\n\n');
}
