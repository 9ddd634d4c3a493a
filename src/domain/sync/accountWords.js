// What the athlete is told when signing in, opening an account or deleting it does not go to plan.
import { countOf } from '../../utils/words.js';

const SIGN_IN_ERRORS = new Map([
  ['deadline-exceeded', 'Signing in took too long. Check your connection and try again.'],
  ['auth/network-request-failed', 'Signing in needs a connection. Check yours and try again.'],
  ['auth/user-disabled', 'This account has been disabled.'],
  ['auth/popup-blocked', 'Your browser blocked the sign-in window. Allow pop-ups and try again.'],
  ['PLAY_SERVICES_NOT_AVAILABLE', 'Signing in needs Google Play services on this phone.'],
]);

export const signInError = (code) =>
  SIGN_IN_ERRORS.get(code) ?? 'You could not be signed in. Try again.';

export const NOT_OPENED = {
  unreachable: 'Your account could not be reached. Check your connection and try again.',
  failed: 'An error stopped your account from opening. Try again.',
  storage: 'This device’s storage could not be read. Try again.',
  newer:
    'A later version of Sledline saved your profile. Update the app to open it. Nothing is lost.',
  damaged:
    'This version of Sledline cannot read your profile, and has left it as it is. Update the app, or try again later.',
};

export const NOT_DELETED = {
  offline: 'Deleting your account needs a connection. Nothing was deleted.',
  unconfirmed: 'Apple did not confirm the request, so nothing was deleted.',
  untouched: 'The server did not take the request. Your account and all its data are still there.',
  unfinished: 'Deleting has not finished. Check your connection and try again.',
};

/** What the sign-in screen says about the way the last athlete left. */
export const PARTINGS = {
  expired: (unsynced) => ({
    title: 'Your sign-in has ended',
    detail: `Sign in again to ${unsynced ? `sync ${countOf(unsynced, 'change')}` : 'carry on'}.`,
  }),
  deletedElsewhere: {
    title: 'Your account was deleted',
    detail: 'Everything it had on this device has been removed too.',
  },
  notDeleted: {
    title: 'Nothing was deleted',
    detail: 'Your account and all its data are still there. Sign in to delete them.',
  },
  maybeDeleted: {
    title: 'Deleting did not finish',
    detail: 'Your data may still be in your account. Sign in to check, and to finish deleting it.',
  },
};
