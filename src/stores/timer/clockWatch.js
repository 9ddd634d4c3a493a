// Notices when the phone's clock is set, by comparing it with a clock that cannot be.

const SLACK_MS = 2000;

export function createClockWatch({ now, uptime }) {
  let offset = now() - uptime();
  let awake = true;

  return {
    // Uptime stops while a phone sleeps, so then only a clock put back can be told from time passing.
    setAwake(isAwake) {
      awake = isAwake;
    },

    /** The time, and the timer event that says so if the clock `wasSet` since the `last` event. */
    look(last) {
      const at = now();
      const byMs = Math.round(at - uptime() - offset);
      offset += byMs;
      if (!last) return { at };
      const seen = byMs < -SLACK_MS || (awake && byMs > SLACK_MS);
      const wentBack = at < (last.to ?? last.at);
      return {
        at,
        wasSet: (seen || wentBack) && { type: 'clockSet', at: seen ? at - byMs : at, to: at },
      };
    },
  };
}
