/** Lets every promise that is ready run its handlers. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/**
 * A clock for the delivery state machines that moves only when told to. `error` is how wrong the device is, until
 * `observe` corrects it. As on a phone, timers count elapsed time and take no notice of corrections.
 */
export function createFakeClock(start, { error = 0 } = {}) {
  const timers = new Set();
  let elapsed = 0;
  let offset = error;

  return {
    now: () => start + elapsed + offset,
    trueNow: () => start + elapsed,
    observe(serverTime) {
      offset = serverTime - start - elapsed;
    },
    after(ms, run) {
      const timer = { due: elapsed + ms, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    timerCount: () => timers.size,
    /** Time passes with no timer running, as while a phone sleeps. */
    sleep(ms) {
      elapsed += ms;
    },
    async advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        elapsed = Math.max(elapsed, next.due);
        timers.delete(next);
        next.run();
      }
      elapsed = end;
    },
  };
}
