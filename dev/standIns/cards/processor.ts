import {randomBytes} from 'node:crypto';
import type Stripe from 'stripe';
import {MAX_CHARGE_MINOR} from '../../../domain/core/money';
import {isAmong} from './testCards';

export type Intent = Pick<
  Stripe.PaymentIntent,
  | 'id'
  | 'object'
  | 'amount'
  | 'amount_received'
  | 'currency'
  | 'capture_method'
  | 'client_secret'
  | 'metadata'
  | 'status'
> & {
  customer?: string;
  setup_future_usage?: string | null;
  /** Set when a saved card pays. */
  payment_method?: string;
  last_payment_error: {type: 'card_error'; code: string} | null;
  card?: string;
  /** Only an intent of test mode need have it. */
  livemode?: boolean;
};

export type Announce = (type: Stripe.Event.Type, object: object) => void;

export class ProcessorError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | undefined,
    readonly type = 'invalid_request_error',
    readonly param?: string,
  ) {
    super(code);
  }
}

export const newId = (prefix: string) =>
  `${prefix}_${randomBytes(12).toString('hex')}`;

const LEAST_CHARGE_MINOR = 50;

/** Payment intents, and the moves that each allows. */
export function createProcessor(
  state: {intents: Record<string, Intent>},
  announce: Announce,
  attach: (customer: string, card: string) => void,
) {
  function find(id: string, ...allowed: Intent['status'][]): Intent {
    const intent = Object.hasOwn(state.intents, id) && state.intents[id];
    if (!intent) {
      throw new ProcessorError(404, 'resource_missing');
    }
    if (allowed.length > 0 && !allowed.includes(intent.status)) {
      throw new ProcessorError(400, 'payment_intent_unexpected_state');
    }
    return intent;
  }

  function capture(id: string) {
    const intent = find(id, 'requires_capture');
    intent.status = 'succeeded';
    intent.amount_received = intent.amount;
    return intent;
  }

  function authorise(intent: Intent, quiet = false) {
    intent.status = 'requires_capture';
    const {customer, card} = intent;
    if (
      intent.setup_future_usage &&
      customer &&
      card &&
      !intent.payment_method
    ) {
      attach(customer, card);
    }
    if (!quiet) {
      announce('payment_intent.amount_capturable_updated', intent);
    }
    return intent.capture_method === 'manual' ? intent : capture(intent.id);
  }

  function decline(intent: Intent, code: string): never {
    intent.status = 'requires_payment_method';
    intent.last_payment_error = {type: 'card_error', code};
    announce('payment_intent.payment_failed', intent);
    throw new ProcessorError(402, code, 'card_error');
  }

  return {
    find,
    capture,

    /** A key reaches only the intents of its own mode. */
    requireMode(id: string, livemode: boolean): void {
      const intent = find(id);
      intent.livemode ??= true;
      if (intent.livemode !== livemode) {
        throw Object.assign(new ProcessorError(404, 'resource_missing'), {
          message: `A similar object exists in ${livemode ? 'test' : 'live'} mode`,
        });
      }
    },

    create(
      params: Stripe.PaymentIntentCreateParams,
      livemode: boolean,
    ): Intent {
      const amount = Number(params.amount);
      if (!Number.isInteger(amount)) {
        throw new ProcessorError(400, 'parameter_invalid_integer');
      }
      if (amount < LEAST_CHARGE_MINOR || amount > MAX_CHARGE_MINOR) {
        throw new ProcessorError(
          400,
          amount > MAX_CHARGE_MINOR ? 'amount_too_large' : 'amount_too_small',
          'invalid_request_error',
          'amount',
        );
      }
      const id = newId('pi');
      return (state.intents[id] = {
        id,
        object: 'payment_intent',
        livemode,
        amount,
        amount_received: 0,
        currency: params.currency,
        capture_method: params.capture_method ?? 'automatic',
        client_secret: newId(`${id}_secret`),
        metadata: (params.metadata ?? {}) as Stripe.Metadata,
        status: 'requires_payment_method',
        last_payment_error: null,
      });
    },

    update(
      id: string,
      changes: Pick<Intent, 'customer' | 'setup_future_usage'>,
    ) {
      const intent = find(id, 'requires_payment_method', 'requires_action');
      const {customer = intent.customer} = changes;
      // An intent's customer, once set, cannot be changed.
      if (intent.customer && intent.customer !== customer) {
        throw new ProcessorError(400, undefined);
      }
      return Object.assign(intent, changes);
    },

    confirm(
      id: string,
      {card, method}: {card: string; method?: string},
      {quiet = false, offSession = false},
    ) {
      const intent = find(id, 'requires_payment_method', 'requires_action');
      intent.card = card;
      intent.last_payment_error = null;
      intent.payment_method = method;
      if (offSession && isAmong(card, 'secure')) {
        decline(intent, 'authentication_required');
      }
      if (!offSession && isAmong(card, 'secure', 'secureInPerson')) {
        intent.status = 'requires_action';
        return intent;
      }
      return isAmong(card, 'declined', 'declinedOnceSaved')
        ? decline(intent, 'card_declined')
        : authorise(intent, quiet);
    },

    challenge(id: string, approved: boolean) {
      const intent = find(id, 'requires_action');
      return approved
        ? authorise(intent)
        : decline(intent, 'payment_intent_authentication_failure');
    },

    cancel(id: string) {
      const intent = find(
        id,
        'requires_payment_method',
        'requires_action',
        'requires_capture',
      );
      intent.status = 'canceled';
      return intent;
    },
  };
}

export type Processor = ReturnType<typeof createProcessor>;
