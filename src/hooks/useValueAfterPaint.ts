import { useEffect, useState } from 'react';

/**
 * Returns `value`, following each change only after the next frame is painted. With
 * `useDeferredValue` the follow-up render can still start before that frame, and delay it.
 */
export function useValueAfterPaint<Value>(value: Value, initialValue = value): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPaintedValue(value), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);

  return paintedValue;
}
