import {logFailure} from './log';

/** Takes every step in turn, whichever of them fail, and then throws the first failure. */
export async function tryAll(
  ...steps: (() => Promise<unknown>)[]
): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (failure) {
      failures.push(failure);
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}

/** For `flatMap` over a list's records. One that cannot be read is logged and left out. */
export function unlessDamaged<Value>(path: string, read: () => Value): Value[] {
  try {
    return [read()];
  } catch (failure) {
    logFailure(path, failure);
    return [];
  }
}
