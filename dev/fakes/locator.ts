import { LOCATION_TIMEOUT_MS, type Locator } from '../../src/device/location';
import type { Clock } from '../../src/device/system';
import type { FakeContext } from './context';
import type { Position } from './settings';

export function createFakeLocator({ appProcess, settings }: FakeContext, clock: Clock) {
  const locator: Locator = {
    getFix: () =>
      appProcess.runOperation(async () => {
        const { permissions, position, fixDelayMs } = settings.get();
        if (permissions.location !== 'granted') return null;
        if (fixDelayMs > 0) {
          const delayMs = Math.min(fixDelayMs, LOCATION_TIMEOUT_MS);
          await new Promise((resolve) => setTimeout(resolve, delayMs));
        }
        if (!position || fixDelayMs >= LOCATION_TIMEOUT_MS) return null;
        return { ...position, capturedAt: new Date(clock.getTimeMs()).toISOString() };
      }),
  };

  return {
    ...locator,
    /** With null, a fix fails. */
    setPosition: (position: Position | null) => settings.update({ position }),
  };
}
