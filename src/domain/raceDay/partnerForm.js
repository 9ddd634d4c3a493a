// A Doubles partner while they are being edited: a name, times as the text typed, and chosen shares.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import sum from 'lodash/sum.js';
import { METRICS } from '../../data/race.js';
import { durationText, readDuration } from '../../utils/durations.js';
import { halfEach, singlesOf, teamSec } from '../race/doubles.js';
import { checkForm } from '../records/fields.js';
import { Partner } from '../records/profileSchemas.js';
import { FIVE_K_M } from '../scoreboard/pair.js';
import { describeChange } from '../scoreboard/wording.js';
import { judgeOver, judgeTimeText } from '../targets/setupChecks.js';

/** The label of each time that can be given. */
export const PARTNER_TIMES = {
  fiveK: '5 km run',
  ...mapValues(METRICS, 'short'),
  raceTotal: 'Singles race',
};

export function partnerFormFrom(partner) {
  const seconds = { ...partner?.timesSec, fiveK: partner?.fiveKSec };
  return {
    name: partner?.name ?? '',
    kind: partner?.kind ?? 'fresh',
    times: mapValues(PARTNER_TIMES, (_, key) => durationText(seconds[key])),
    shares: partner?.shares ?? {},
  };
}

/** What `judgeTime` says of one of the partner's times. */
export function judgePartnerTime(key, { text, division }) {
  const form = { division: singlesOf(division) };
  if (key !== 'fiveK') return judgeTimeText(key, text, form);
  const sec = readDuration(text).value;
  return sec
    ? judgeOver('run1k', { sec, distanceM: FIVE_K_M, form })
    : judgeTimeText('run1k', text, form);
}

/** { partner, nameError, faultyTime }. What is in error is left out, so `partner` can always be previewed. */
export function readPartnerForm({ name, kind, times, shares }, division) {
  const isFaulty = (key) => judgePartnerTime(key, { text: times[key], division })?.error;
  const { fiveK: fiveKSec = null, ...timesSec } = pickBy(
    mapValues(times, (text, key) => !isFaulty(key) && readDuration(text).value),
  );
  const partner = { name: name.trim(), kind, fiveKSec, timesSec, shares };
  return {
    partner: { ...partner, name: partner.name || 'Partner' },
    nameError: checkForm(Partner, partner).errors?.name,
    faultyTime: Object.keys(times).find(isFaulty),
  };
}

/** "0:50 faster than half each". */
export function describeSharing({ stations }) {
  const gains = Object.entries(stations).map(
    ([code, shared]) => teamSec(code, { ...shared, ...halfEach(code, shared) }) - shared.sec,
  );
  const sec = sum(gains);
  return sec ? `${describeChange(-sec)} than half each` : 'As fast as half each';
}
