// Consent to AI is kept on the profile, but no other edit of the profile can change it.
import pick from 'lodash/pick.js';
import { patch } from '../records/changes.js';
import { mergeAsOne } from './merge.js';

// A withdrawal leaves its moment, so that it still beats a consent that another device gave unaware.
const FIELDS = ['aiConsentAt', 'aiWithdrawnAt'];

/** The one change that gives or withdraws consent. */
export const consentChange = (profile, { given, now }) =>
  patch(
    'profile',
    profile,
    given ? { aiConsentAt: now } : { aiConsentAt: null, aiWithdrawnAt: now },
  );

export const consentOf = (profile) => pick(profile, FIELDS);

/**
 * The consent that stands between two devices' profiles. Where both may have changed it, it is off
 * if either has it off, and otherwise the later one.
 */
export function mergeConsent(sides) {
  const [mine, theirs] = [sides.mine, sides.theirs].map((side) => side.aiConsentAt ?? Infinity);
  return mergeAsOne(sides, { names: FIELDS, winner: mine > theirs ? 'mine' : 'theirs' });
}
