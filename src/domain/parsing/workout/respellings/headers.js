// Other ways to say how a list is done: its rounds, its clock and the labels of its lines.

const LABELLED = String.raw`(?<=^\D*(?:(?:sets|reps|rounds)\b.*)?)\b`;

export const HEADERS = [
  [/^(?:example|sample) (?=session|workout|wod)/g, ''],
  [/(?<=emom|amrap) ?\((?:every min|as many)[a-z /&]*\)|(?<=\d\))['’]s/g, ''],
  [/as many rounds (in \d+ min\w*) as (?:possible|you can)/g, 'amrap $1'],
  [/(?<=\d ?x) thr(?:ough|u)\b/g, ' rounds'],
  [/(?<=\d) ?x rounds/g, ' rounds'],
  [/\b(?:start|begin) (?:each|every) (station|exercise|movement) with/g, 'before each $1'],
  [
    /\b(?:finish|end|follow) (?:each|every) (station|exercise|movement|round) with/g,
    'after each $1',
  ],
  [/^(?:each|every) round (?:end|finishe)s with/g, 'after each round'],
  [/(?<=\d rounds\W+(?:of )?)(30|40|45|50)[/:](30|20|15|10)(?=\)?:?$)/g, '$1s on $2s off'],
  [/^(\d\d?)\. ?min(?:ute)?\b[.:]*/g, 'min $1:'],
  [
    /(?<![\d:/(@])\b(?=30.30|40.20|45.15|50.10|20.10|20.40)(\d\d)[/:](\d\d)(?= ?x ?(?!2\b)\d| intervals?| work[/:]rest)(?: work.rest| interval\b)?/g,
    '$1s on $2s off',
  ],
  [/(?<=every )(?:other|(\d)[a-z]{2})(?= min)/g, (which) => String(parseInt(which) || 2)],
  [/^(rounds|sets) ?[x|] ?(\d+)/g, '$2 $1'],
  [/^sets (\d)-(\d):/g, (typed, [, from, to]) => `set ${from}: ${to - from + 1} x`],
  [/\b1 (?:exercise|movement|station) (?=(?:each|every|per) minute)/g, ''],
  [/\byou have(?= \d+ min\w*[.!]| \d+ min\w*$)/g, 'time cap'],
  [/\b(?:to )?get as far as (?:you can|possible)|^how far can you get/g, 'amrap'],
  [/\b(?:repeat once|do it (?:all )?again)(?=[.!]?$)/g, 'repeat 2 times'],
  [/(?<=\d)-(?=round)/g, ' '],
  [/(?<=\d ?x ?\d+ )working sets/g, 'reps'],
  [/(?<=every \d+ ?min\w*),? on the min(?:ute)?|^rounds of (?=\d+-\d+-)|(?<=^min)\.(?= \d)/g, ''],
  [/\(((?:buy|cash)[ -]?(?:in|out))\)/g, '$1'],
  [/(?<=^\d[^(]*[a-z] )[2-9]\) /g, ', '],
  [/^(\d)[°º] min\b/g, 'min $1'],
  [/(?<=rounds )4 time\b/g, 'for time'],
  [
    /(?:(?:after )?every|at (?:each|every)) (?=(?:km|kilomet|mile)|\d+ ?(?:reps|cal|k?m\b))/g,
    'every ',
  ],
  [/(?<=every) (?=km|kilomet|mile)/g, ' 1 '],
  [
    /^(\d) (?:zone|block|part|station)s(?:, (?=\d+ ?min\w* each)| ?x ?)(\d+ ?min\w*)(?: each)?/g,
    (typed, [, count, time]) => `${count} x ${time} blocks`,
  ],
  [
    /(?<=\d (?:station|exercise)s\W+\d+ )laps|(?<=\d )laps(?= of the (?:following|circuit))/g,
    'rounds',
  ],
  [/(?<=repeat) (?:the |this )?(?:whole |entire )?(?:series|routine|main set)/g, ''],
  [/(?<=\d )sets of (?:these|the following) \d+ (?:exercise|movement)s/g, 'rounds'],
  [
    /^(\d+) sets(?:[ ,|]+| of | ?x ?)(\d[\d-]* reps each)(?=:?$| ?[,|])/g,
    '$1 sets of each, $2 exercise',
  ],
  [/^total:? (\d) (?:sets|rounds)$/g, 'repeat $1 times'],
  [/(?<=\d )lots(?= of)|(?<=circuit\W+\d )passes/g, 'rounds'],
  [/(?<=\d rounds) (?=depending)/g, ', '],
  [/^on the (\d+.?min\w*) (?:interval|mark)/g, 'every $1'],
  // "Sets: 4 Reps: 8" has each unit in front.
  [new RegExp(`${LABELLED}reps:? (?=\\d[\\d-]* ?(?:m|s|(?:sec|min|met)\\w*|cals?)\\b)`, 'g'), ''],
  [/^(sets|reps): (\d+(?:(?:-| to )\d+)*)(?! ?[\dx,/-]\d| reps)/g, '$2 $1'],
  [
    new RegExp(
      `${LABELLED}(sets|reps|rounds):? (\\d+(?:-\\d+)*)(?=$|[,;|)]| (?:[-|/·(]|sets|reps|rest|time|distance|each|per|\\d))`,
      'g',
    ),
    '$2 $1',
  ],
  [/(?<=\d sets )time:?(?= \d)/g, 'x'],
  [/\btwice(?: through)?\b/g, '2 times'],
  [
    /(?<=repeat.*)(?:once more|\d+ (?:more (?:times?|rounds?)|times more))/g,
    (more) => `${(parseInt(more) || 1) + 1} times`,
  ],
  [/(?<=\. )[a-h]\d?[.)] |(?<=[→+] )(?:\d[a-d]|[a-h]\d)[.):] /g, ''],
  [/(?<=\d ?|\b)rft\b/g, ' rounds for time'],
  [/(?<=^\d\d?)r\b/g, ' rounds'],
  [/(?<=\d)(?: ?x| total| full| big)? +(?=(?:rounds|sets|intervals)\b)/g, ' '],
  [
    /\be(\d\d?(?::\d\d)?) ?(?:min|(?<=:\d\d)mom)(?=x|\b)/g,
    (typed, [, time]) => `every ${time} min `,
  ],
  [/^within(?= \d)/g, 'in'],
  [/^q(?=\d+ ?min)/g, 'every '],
  [/^(\d\d?) (?:reps|repeats)(?= of:?$)/g, '$1 x'],
  [/\b(?:each|every) (station|exercise) is separated by/g, 'between each $1'],
];
