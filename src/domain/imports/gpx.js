// Measures the tracks of a GPX file. No position outlives this reading.
import mean from 'lodash/mean.js';
import { within } from '../../utils/numbers.js';
import { UnreadableFile } from './limits.js';
import { knownSport, sportOf } from './sports.js';
import { all, momentOf, numberAt, rootOf, textAt } from './xml.js';

const EARTH_M = 6_371_000;
const RADIANS = Math.PI / 180;
// A gap this long in which the athlete got nowhere is a stopped watch.
const PAUSE = { sec: 30, metresPerSec: 0.5 };
const RUN_METRES_PER_SEC = { least: 1.7, most: 5.3 };
const STRAVA_TYPES = { 1: 'ride', 4: 'hike', 9: 'run', 10: 'walk' };
const UNNAMED_RUN = { type: null, title: 'Track at running speed', likelyId: 'run' };

function metresBetween(from, to) {
  const across = (to.lon - from.lon) * RADIANS;
  const half =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * Math.sin(across / 2) ** 2;
  return 2 * EARTH_M * Math.asin(Math.sqrt(half)) || 0;
}

const readPoint = (node) => ({
  lat: Number(node.attributes.lat),
  lon: Number(node.attributes.lon),
  at: momentOf(textAt(node, 'time')),
  heartRate:
    numberAt(node, 'extensions', 'TrackPointExtension', 'hr') || numberAt(node, 'extensions', 'hr'),
});

function measure(segments) {
  const total = { distanceM: 0, durationSec: 0 };
  for (const points of segments) {
    let fix = null;
    points.forEach((point, index) => {
      const hasFix = point.lat || point.lon;
      const metres = fix && hasFix ? metresBetween(fix, point) : 0;
      const seconds = index && (point.at - points[index - 1].at) / 1000;
      if (hasFix) fix = point;
      if (seconds > PAUSE.sec && metres / seconds < PAUSE.metresPerSec) return;
      total.distanceM += metres;
      total.durationSec += seconds;
    });
  }
  return total;
}

function sportOfTrack(track, { distanceM, durationSec }) {
  const type = textAt(track, 'type');
  const couldBeRun = within(distanceM / durationSec, RUN_METRES_PER_SEC);
  return (
    knownSport(STRAVA_TYPES[Number(type)] ?? type) ??
    (/[a-z]/i.test(type) ? sportOf(type) : knownSport(textAt(track, 'name'))) ??
    // It may be a slow ride, so the preview offers the guess for checking.
    (couldBeRun ? UNNAMED_RUN : sportOf(''))
  );
}

function readTrack(track) {
  const segments = all(track, 'trkseg').map((segment) =>
    all(segment, 'trkpt')
      .map(readPoint)
      .filter(({ at }) => at),
  );
  const points = segments.flat();
  if (points.length < 2) return [];
  const total = measure(segments);
  const part = {
    ...total,
    sport: sportOfTrack(track, total),
    elapsedSec: (points.at(-1).at - points[0].at) / 1000,
    heartRate: mean(points.map(({ heartRate }) => heartRate).filter(Boolean)),
    laps: [],
  };
  return { from: 'gpx', startedAt: points[0].at, title: textAt(track, 'name'), parts: [part] };
}

export function readGpx(text) {
  const activities = all(rootOf(text, 'gpx'), 'trk').flatMap(readTrack);
  if (activities.length === 0)
    throw new UnreadableFile('it is a route with no times, not a recorded activity');
  return activities;
}
