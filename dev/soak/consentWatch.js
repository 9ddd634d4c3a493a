// Notices a consent to AI that comes back by itself. Each one that the athlete gives has its own moment.

export function createConsentWatch() {
  const given = new Set();
  const endedOn = new Map();
  let returns = 0;

  return {
    noteGiven: (consent) => given.add(consent),

    /** One device's profile went from the consent `before` to the one `after`. Either may be none. */
    noteChange(device, { before, after }) {
      if (before === after) return;
      const ended = endedOn.get(device) ?? new Set();
      if (after && (ended.has(after) || !given.has(after))) returns += 1;
      endedOn.set(device, ended.add(before));
    },

    returns: () => returns,
  };
}
