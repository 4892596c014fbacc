import {Refusal} from '../../domain/refusal';
import {aroundWrites, withBatches} from '../support/interleave';

/** Calls `after` once each commit and each request to the processor has taken effect. */
function afterEachStep(context, after) {
  const watched =
    step =>
    async (...args) => {
      const result = await step(...args);
      await after();
      return result;
    };
  return {
    ...context,
    cards: Object.fromEntries(
      Object.entries(context.cards).map(([name, request]) => [
        name,
        watched(request),
      ]),
    ),
    db: aroundWrites(context.db, write => watched(write)()),
  };
}

/**
 * Runs work that meets a fault after its nth step. A crash never resumes, so no
 * `catch` can tidy up. A lost reply reports failure for a step that took effect.
 */
export function runWithFault(context, fault, work) {
  let steps = 0;
  return new Promise((resolve, reject) => {
    const after = async () => {
      steps++;
      if (fault?.kind === 'crash' && steps >= fault.step) {
        resolve('crashed');
        await new Promise(() => {});
      } else if (steps === fault?.step) {
        throw new Refusal('paymentsUnavailable');
      }
    };
    work(afterEachStep(context, after)).then(() => resolve('done'), reject);
  });
}

/** Guards that can be taken away, to show that the checks notice. */
export const WITHOUT_GUARD = {
  preconditions: context => ({
    ...context,
    db: withBatches(context.db, batch => {
      const update = batch.update.bind(batch);
      return Object.assign(batch, {
        update: (document, changes) => update(document, changes),
      });
    }),
  }),
  // An accepted card confirms the booking straight away, with no pin and no capture.
  pinning: context => ({
    ...context,
    cards: {
      ...context.cards,
      async read(ref) {
        const charge = await context.cards.read(ref);
        return charge.state === 'authorised'
          ? {...charge, state: 'captured'}
          : charge;
      },
    },
  }),
};
