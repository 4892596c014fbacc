/** A value whose listeners are called at once, and again on each change. */
export function observable<Value>(value: Value) {
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach(listener => listener(next));
    },
    watch(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
  };
}

export type Observable<Value> = ReturnType<typeof observable<Value>>;
