import type {Payment} from '../../../domain/payments/payment';
import {newId, type Processor} from './processor';
import type {ReversalBooks} from './reversals';
import {TEST_CARDS} from './testCards';

/** Not Stripe's: samples load months of charges through it in one request. */
export const HISTORY_PATH = '/history/charges';

export type PastCharge = Pick<Payment, 'id' | 'amountMinor' | 'currency'> & {
  refunded: boolean;
};

/** Enters a charge that was captured long ago, so no webhook tells of it. */
export function enterCharge(
  processor: Processor,
  {refunds}: ReversalBooks,
  {id: paymentId, amountMinor: amount, refunded, ...charge}: PastCharge,
): string {
  const money = {
    amount,
    currency: charge.currency.toLowerCase(),
    metadata: {paymentId},
  };
  const {id} = processor.create(money, true);
  processor.confirm(id, {card: TEST_CARDS.accepted.number}, {quiet: true});
  if (refunded) {
    refunds.push({
      ...money,
      id: newId('re'),
      object: 'refund',
      payment_intent: id,
      status: 'succeeded',
    });
  }
  return id;
}

/** Gives each charge's reference at the processor, in order. */
export async function sendPastCharges(url: string, charges: PastCharge[]) {
  const response = await fetch(`${url}${HISTORY_PATH}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(charges),
  });
  return (await response.json()) as string[];
}
