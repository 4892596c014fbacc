import {CURRENCIES} from '../../../domain/core/money';
import type {StandInOptions} from '../core/standIn';

export const webhookTo = (url: string) => ({
  object: 'v2.core.event_destination',
  status: 'enabled',
  event_payload: 'snapshot',
  enabled_events: ['*'],
  webhook_endpoint: {url},
});

/** What an operator sets up in the processor's dashboard. */
export const createMerchant = ({functionUrl}: StandInOptions) => ({
  account: {object: 'account', country: 'ES', charges_enabled: true},
  country: {
    object: 'country_spec',
    supported_payment_currencies: CURRENCIES.map(code => code.toLowerCase()),
  },
  /** The paths that a restricted key may not use. */
  denied: [] as string[],
  destinations: functionUrl ? [webhookTo(functionUrl('paymentWebhook'))] : [],
});
