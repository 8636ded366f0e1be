import { setImmediate } from 'node:timers/promises';
import FakeTimers from '@sinonjs/fake-timers';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const START_AT = Date.UTC(2027, 0, 10);

const MAX_WAIT_MS = HOUR_MS;
// setTimeout treats a longer delay as 1 ms.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Replaces the global timers and clocks until `uninstall()`. It also works outside Jest. */
export function installVirtualTime() {
  const clock = FakeTimers.withGlobal(globalThis).install({
    now: START_AT,
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  });

  async function runTimersUntil(isDone) {
    await setImmediate();
    while (!isDone()) {
      clock.next();
      await setImmediate();
    }
  }

  /** Runs each timer that is due within `durationMs`, and the promises that follow from it. */
  async function advance(durationMs) {
    let hasElapsed = false;
    setTimeout(
      () => {
        hasElapsed = true;
      },
      Math.min(durationMs, MAX_TIMER_DELAY_MS),
    );
    await runTimersUntil(() => hasElapsed);
    if (durationMs > MAX_TIMER_DELAY_MS) {
      await advance(durationMs - MAX_TIMER_DELAY_MS);
    }
  }

  /** Advances time until `promise` settles, and resolves like it. */
  async function waitFor(promise) {
    let timer;
    let isSettled = false;
    const timeout = new Promise((_resolve, reject) => {
      const error = new Error(`waitFor timed out after ${MAX_WAIT_MS} virtual ms`);
      timer = setTimeout(() => reject(error), MAX_WAIT_MS);
    });
    const result = Promise.race([promise, timeout]);
    const markSettled = () => {
      isSettled = true;
    };
    result.then(markSettled, markSettled);
    await runTimersUntil(() => isSettled);
    clearTimeout(timer);
    return result;
  }

  return { advance, waitFor, uninstall: () => clock.uninstall() };
}
