// Figures that say how to do the work, and have no field. They stay in a note, as typed.
import { MONTH } from '../dayRules.js';
import { phrases } from '../wordRules.js';

export const N = String.raw`\d+(?:\.\d+)?`;
export const SOME = String.raw`\d[\d.:]*(?: ?(?:[-/]|to) ?\d[\d.:]*){0,3}`;
export const NO_UNIT = String.raw`(?![\d.,:]?\d|[ -]?(?:x|k|km|kg|lbs?|m|mi|miles?|min\w*|sec\w*|rounds?|sets?|reps?|times)(?![a-z]))`;
export const RACE =
  '(?:(?:target|goal|your|full) )*(?:hyrox (?:1 ?km? )?race|race|comp|competition|hyrox|event)(?:[ -]day)?';

export const BELL = '(?:[dk]b|dumbbell|kettlebell)s?';

export const DETAILS = phrases(
  { type: 'detail' },
  String.raw`${SOME}[ -]?(?:inch(?:es)?(?![ -]?worm)|cm|in(?! ?\w)|in(?= box))(?: box(?! [js]))?, [2-8][ -]count, \d(?:-\d)? ?(?:x|times) ?(?:/ ?|per |a )week, \d\d°, ${SOME} plates, (?<=^\d.*sled.*@ ?)\d ?x ?[245]5s(?: ?/ ?\d ?x ?[245]5s)?, (?<=^\d.*[,(] ?)\d sets (?:max|or (?:less|fewer)), (?<=with )(?:\d+ (?:x |bursts of )?)?\d+[ -]strokes?(?! per), ${SOME} ?g (?:of )?carb\w*, (?<=drag (?:factor )?)1\d\d(?:-1\d\d)?${NO_UNIT}, [2-4][01][01x][01](?<!0.0)(?![\d.]| ?[a-z])(?<=@ ?....), [2-4]010(?<=@ ?....), (?<=\()\+\d+(?=\)), (?<=box \D*\()\d\d["”″](?=\)), ${SOME}["”″](?:/\d+["”″])? box(?! [js]), ${SOME}[ -]?(?:ft|foot|m|') target, to (?:an? )?(?:10/9|9/10|8|9|10)[ -]?(?:ft|feet|foot|')(?: target)?,
  ${SOME}\+? ?(?:spm|rpm|s/m|strokes per min(?:ute)?|watts?|w(?![/ ])|rir|reps? in reserve|km/?h|kph|mph), \d+-\d+ ?bpm,
  (?:damper|level|resistance|rpm|spm|rir|incline|cadence|stroke rate|rate|hr|heart rate)(?: is| drops)?(?: setting| at| of| below| under| above|:)? ?[<>]?${SOME}(?: ?%| ?bpm)?,
  ${SOME} ?%(?: ?- ?\d+%)? (?:of )?(?:your )?(?:(?:max )?(?:effort|intensity|hr|heart rate|speed|pace)(?: ?max)?|mhr|hrmax|ftp|lthr|mas|v?vo2 ?max|threshold(?: pace)?|incline|gradient|grade|body ?weight|bw),
  (?<![\d.])[0-3](?:\.\d+)? ?x (?:body ?weight|bw), tempo:? \d-?[\dx]-?[\dx](?:-?[\dx])?${NO_UNIT}, \d-\d-[\dx](?:-\d)? tempo, \d\dx\d(?<=[01]x[01])(?!\d)(?<=(?:@|\() ?....),
  \d ?-?s(?:ec(?:ond)?s?)? (?:pause|eccentric|lower(?:ing)?|down|up|descent|negative|hinge|squeeze|tempo),
  ${SOME} ?(?:%|s|secs?|seconds?|kg|lbs?)(?: ?/ ?km| per km)? (?:faster|slower|heavier|lighter|above|below|over|under)\b(?: (?!with |x |and )[a-z]+)* ?(?:\d+k pace)?,
  (?:(?:${RACE}|\d+ ?km?|mile|threshold) (?:pace|weight|split)|lt2?(?= ?(?:plus|minus))) ?(?:[+-]|plus|minus) ?${SOME}(?: ?(?:%|s|secs?|seconds?|kg|lbs?)(?! re)(?:/km|/500m)?|(?=\)|$)), to (?:an? )?${SOME} ?(?:kg|lb) plate,
  (?:(?:slightly|just|bit) )?(?:(?:faster|quicker|slower|heavier|lighter) than|above|below|over|under) (?:(?:your|target|goal) )*(?:${RACE}|\d+ ?km?|threshold)(?: pace| weight| effort)?,
  (?<!x ?)(?:(?:\d+ ?km?[-/])?${SOME} ?(?:km?|mile)|mile|h?m|(?:half[ -])?marathon)(?: race| row| pb)? (?:pace|effort), sub[ -]?\d[\d:]*(?: min\w*)?,
  (?<=(?:kg|lbs?) )${BELL} or ${BELL}, ${SOME}[ -]?(?:kg|lb)s?\.? (?:weight(?:ed)? )?vest, (?<=[a-z] )/500 ?m, (?:teams?|groups?) of \d\d?(?:(?:-| or )\d)?, (?<=day,? )\d\d?[/.]\d\d?(?:[/.]\d+)?${NO_UNIT}, (?<![a-z\d])[a-el]\d(?![\d:.]), \d (?:person|partner|athlete|pax)s?, (?:partner|athlete|buddy|person) [12ab](?![\d-]), [1-3]:[1-3](?!\d), (?<=[a-z] |\()50[:/]50(?!\d)(?<!in 50:50),
  (?:thats|this is|that is|=) 1 (?:round|rep|set), in ${SOME}(?: sets| ?m (?:segment|length|chunk|section|piece|shuttle|increment)s), (?<=\d.*[a-z].* )${SOME} ?m (?:segment|section)s, \d/\d (?:of )?(?:your )?(?:body ?weight|bw), r[1-3][02468](?<!r[13]0)(?:-\d\d)?(?!\d| ?s), (?<=@ ?)(?:r[1-4]\d|[25]k ?[+-] ?\d\d?${NO_UNIT}), \d+ (?:comments?|likes|min read|degrees), page \d+, difficulty:? \d+/\d+, https?://[^ )]+, \d\d?\.\d\d?\.\d\d(?![\d.]), leave ${SOME}(?: reps?)? in (?:the )?(?:tank|reserve), (?<=amrap|max)-\d, (?<=amrap |max )/ ${SOME}(?: reps)?(?= ?[(.]|$), (?:l|r|left|right) ?[+/] ?(?:l|r|left|right) ?= ?[12], vo2(?: ?max)?, p[1-4](?!\d), concept ?2, c2, [12][ -](?:arm|leg|hand)(?:ed)?, #\d+(?![\d/.x]| ?kg| ?lb), \d\d?(?:st|nd|rd|th), \d\d?(?::\d\d)? ?[ap]m,
  \d{4}-\d\d-\d\d, \d\d?[-/.]\d\d?[-/.]20\d\d, (?:0\d/\d\d|\d\d?/0\d)/\d\d(?![\d/]), \d{6}(?!\d| ?m), (?<!^)20[12]\d(?<!0)${NO_UNIT},
  \d\d?(?:st|nd|rd|th)? ${MONTH}, ${MONTH} \d\d?${NO_UNIT}`,
);
