/** Makes a value on first use. Heavy SDKs load this way, so that a cold start pays only for what it needs. */
export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
