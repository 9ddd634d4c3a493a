// What a server keeps between calls: its rate limit, and its queue.

export function createTraffic({ callsPerMinute, minuteMs }) {
  let minute = { endsAt: 0, calls: 0 };
  let queue = Promise.resolve();

  return {
    /** Counts a call. Once a minute's calls are used, the rest of that minute is refused. */
    isOverLimit() {
      if (Date.now() >= minute.endsAt) minute = { endsAt: Date.now() + minuteMs, calls: 0 };
      return ++minute.calls > callsPerMinute;
    },

    /** Resolves once every earlier call has left the queue, to the way for this one to leave it. */
    takeTurn() {
      const ahead = queue;
      let leave;
      queue = new Promise((resolve) => (leave = resolve));
      return ahead.then(() => leave);
    },
  };
}
