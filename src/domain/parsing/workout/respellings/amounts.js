// Other ways to write a count, a distance, a time, a pace or a ladder.
import { DICTATED } from '../../lines.js';

const repsOfLift = (typed, [, kind]) =>
  ` x ${['single', 'double', 'triple'].indexOf(kind) + 1} reps`;

export const AMOUNTS = [
  [/(?<=[\d ]\/)\.(?=\d)/g, '0.'],
  [/(?<=\d-\d+),? and (?=\d+ rep)/g, '-'],
  [/(?<=\d, \d+),? and (?=\d+ ?(?:rep|cal|m\b))/g, ', '],
  [/(?<=x ?|[a-z] )(\d+) ?\+ ?\1(?![\d.+]| ?[a-z+])(?<!kg \S+)/g, '$1 e/s'],
  [/(?<=\d ?(?:s|secs?|m)? ?)es\b(?<=[\d ]es)|(?<=[a-z]s )es$/g, ' e/s'],
  [
    /\bas many (?!r(?:ound|ep)s (?:as|and|&)|times|rounds\b|laps)(?:reps of )?([a-z -]+?) as (?:possible|you can)/g,
    'max $1',
  ],
  [/\d+(?: ?[>→] ?\d+){2,}/g, (steps) => steps.match(/\d+/g).join('-')],
  [
    /\d+ reps(?: of each[a-z ]*)?(?:, then \d+){2,}(?:,? (?:all the way )?down to \d+)?/g,
    (steps) =>
      `${steps
        .match(/\d+/g)
        .join('-')
        .replace(/-(?=\d+$)/, steps.includes('down') ? '...' : '-')} reps`,
  ],
  [/(?<=\b\d)\.(?=[0-5]\d ?(?:\/|per) ?(?:km|mi))/g, ':'],
  [/(?<=\d) ?per ?cent\b/g, '%'],
  [/(?<=^[\d,.]+ ?(?:k?m|mtrs?|mi))\.(?=:| [a-z-])/g, ''],
  [/(?<=(?:^|[,(]|with) ?)(\d) ?min (\d\d)(?= re[sc])/g, '$1:$2'],
  [/(?<=\d ?x ?(?:[2468]|1[026])00)s\b/g, 'm'],
  [/^\d+(?:(?: \d+){2,}|(?:\.\d+){3,})(?=:?$| reps)/g, (steps) => steps.replace(/\D/g, '-')],
  [/(?<=\d )both sides/g, 'e/s'],
  [/(?<=clean|snatch|jerk|squat|lift|press),? (single|double|triple)s\b/g, repsOfLift],
  [/^mile(?= ?@| at | run)/g, '1 mile'],
  [/(?<=\d) ?x (?=cal)/g, ' '],
  [/(?<=\d ?(?:k?m|min\w*)(?: [a-z]+)?,?) as(?::|(?= \d+ ?x))/g, ':'],
  [/(?<=\d['’]|:\d\d|\d ?(?:min|s|sec) )r\b(?! ?\d)/g, ' rest'],
  [/^\((\d+ ?(?:min|sec|k?m\b)[^()]*, \d+ ?(?:min|sec|k?m\b)[^()]*)\)$/g, '$1'],
  ...DICTATED,
  [/(?<![\w)]):(?=\d\d\b)/g, '0:'],
  [/(?<=\b0:\d\d) ?sec(?:ond)?s?\b\.?/g, ''],
  [/(?<=\d ?(?:sec|min))\.(?=[a-z])/g, ' '],
  [
    /(?<=(?:\d|\b)(?:sec|min|hr|ft|lb|lbs(?=\. [a-z])|cal|rd|alt|approx|max|incl|ea|yd|rev|rec(?=\. ?\d)))\.(?! rest \d| \d+ ?x| x ?\d+$| repeat)/g,
    '',
  ],
  [/(?<=(?:^|[^\d x]|[a-wyz] )\d) (?=000 ?m)/g, ''],
  [/(?<![\d,])\d+(?:,\d{1,3}){2,}/g, (list) => list.replaceAll(',', '-')],
  // The 10 of "12 min 10 burpees" is not seconds.
  [/(?<=\d ?min(?:ute)?s?) (?=\d\d (?![sm]\b|sec|pace|each|per|rest)[a-z])/g, ' , '],
  [/(?<=\d:\d\d) ?(?=(?:km|mi|mile) pace)/g, '/'],
  [/\b(\d+) ?(?:l|left) ?[/+,] ?\1 ?(?:r|right)\b/g, '$1 e/s'],
  [/^(\d+) ?\+ ?\1(?= [a-z]{2})(?! min| sec)/g, '$1 e/s'],
  [/\b(?:r ?[/+&] ?l|l ?[/+&] ?r)\b(?! ?=)/g, 'e/s'],
];
