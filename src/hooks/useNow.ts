import { useEffect, useState } from 'react';

import { useDevice } from './useEnvironment';

/** Returns the phone's time in epoch milliseconds, renewed each `intervalMs` and on foreground. */
export function useNow(intervalMs: number): number {
  const { clock, system } = useDevice();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateNow = () => setNowMs(clock.getTimeMs());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = system.subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs, system]);

  return nowMs;
}
