// The role of a word that no rule reads. One that is on no list may be part of an exercise's name.
import { hasLetter, unicodePattern } from '../../../utils/letters.js';

const NUMERAL = unicodePattern(String.raw`\p{N}`);

const CLASSES = {
  // How the work is done. It does not make another exercise, and goes in the item's note.
  manner: `hard fast quick slow soft calm cruise handy paddle moderate medium heavy heavier light strong smooth relaxed
    controlled comfortable continuous nonstop consistent explosive progressive progression
    building increasing descending ascending sustainable challenging brisk aerobic very ahap effort
    intensity speed weight weights load loaded unloaded weighted unweighted empty bw rx unbroken ub
    alt alternating alternate alternated strict kipping butterfly abmat russian american synchro syncro
    synchronised synchronized sync double dual single forward forwards backward backwards lateral
    together shared partner ygig igyg ygiygo solo outside outdoor outdoors indoor indoors track steep seated uphill flat
    full deep standard regular usual plain paused dynamic optional barbell bb plate plates vest tt erg machine
    fresh quality technique practice ladder pyramid chipper straight steps paces ascents left right l r mod dbl ctp ctf
    standing eccentric accumulated heavyweight variation variations individual inc include find establish
    assault aka rotating mixed both combo nice long short`,
  // Opens a remark whose figures are not work to do.
  advice: `goal goals target aim aiming score scoring scale scaled scaling sub subs substitute substitution substitutions replace example swap
    alternative alternatively option options modify modification modifications tip tips focus stimulus
    strategy purpose objective intent note notes equipment kit compare post record if beginner beginners
    intermediate advanced elite wear wearing duration level why cue cues pacing`,
  // Heads a part of a session.
  section: `main workout wod metcon session strength conditioning condition core accessory accessories
    finisher circuit block part superset skill cardio endurance engine class training hyrox
    monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun`,
  // Stands where an exercise should be named.
  vague: 'station stations movement movements exercise exercises choice',
  // Only a sentence has these.
  verb: `is are was were be been should will would can could may must has have had takes means counts
    consists equals includes does doesnt isnt wont cant remain remains stays starts ends builds goes gets feels
    drink eat fuel heats works`,
  // May be part of a name, as in "back lunges", when a sentence has nothing else to show for itself.
  particle: 'back over under up down out around through across power drop',
  prose: `i me we us you your our my he his she her they their them it its this that thats youre youll these those there here what which who
    when while until where how as so but not no dont never than too also just only even still by from
    after before during throughout above below within without per
    near towards onto any some same other next last middle first final previous more less
    most least much many few again try keep stay maintain make take use get go give let
    feel leave start finish add increase decrease reduce build switch
    change choose pick share move moving need needed possible remaining whatever today day days
    week weeks round rounds set sets rep reps minute minutes min mins second seconds sec secs km mile miles gym
    transition transitions form good great well fun capacity minimal minimum including working
    practicing practising strokes breaths
    partners men women male female open pro doubles people person athlete athletes team teams ♀ ♂`,
};

const CLASS_OF = new Map(
  Object.entries(CLASSES).flatMap(([type, list]) => list.split(/\s+/).map((word) => [word, type])),
);

/** Quotes, stars and pictures are `filler`, and a number that no rule reads is `unclear`. */
export function classOf(text) {
  if (NUMERAL.test(text)) return 'unclear';
  const isManner = /[^lf]ly$/.test(text) || CLASS_OF.get(text.replace(/e(r|st)$/, '')) === 'manner';
  const isProse = CLASS_OF.get(text.replace(/(?:(.)\1|(.))ing$/, '$1$2')) === 'prose';
  return (
    CLASS_OF.get(text) ??
    (isProse ? 'prose' : null) ??
    (isManner ? 'manner' : null) ??
    (hasLetter(text) ? 'word' : 'filler')
  );
}
