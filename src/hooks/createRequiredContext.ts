import { createContext, useContext } from 'react';

/** Returns a context and its hook, which throws when no ancestor provides a value. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`No ancestor provides ${contextName}`);
    }
    return value;
  }

  return [Context, useRequiredValue] as const;
}
