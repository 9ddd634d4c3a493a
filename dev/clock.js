// Moves the date for a process or a page. The clock goes on ticking, and timers are left alone.

/** The emulators' time, which nothing here moves. */
export const realNow = () => Math.round(performance.timeOrigin + performance.now());

/** It also runs inside pages, so it uses nothing from outside itself. */
export function shiftClock(byMs) {
  const RealDate = Date;
  const now = () => RealDate.now() + byMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given, as) => Reflect.construct(RealDate, given.length ? given : [now()], as),
    get: (_, key) => (key === 'now' ? now : RealDate[key]),
  });
}
