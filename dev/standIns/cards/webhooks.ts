import {createHmac} from 'node:crypto';
import {SECOND} from '../../../domain/core/time';
import {devSettings} from '../../settings';
import type {StandInOptions} from '../core/standIn';
import {newId, type Announce} from './processor';

const {STRIPE_WEBHOOK_SECRET} = devSettings({standIns: 0, smtp: 0});

/** An event as it is delivered: signed over its raw body and the time of sending. */
export function signedWebhook(event: string, sentAt = Date.now()) {
  const time = Math.floor(sentAt / SECOND);
  const signature = createHmac('sha256', STRIPE_WEBHOOK_SECRET)
    .update(`${time}.${event}`)
    .digest('hex');
  return {
    rawBody: Buffer.from(event),
    headers: {
      'content-type': 'application/json',
      'stripe-signature': `t=${time},v1=${signature}`,
    },
  };
}

/** Events wait in `outbox` until one delivery succeeds. With no address to send to, a test delivers them. */
export function createWebhooks({broken, functionUrl}: StandInOptions) {
  const outbox: string[] = [];
  const history: string[] = [];

  function deliver() {
    if (!functionUrl || broken.has('webhooksLate')) {
      return;
    }
    outbox.splice(0).forEach(async event => {
      const response = await fetch(functionUrl('paymentWebhook'), {
        method: 'POST',
        headers: signedWebhook(event).headers,
        body: event,
      }).catch(() => null);
      if (!response?.ok) {
        outbox.push(event);
      }
    });
  }

  const announce: Announce = (type, object) => {
    const event = JSON.stringify({
      id: newId('evt'),
      object: 'event',
      type,
      created: Math.floor(Date.now() / SECOND),
      data: {object},
    });
    history.push(event);
    outbox.push(event);
    deliver();
  };

  /** Newest first, as the API lists them. */
  const list = (query: Record<string, unknown>) =>
    (query.delivery_success === 'false' ? outbox : history)
      .map(event => JSON.parse(event))
      .filter(({created}) => created < Number(query['created[lt]'] ?? Infinity))
      .reverse();

  return {outbox, announce, deliver, list};
}
