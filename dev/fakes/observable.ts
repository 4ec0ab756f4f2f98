export interface Observable<State> {
  get(): State;
  /** Merges `changes` into a new state object and notifies the subscribers. */
  update(changes: Partial<State>): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function createObservable<State extends object>(initialState: State): Observable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Calls `listener` each time the value of `key` changes. Returns the function that unsubscribes. */
export function subscribeToKey<State, Key extends keyof State>(
  observable: Observable<State>,
  key: Key,
  listener: (value: State[Key]) => void,
): () => void {
  let lastValue = observable.get()[key];
  return observable.subscribe(() => {
    const value = observable.get()[key];
    if (value === lastValue) return;
    lastValue = value;
    listener(value);
  });
}
