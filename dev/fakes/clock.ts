import type { Clock } from '../../src/device/system';
import type { FakeContext } from './context';

/** Keeps ticking after a jump. A jump fires no timer. */
export function createFakeClock({ settings }: FakeContext) {
  const clock: Clock = { getTimeMs: () => Date.now() + settings.get().clockOffsetMs };
  return {
    ...clock,
    setTimeMs: (timeMs: number) => settings.update({ clockOffsetMs: timeMs - Date.now() }),
    /** A negative `durationMs` moves the clock back. */
    advanceBy: (durationMs: number) =>
      settings.update({ clockOffsetMs: settings.get().clockOffsetMs + durationMs }),
  };
}
