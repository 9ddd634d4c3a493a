// How each piece of evidence moves the parts of the projection. `parts` is where they stand, and
// `proven` where a race, a test or a baseline last put them. Nothing that is shared out among
// parts reads training saved after it, which is why no such save can slow the projection.
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { SPLIT_METRICS, sumSplits } from '../race/curves.js';
import { splitsOfRace } from '../race/projection.js';
import { currentSince, raceDayTimes } from './evidence.js';
import { partnerPace, racesAsPair } from './pair.js';

// Splits that leave the others less than this share of their usual time do not fit their total.
const LEAST_ROOM = 0.5;

/** A part's `behind` lists the other logs without which it would stand elsewhere. */
export const newLedger = (athlete) => ({
  division: athlete.division,
  partnerRunSec: racesAsPair(athlete) ? partnerPace(athlete) : 0,
  anchor: null,
  lastRace: null,
  baselineMetrics: [],
  proven: {},
  training: [],
  parts: {},
});

const timesOf = (efforts) => mapValues(efforts, 'raceDaySec');
const logIdsOf = (efforts) =>
  Object.values(efforts).flatMap((each) => [each.logId, each.beatLogId]);
const excessOver = (others, times) =>
  mapValues(times, (sec, key) => Math.max(0, sec - others[key]));

function scaleTo(splits, totalSec) {
  const factor = totalSec / (sumSplits(splits) || 1);
  return mapValues(splits, (sec) => sec * factor);
}

/** Every segment of a result. The untimed ones share what is left, shaped by the efforts `known`. */
function segmentsOf({ totalSec, efforts }, { division, known, partnerRunSec }) {
  const timed = raceDayTimes(efforts);
  const leftSec = totalSec - sumSplits(timed);
  if (efforts.length === SPLIT_METRICS.length && leftSec >= 0)
    return { ...timed, transitions: leftSec };
  const form = timesOf(known);
  if (partnerRunSec > (form.run1k ?? 0)) form.run1k = partnerRunSec;
  const likely = splitsOfRace(division, { raceSec: totalSec, timed: { ...form, ...timed } });
  const untimed = omit(likely, Object.keys(timed));
  return leftSec < sumSplits(omit(untimed, 'transitions')) * LEAST_ROOM
    ? scaleTo(likely, totalSec)
    : { ...timed, ...scaleTo(untimed, leftSec) };
}

/** What the athlete had shown by a result, so that showing it again afterwards is no gain. */
function formAt(result, ledger) {
  const { proven, training } = ledger;
  const known = { ...proven };
  if (training.length === 0) return known;
  const best = segmentsOf(result, { ...ledger, known });
  const since = currentSince(result.date);
  const shown = takeRightWhile(training, ({ date }) => date >= since)
    .filter(({ createdAt }) => createdAt <= result.createdAt)
    .flatMap(({ efforts }) => efforts);
  for (const effort of shown) {
    if (effort.raceDaySec >= best[effort.metric]) continue;
    best[effort.metric] = effort.raceDaySec;
    known[effort.metric] = effort;
  }
  return known;
}

function standOn(ledger, result) {
  const { source, date, logId } = result;
  const known = formAt(result, ledger);
  const segments = segmentsOf(result, { ...ledger, known });
  const beatLogId = source === 'simulation' && ledger.lastRace?.logId;
  const splits = keyBy(
    result.efforts.map((effort) => ({ ...effort, beatLogId })),
    'metric',
  );
  const isWhole = result.efforts.length === SPLIT_METRICS.length;
  const logIds = [logId, ...logIdsOf(ledger.proven), ...logIdsOf(known)];
  ledger.anchor = { ...result, segments, logIds };
  Object.assign(ledger.proven, splits);
  if (source === 'race') ledger.lastRace = result;
  ledger.parts = mapValues(segments, (sec, metric) => {
    const isOwn = isWhole || metric in splits;
    const estimated = !isOwn && metric in known;
    return { sec, source, date, logId, estimated, assumed: !isOwn && !estimated, behind: [] };
  });
}

