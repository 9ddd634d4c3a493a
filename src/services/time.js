// Timers, and the deadline that every network call runs under.

/** Runs a task after a delay, and returns the function that cancels it. */
export function schedule(task, delayMs) {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
}

export const timedOut = () =>
  Object.assign(new Error('No answer in time'), { code: 'deadline-exceeded' });

/** Makes `within(limitMs, promise)`, which gives up on a promise. The work itself may still land. */
export const deadlinesOn = (scheduleTask) => (limitMs, promise) =>
  new Promise((resolve, reject) => {
    const cancel = scheduleTask(() => reject(timedOut()), limitMs);
    promise.then(resolve, reject).finally(cancel);
  });
