import {ProcessorError} from '../../dev/standIns/cards/processor';
import {any, recent} from './picks';

/** Runs at the processor on a charge, which may refuse it. Half of the time its webhook comes at once. */
const onCharge =
  act =>
  async ({pay, world}, choices) => {
    const charged = pay.intents().filter(({status}) => status === 'succeeded');
    const charge = (choices.coin ? any : recent)(charged, choices.picks[0]);
    try {
      if (charge) {
        act(world.standIns.cards, charge, choices.picks[1]);
        await pay.deliver(
          any(world.standIns.cards.outbox.slice(-2), choices.picks[2]),
        );
      }
    } catch (failure) {
      if (!(failure instanceof ProcessorError)) {
        throw failure;
      }
    }
  };

/** Refunds from the dashboard, and disputes. */
export const OUTSIDE = {
  refundOutside: [
    2,
    onCharge((cards, {id, amount}, pick) =>
      cards.refund({
        payment_intent: id,
        amount: any([undefined, Math.floor(amount / 3)], pick),
      }),
    ),
  ],
  dispute: [
    2,
    onCharge((cards, {id}, pick) =>
      cards.dispute(
        // Every other time, the latest dispute moves on.
        (pick % 2 && cards.state.disputes.at(-1)?.payment_intent) || id,
        any(['needs_response', 'won', 'lost'], pick),
      ),
    ),
  ],
};
