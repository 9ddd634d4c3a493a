// What saving the setup form writes.
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import without from 'lodash/without.js';
import { METRICS } from '../../data/race.js';
import { toDay } from '../../utils/days.js';
import { comparesAcross } from '../race/standards.js';
import { patch, put } from '../records/changes.js';
import { PROFILE_ID } from '../records/profileSchemas.js';
import { baselineFields, baselineIn, baselinesHeld } from './baselines.js';
import { moveTargets } from './divisionChange.js';
import { choicesOf, setupFormOf, storedTimes } from './setupForm.js';
import { targetChanges } from './targets.js';

const PROFILE_FIELDS = [
  'weightUnit',
  'distanceUnit',
  'division',
  'raceDate',
  'racesDone',
  'lifting',
];

// A fresh time over the same work is simply superseded. Any other still belongs to its division.
const outlives = (time, { metric, division }) =>
  time.division !== division &&
  (time.kind === 'raceDay' || !comparesAcross({ metric }, { from: time.division, to: division }));

/** The form's choices with what it does not show: each baseline's day and division, and all aside. */
function choicesToStore(form, { profile, targets: stored, today }) {
  const { division } = form;
  const targets = moveTargets(stored, { from: profile?.division, to: division });
  const choices = choicesOf(form);
  const untouched = choicesOf(setupFormOf({ profile: form, targets })).baselines;
  const { recent } = storedTimes(targets, division);
  const dated = (time, metric) => ({
    ...time,
    date: recent[metric]?.sec === time.sec ? recent[metric].date : today,
  });
  const sorted = mapValues(METRICS, (_, metric) => {
    const held = baselinesHeld(targets.get(metric), division);
    const before = baselineIn(division, { metric, held });
    const typed = choices.baselines[metric];
    const isSame = isEqual(typed, untouched[metric]);
    const time = isSame ? before : typed && { ...dated(typed, metric), division };
    const isOfRace = time?.kind === 'raceDay' && choices.baselines.raceTotal;
    const keepsBefore = typed && before && !isSame && outlives(before, { metric, division });
    // A recent kilometre stays where it is while the race's split that displaced it waits aside.
    const other = isSame && typed && !before ? recent[metric] : choices.others[metric];
    return {
      other: other && dated(other, metric),
      baseline: isOfRace ? { ...time, date: form.racedOn } : time,
      aside: {
        baselines: keepsBefore ? held : without(held, before),
        goals: targets.get(metric)?.goalsAside,
      },
    };
  });
  return {
    ...choices,
    baselines: mapValues(sorted, 'baseline'),
    others: mapValues(sorted, 'other'),
    aside: mapValues(sorted, 'aside'),
  };
}

/** The baselines that saving would leave, as targets by metric, before there is any goal. */
export function baselinesAsSaved(form, account) {
  const { baselines, others } = choicesToStore(form, account);
  const targetOf = (time, metric) => ({
    ...baselineFields(metric, time),
    otherBaseline: others[metric],
  });
  return new Map(Object.entries(mapValues(baselines, targetOf)));
}

function profileChanges(form, { profile, now }) {
  const fields = { ...pick(form, PROFILE_FIELDS), displayName: form.displayName.trim() };
  if (!profile) {
    return [put('profile', { ...fields, id: PROFILE_ID, onboardedAt: now, createdAt: now })];
  }
  const changed = pickBy(fields, (value, field) => value !== profile[field]);
  return isMatch(profile, fields) ? [] : [patch('profile', profile, changed)];
}

/** The changes that save a checked form. What is left as it was is not written again. */
export function setupChanges(form, { profile, targets, now }) {
  const choices = choicesToStore(form, { profile, targets, today: toDay(now) });
  function differs({ record }) {
    const stored = targets.get(record.id);
    const named = stored?.baselineSec && {
      baselineDivision: stored.baselineDivision ?? form.division,
    };
    return !isEqual(record, pick({ ...stored, ...named }, Object.keys(record)));
  }
  // The profile is last, because an account with a profile is taken to have its targets.
  return [...targetChanges(choices).filter(differs), ...profileChanges(form, { profile, now })];
}
