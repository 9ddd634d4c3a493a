// Reads the activities of a TCX file from their laps.
import mean from 'lodash/mean.js';
import { addUp } from './laps.js';
import { UnreadableFile } from './limits.js';
import { knownSport, sportOf } from './sports.js';
import { all, momentOf, numberAt, rootOf, textAt } from './xml.js';

function readLaps(nodes) {
  const areMeasured = nodes.some((lap) => numberAt(lap, 'DistanceMeters'));
  let reachedM = 0;
  return nodes.map((lap, index) => {
    const points = all(lap, 'Track', 'Trackpoint');
    const valuesAt = (...path) => points.map((point) => numberAt(point, ...path)).filter(Boolean);
    const timeOf = (point) => point && momentOf(textAt(point, 'Time'));
    const startedAt = momentOf(lap.attributes.StartTime) ?? timeOf(points[0]);
    const endedAt = momentOf(nodes[index + 1]?.attributes.StartTime) ?? timeOf(points.at(-1));
    const spanSec = startedAt && endedAt ? (endedAt - startedAt) / 1000 : 0;
    const durationSec = numberAt(lap, 'TotalTimeSeconds') || spanSec;

    // Points count on from the start of the activity, or with some makers from the start of the lap.
    const lastM = valuesAt('DistanceMeters').at(-1) ?? reachedM;
    const trackedM = lastM < reachedM ? lastM : lastM - reachedM;
    reachedM = lastM;
    return {
      startedAt,
      durationSec,
      elapsedSec: Math.max(durationSec, spanSec),
      distanceM: areMeasured ? numberAt(lap, 'DistanceMeters') : trackedM,
      heartRate:
        numberAt(lap, 'AverageHeartRateBpm', 'Value') || mean(valuesAt('HeartRateBpm', 'Value')),
      isAutomatic: /^(Distance|Location|Time)$/.test(textAt(lap, 'TriggerMethod')),
      isRest: textAt(lap, 'Intensity') === 'Resting',
    };
  });
}

function readActivity(node) {
  const laps = readLaps(all(node, 'Lap'));
  const named = node.attributes.Sport ?? '';
  const hints = [textAt(node, 'Training', 'Plan', 'Name'), textAt(node, 'Creator', 'Name')];
  return {
    from: 'tcx',
    startedAt: laps[0]?.startedAt ?? momentOf(textAt(node, 'Id')),
    note: textAt(node, 'Notes'),
    parts: [
      {
        ...addUp(laps),
        laps,
        sport: [named, ...hints].map(knownSport).find(Boolean) ?? sportOf(named),
      },
    ],
  };
}

export function readTcx(text) {
  const root = rootOf(text, 'TrainingCenterDatabase');
  const inSessions = (leg) => all(root, 'Activities', 'MultiSportSession', leg, 'Activity');
  const nodes = [
    ...all(root, 'Activities', 'Activity'),
    ...['FirstSport', 'NextSport'].flatMap(inSessions),
  ];
  if (nodes.length === 0)
    throw new UnreadableFile('it is a course or a planned workout, not a recorded activity');
  return nodes.map(readActivity);
}
