/** Runs work that is written in steps to its end. */
export function withoutPausing<Result>(steps: Generator<void, Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
