// Why an AI request can fail, in words that the server and the app both use.

const MESSAGES = {
  signedOut: 'Your sign-in has expired. Sign in again to use AI.',
  closed: 'This account is closed, so it can’t use AI.',
  consent: 'AI is switched off for this account. Allow it in Settings, then try again.',
  allowance: 'You have used today’s AI allowance.',
  busy: 'The AI is too busy just now. Try again in a few minutes.',
  outdated: 'Update Sledline to keep using AI. Your training is safe.',
  settings: 'AI is not set up on this server yet.',
  stopped: 'This request was stopped.',
  tooLarge: 'This request is too large to send.',
  invalid: 'The server could not read this request. Update the app and try again.',
  model: 'The AI stopped before it finished. Try again in a moment.',
  server: 'Something went wrong on our side. Try again in a moment.',
  network: 'The connection dropped. Check it and try again.',
};

/** A failure whose message is safe to show and to send. No other error's text leaves the server. */
export class AiFailure extends Error {
  name = 'AiFailure';

  constructor(code, message = MESSAGES[code]) {
    super(message);
    this.code = code;
  }

  /** Whether asking again is no use until the athlete has signed in again. */
  get needsSignIn() {
    return this.code === 'signedOut';
  }
}