/** The time lost falls on the parts that were slower, so the quicker ones gain nothing. */
function meetHalfWay(ledger, simulation) {
  const { segments, totalSec } = ledger.anchor;
  const slower = excessOver(segments, segmentsOf(simulation, { ...ledger, known: ledger.proven }));
  const lost = scaleTo(slower, simulation.totalSec - totalSec);
  const { source, date, logId } = simulation;
  const timed = raceDayTimes(simulation.efforts);
  ledger.anchor.logIds.push(logId, ...logIdsOf(ledger.proven));
  ledger.parts = mapValues(ledger.parts, (part, metric) => {
    const sec = (part.sec + segments[metric] + lost[metric]) / 2;
    const assumed = part.assumed && !(metric in timed);
    const behind = [...part.behind, part.logId];
    const moved = Math.abs(sec - part.sec) >= 1 && { source, date, logId, effort: null };
    return { ...part, ...moved, sec, assumed, behind };
  });
}

function setPart(ledger, effort, { sec = effort.raceDaySec, source, behind }) {
  const { metric, kind, date, logId } = effort;
  if (metric === 'run1k' && ledger.anchor && sec < ledger.partnerRunSec) {
    // A pair runs together, so a quicker run alone gains nothing beyond the partner's pace.
    const paced = {
      sec: ledger.partnerRunSec,
      source: 'pair',
      date,
      logId,
      estimated: true,
      behind,
    };
    if (paced.sec < ledger.parts.run1k.sec) ledger.parts.run1k = paced;
    return;
  }
  ledger.parts[metric] = { sec, source, date, logId, effort, estimated: kind === 'fresh', behind };
}

function prove(ledger, effort, source) {
  ledger.proven[effort.metric] = effort;
  if (source === 'baseline') ledger.baselineMetrics.push(effort.metric);
  setPart(ledger, effort, { source, behind: [effort.logId] });
}

function improve(ledger, effort, { sec = effort.raceDaySec, logIds = [] } = {}) {
  const part = ledger.parts[effort.metric];
  if (part?.sec < sec) return;
  setPart(ledger, effort, { sec, source: 'training', behind: logIds.concat(part?.behind ?? []) });
}

/** Part of a simulation gains only what its quick splits have left after paying for its slow ones. */
function improveTogether(ledger, { efforts }) {
  const times = raceDayTimes(efforts);
  const before = pick(ledger.anchor?.segments ?? timesOf(ledger.proven), Object.keys(times));
  const netSec = sumSplits(before) - sumSplits(pick(times, Object.keys(before)));
  if (netSec < 0) return;
  const gained = scaleTo(excessOver(times, before), netSec);
  for (const effort of efforts) {
    const { metric } = effort;
    const sec = metric in before ? before[metric] - gained[metric] : times[metric];
    if (gained[metric] !== 0) improve(ledger, effort, { sec, logIds: logIdsOf(ledger.proven) });
  }
}

// Beside another test, a run of any other distance is most likely the warm-up.
const isWarmUp = ({ metric, amount }, efforts) =>
  metric === 'run1k' && amount && efforts.length > 1;

/** Enters the next piece of evidence, in place: a long history has thousands. */
export function enter(ledger, evidence) {
  const { source, efforts, totalSec } = evidence;
  if (totalSec) {
    const isSlower = source === 'simulation' && totalSec > ledger.anchor?.totalSec;
    (isSlower ? meetHalfWay : standOn)(ledger, evidence);
  } else if (source === 'simulation') {
    improveTogether(ledger, evidence);
  } else {
    if (source === 'training') ledger.training.push(evidence);
    for (const effort of efforts) {
      if (source === 'training' || isWarmUp(effort, efforts)) improve(ledger, effort);
      else prove(ledger, effort, source);
    }
  }
}
