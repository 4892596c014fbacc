import {detectCrisisInSteps} from '../../../domain/safety/detection/detectCrisis';
import {nextTurn} from '../core/nextTurn';

const HALF_A_FRAME = 8;

/** `detectCrisis`, in slices between which the screen draws and takes touches. */
export async function detectInBackground(text: string): Promise<boolean> {
  const steps = detectCrisisInSteps(text);
  for (;;) {
    await nextTurn();
    const sliceEnd = performance.now() + HALF_A_FRAME;
    do {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    } while (performance.now() < sliceEnd);
  }
}
