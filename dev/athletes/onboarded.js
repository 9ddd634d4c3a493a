// The records of an athlete who has just finished onboarding.
import { put } from '../../src/domain/records/changes.js';
import { PROFILE_ID } from '../../src/domain/records/profileSchemas.js';
import { targetChanges } from '../../src/domain/targets/targets.js';
import { toDate, toDay } from '../../src/utils/days.js';

export function onboardedAthlete({
  today = toDay(Date.now()),
  division = 'openMen',
  goalSec = 5100,
  baselines = { run1k: { sec: 260, kind: 'fresh' } },
  others,
  ...profile
} = {}) {
  const onboardedAt = toDate(today).getTime();
  return [
    put('profile', {
      id: PROFILE_ID,
      displayName: 'Sam',
      weightUnit: 'kg',
      distanceUnit: 'km',
      division,
      raceDate: null,
      onboardedAt,
      createdAt: onboardedAt,
      ...profile,
    }),
    ...targetChanges({ division, goalSec, baselines, others }),
  ];
}
