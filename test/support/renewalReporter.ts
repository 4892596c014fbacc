import {basename} from 'node:path';
import {SECOND} from '../../domain/core/time';

/** The emulator's fault is rare and falls anywhere. More hangs than these point to the app. */
export const BUDGET = {run: 4, test: 2};

const HUNG_FOR = 8 * SECOND;
const CURED_WITHIN = 5 * SECOND;

const waitsIn = steps =>
  steps.flatMap(step =>
    step.category === 'expect' ||
    /^(Click|Fill|Wait for selector)/.test(step.title)
      ? step
      : waitsIn(step.steps),
  );

/** The step whose hang a renewal ended. There is none in a test that is quiet on purpose, whose steps keep passing, nor in one that waits for a slow answer. */
const hungStep = ({at, idleFor}, steps) =>
  idleFor >= HUNG_FOR &&
  waitsIn(steps).find(({startTime, duration}) => {
    const waited = at - startTime.getTime();
    const left = duration - waited;
    return waited >= HUNG_FOR && left >= 0 && left <= CURED_WITHIN;
  });

/** Prints each renewal of `renewWhenStalled`, and fails the run when too many of them ended a hang. */
export default class RenewalReporter {
  renewals = [];

  printsToStdio = () => false;

  onTestEnd(test, {annotations, steps}) {
    for (const {type, description} of annotations) {
      if (type === 'renewal') {
        const hung = hungStep(JSON.parse(description), steps);
        this.renewals.push({test, hung});
      }
    }
  }

  onEnd() {
    const hangs = this.renewals.filter(({hung}) => hung);
    console.log(
      `  Listener renewals: ${this.renewals.length}, of which ${hangs.length} ended a hang`,
    );
    for (const {test, hung} of this.renewals) {
      const {file, line} = hung?.location ?? {};
      const where = file ? `, at ${basename(file)}:${line}` : '';
      console.log(`    ${hung ? 'hang ' : 'quiet'}  ${test.title}${where}`);
    }
    const hangsIn = ({test}) => hangs.filter(hang => hang.test === test).length;
    if (
      hangs.length > BUDGET.run ||
      hangs.some(hang => hangsIn(hang) > BUDGET.test)
    ) {
      console.log(
        `  Failed: the budget is ${BUDGET.run} hangs in a run and ${BUDGET.test} in a test. AMAINA_NO_WORKAROUND=missedCommit shows where they are.`,
      );
      return {status: 'failed'};
    }
  }
}
