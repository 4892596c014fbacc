import type Stripe from 'stripe';
import {
  ProcessorError,
  newId,
  type Announce,
  type Processor,
} from './processor';
import {TEST_CARDS} from './testCards';

type Shared = 'id' | 'object' | 'amount' | 'currency' | 'metadata' | 'status';
type Refund = Pick<Stripe.Refund, Shared> & {payment_intent: string};
type Dispute = Pick<Stripe.Dispute, Shared> & {
  payment_intent: string;
  balance_transactions: {amount: number}[];
};

export interface ReversalBooks {
  refunds: Refund[];
  disputes: Dispute[];
}

const total = (entries: {amount: number}[]) =>
  entries.reduce((sum, {amount}) => sum + amount, 0);

/** The ways in which a charge goes back to its card: refunds and disputes. */
export function createReversals(
  state: ReversalBooks,
  find: Processor['find'],
  announce: Announce,
) {
  const refundsOf = (id: string) =>
    state.refunds.filter(refund => refund.payment_intent === id).reverse();
  const disputesOf = (id: string) =>
    state.disputes.filter(dispute => dispute.payment_intent === id);

  return {
    refundsOf,
    disputesOf,

    /** The dashboard makes the same request, with no metadata. */
    refund({
      payment_intent: id = '',
      amount: asked,
      metadata,
    }: Stripe.RefundCreateParams) {
      const {amount, currency, card} = find(id, 'succeeded');
      const left =
        amount - total(refundsOf(id).filter(({status}) => status !== 'failed'));
      if (left === 0) {
        throw new ProcessorError(400, 'charge_already_refunded');
      }
      if (disputesOf(id).some(one => total(one.balance_transactions) < 0)) {
        throw new ProcessorError(400, 'charge_disputed');
      }
      if (Number(asked) > left) {
        throw new ProcessorError(400, 'amount_too_large');
      }
      const refund: Refund = {
        id: newId('re'),
        object: 'refund',
        amount: Number(asked ?? left),
        currency,
        payment_intent: id,
        metadata: (metadata ?? {}) as Stripe.Metadata,
        status: card === TEST_CARDS.slowRefund.number ? 'pending' : 'succeeded',
      };
      state.refunds.push(refund);
      announce('refund.created', refund);
      return refund;
    },

    /** The banks' late word: a slow refund arrives, and one to a closed card comes back. */
    finishRefunds() {
      for (const refund of state.refunds) {
        const {card} = find(refund.payment_intent);
        const status =
          card === TEST_CARDS.failedRefund.number ? 'failed' : 'succeeded';
        if (refund.status !== status) {
          refund.status = status;
          announce(
            status === 'failed' ? 'refund.failed' : 'refund.updated',
            refund,
          );
        }
      }
    },

    /** The cardholder's bank opens a charge's dispute, or moves it on. An inquiry takes no money, and a win gives it back. */
    dispute(id: string, status: Dispute['status'], disputed?: number) {
      const {amount, currency} = find(id, 'succeeded');
      const [known] = disputesOf(id);
      const dispute: Dispute = known ?? {
        id: newId('du'),
        object: 'dispute',
        amount: disputed ?? amount,
        currency,
        payment_intent: id,
        metadata: {},
        status,
        balance_transactions: [],
      };
      dispute.status = status;
      const taken = /^(won|warning_)/.test(status) ? 0 : dispute.amount;
      const moved = -taken - total(dispute.balance_transactions);
      if (moved !== 0) {
        dispute.balance_transactions.push({amount: moved});
      }
      if (known) {
        const isClosed = ['won', 'lost', 'warning_closed'].includes(status);
        announce(`charge.dispute.${isClosed ? 'closed' : 'updated'}`, dispute);
      } else {
        state.disputes.push(dispute);
        announce('charge.dispute.created', dispute);
      }
    },
  };
}
