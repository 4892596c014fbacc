import {ProcessorError} from '../../dev/standIns/cards/processor';
import {any, recent} from './picks';

/** Runs at the processor on a charge, which may refuse it. Half of the time its webhook comes at once. */
export async function atProcessor({pay, world}, chargeId, act, [how, event]) {
  const {cards} = world.standIns;
  try {
    act(cards, cards.state.intents[chargeId], how);
    await pay.deliver(any(cards.outbox.slice(-2), event));
  } catch (failure) {
    if (!(failure instanceof ProcessorError)) {
      throw failure;
    }
  }
}

const onCharge =
  act =>
  async (stage, {picks: [pick, ...rest], coin}) => {
    const charged = stage.pay
      .intents()
      .filter(({status}) => status === 'succeeded');
    const charge = (coin ? any : recent)(charged, pick);
    return charge && atProcessor(stage, charge.id, act, rest);
  };

export const refundOf = (cards, {id, amount}, pick) =>
  cards.refund({
    payment_intent: id,
    amount: any([undefined, Math.floor(amount / 3)], pick),
  });

export const disputeOf = (cards, {id}, pick) =>
  cards.dispute(
    // Every other time, the latest dispute moves on.
    (pick % 2 && cards.state.disputes.at(-1)?.payment_intent) || id,
    any(['needs_response', 'won', 'lost'], pick),
  );

/** Refunds from the dashboard, and disputes. */
export const OUTSIDE = {
  refundOutside: [2, onCharge(refundOf)],
  dispute: [2, onCharge(disputeOf)],
};
