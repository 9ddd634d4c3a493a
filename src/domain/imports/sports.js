// What a watch's name for a sport means here: an exercise, a type of session, or neither.
import lowerCase from 'lodash/lowerCase.js';
import upperFirst from 'lodash/upperFirst.js';

const SPORTS = [
  [/treadmill/, { exerciseId: 'run', type: 'run', title: 'Treadmill run' }],
  [/trail run|running trail/, { exerciseId: 'trailRun', type: 'run' }],
  [/\b(run|running|jog|jogging)\b/, { exerciseId: 'run', type: 'run' }],
  [/\b(row|rowing|rower)\b/, { exerciseId: 'row', type: 'stations' }],
  [/indoor skiing|ski ?erg/, { exerciseId: 'skiErg', type: 'stations' }],
  [/\b(cycling|biking|bike|ride|spin)\b/, { exerciseId: 'bike', type: null }],
  [/\b(walk|walking|hike|hiking)\b/, { exerciseId: 'walk', type: 'recovery' }],
  [/\bswim/, { exerciseId: 'swim', type: null }],
  [/elliptical/, { exerciseId: 'elliptical', type: null }],
  [/stair/, { exerciseId: 'stairClimber', type: null }],
  [/strength|weight/, { type: 'strength', title: 'Strength' }],
  [/yoga|pilates|flexibility/, { type: 'recovery', title: 'Mobility' }],
  [
    /hiit|cardio|hyrox|cross ?fit|^(training|fitness equipment)( generic)?$/,
    { type: 'mixed', title: 'Workout' },
  ],
];

export const knownSport = (words) => SPORTS.find(([name]) => name.test(lowerCase(words)))?.[1];

/** { exerciseId, type, title }, of which an unknown sport has only the title. */
export const sportOf = (words) =>
  knownSport(words) ?? {
    type: null,
    title:
      upperFirst(
        lowerCase(words)
          .replace(/\b(generic|other|all|\d+)\b/g, '')
          .trim(),
      ) || 'Other activity',
  };
