import type Stripe from 'stripe';
import {z} from 'zod';
import {idSchema} from '../../../domain/core/id';
import type {Reversal} from '../../../domain/payments/reversals';
import type {CardSummary} from '../../../domain/payments/savedCard';
import type {Charge} from '../core/gateways';

const CHARGE_STATES: Record<string, Charge['state']> = {
  requires_capture: 'authorised',
  succeeded: 'captured',
  canceled: 'cancelled',
};

const REFUND_STATES: Record<string, Reversal['state']> = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
};

/** The `warning_` ones are a bank's inquiries, which move no money. */
const DISPUTE_STATES: Record<string, Reversal['state']> = {
  lost: 'succeeded',
  won: 'failed',
  warning_needs_response: 'failed',
  warning_under_review: 'failed',
  warning_closed: 'failed',
};

/** Our intents and refunds both carry the payment's id, and nothing else about the session. */
const ours = z.object({metadata: z.object({paymentId: idSchema})});

export const paymentIdOf = (object: unknown) =>
  ours.safeParse(object).data?.metadata.paymentId;

/** A dispute, or a refund made in the dashboard, names only its intent. */
export const aboutIntent = z.object({payment_intent: z.string()});

function stateOf(intent: Stripe.PaymentIntent): Charge['state'] {
  const {status, last_payment_error: error} = intent;
  if (status !== 'requires_payment_method' || !error) {
    return CHARGE_STATES[status] ?? 'open';
  }
  return [error.code, error.decline_code].includes('authentication_required')
    ? 'needsApproval'
    : 'declined';
}

export const cardSummaryOf = ({
  id,
  card,
}: Stripe.PaymentMethod): CardSummary[] =>
  card
    ? [
        {
          ref: id,
          brand: card.brand,
          last4: card.last4,
          expiryMonth: card.exp_month,
          expiryYear: card.exp_year,
        },
      ]
    : [];

export const chargeOf = (intent: Stripe.PaymentIntent): Charge => ({
  ref: intent.id,
  clientSecret: z.string().parse(intent.client_secret),
  state: stateOf(intent),
  livemode: intent.livemode,
});

export const reversalOfRefund = (refund: Stripe.Refund): Reversal => ({
  kind: paymentIdOf(refund) ? 'ourRefund' : 'otherRefund',
  amountMinor: refund.amount,
  state: REFUND_STATES[refund.status ?? ''] ?? 'pending',
});

export function reversalOfDispute(dispute: Stripe.Dispute): Reversal {
  const {amount, status, balance_transactions: movements} = dispute;
  // A dispute is prevented either by blocking it or by paying the cardholder.
  const prevented = movements.length > 0 ? 'succeeded' : 'failed';
  return {
    kind: 'dispute',
    amountMinor: amount,
    state:
      status === 'prevented'
        ? prevented
        : (DISPUTE_STATES[status] ?? 'pending'),
  };
}
