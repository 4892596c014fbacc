import {Router, json, urlencoded} from 'express';
import {SECOND} from '../../../domain/core/time';
import type {StandInOptions} from '../core/standIn';
import {createCustomers, type CustomerBooks} from './customers';
import {createHandlers, isLive, type Ask} from './handlers';
import {HISTORY_PATH, enterCharge, type PastCharge} from './history';
import {createMerchant} from './merchant';
import {ProcessorError, createProcessor, type Intent} from './processor';
import {createReversals, type ReversalBooks} from './reversals';
import {TEST_CARDS} from './testCards';
import {createWebhooks} from './webhooks';

/** The part of Stripe's HTTP API that the server's adapter and a card sheet use. */
export function cardsStandIn(options: StandInOptions) {
  const {broken} = options;
  const webhooks = createWebhooks(options);
  const state: ReversalBooks &
    CustomerBooks & {intents: Record<string, Intent>} = {
    customers: {},
    setups: {},
    methods: [],
    intents: {},
    refunds: [],
    disputes: [],
  };
  const customers = createCustomers(state);
  const processor = createProcessor(state, webhooks.announce, customers.attach);
  const reversals = createReversals(state, processor.find, webhooks.announce);
  const merchant = createMerchant(options);
  const {forServer, forCardholder, forEither} = createHandlers({
    broken,
    state,
    merchant,
    processor,
  });

  const listing = (find: (query: Ask['query'], id: string) => object[]) =>
    forServer(({query, params}) => ({
      object: 'list',
      has_more: false,
      data: find(query, params.id),
    }));
  const ofIntent = (find: (intentId: string) => object[]) =>
    listing(query => find(String(query.payment_intent)));

  /** The card in a confirmation: typed, one of the published ones, or saved for this customer. */
  function cardIn(body: Ask['body'], customer?: string) {
    const {payment_method: method, payment_method_data: typed} = body;
    const card: string | undefined = method
      ? Object.values(TEST_CARDS).find(one => one.method === method)?.number
      : typed.card.number;
    return card ? {card} : {card: customers.numberOf(method, customer), method};
  }

  const intent = '/v1/payment_intents/:id';
  const customer = '/v1/customers/:id';
  const setup = '/v1/setup_intents/:id';
  const routes = Router()
    .use(
      [
        '/v1/payment_intents',
        '/v1/payment_methods',
        '/v1/setup_intents',
        '/v1/refunds',
      ],
      urlencoded({extended: true}),
    )
    .post(HISTORY_PATH, json(), ({body}, response) => {
      response.json(
        body.map((charge: PastCharge) => enterCharge(processor, state, charge)),
      );
    })
    .post(
      '/v1/payment_intents',
      forServer(request => processor.create(request.body, isLive(request))),
    )
    .get(
      intent,
      forServer(({params}) => processor.find(params.id)),
    )
    .post(
      intent,
      forServer(({params, body}) => {
        if (body.customer) {
          customers.requireExisting(body.customer);
        }
        return processor.update(params.id, body);
      }),
    )
    .post(
      `${intent}/capture`,
      forServer(({params}) => {
        const captured = processor.capture(params.id);
        if (broken.has('capturesCollide')) {
          throw new ProcessorError(429, 'lock_timeout');
        }
        return captured;
      }),
    )
    .post(
      `${intent}/cancel`,
      forServer(({params}) => processor.cancel(params.id)),
    )
    .post(
      `${intent}/confirm`,
      forEither(({params, body}) =>
        processor.confirm(
          params.id,
          cardIn(body, processor.find(params.id).customer),
          {
            quiet: body.quiet === 'true',
            offSession: body.off_session === 'true',
          },
        ),
      ),
    )
    .post(
      `${intent}/challenge`,
      forCardholder(({params, body}) =>
        processor.challenge(params.id, body.approved === 'true'),
      ),
    )
    .post('/v1/customers', forServer(customers.create))
    .get(
      customer,
      forServer(({params}) => customers.find(params.id)),
    )
    .delete(
      customer,
      forServer(({params}) => customers.delete(params.id)),
    )
    .get(
      `${customer}/payment_methods`,
      listing((_, id) => customers.methodsOf(id)),
    )
    .post(
      '/v1/payment_methods/:id/attach',
      forServer(({params, body}) =>
        customers.attach(
          body.customer,
          cardIn({payment_method: params.id}).card,
        ),
      ),
    )
    .post(
      '/v1/payment_methods/:id/detach',
      forServer(({params}) => customers.detach(params.id)),
    )
    .post(
      '/v1/setup_intents',
      forServer(({body}) => customers.openSetup(body.customer)),
    )
    .post(
      `${setup}/confirm`,
      forEither(({params, body}) =>
        customers.confirmSetup(params.id, cardIn(body).card),
      ),
    )
    .post(
      `${setup}/challenge`,
      forCardholder(({params, body}) =>
        customers.challengeSetup(params.id, body.approved === 'true'),
      ),
    )
    .post(
      '/v1/refunds',
      forServer(({body}) => {
        if (broken.has('refundsFail')) {
          throw new ProcessorError(500, 'internal', 'api_error');
        }
        return reversals.refund(body);
      }),
    )
    .get('/v1/refunds', ofIntent(reversals.refundsOf))
    .get('/v1/disputes', ofIntent(reversals.disputesOf))
    .get('/v1/events', listing(webhooks.list))
    .get(
      '/v1/account',
      forServer(() => merchant.account),
    )
    .get(
      '/v1/country_specs/:id',
      forServer(() => merchant.country),
    )
    .get(
      '/v2/core/event_destinations',
      forServer(() => ({data: merchant.destinations, next_page_url: null})),
    );

  const later =
    options.functionUrl &&
    setInterval(() => {
      reversals.finishRefunds();
      webhooks.deliver();
    }, 30 * SECOND);

  return {
    state,
    faults: {
      cardsDown: 'The card processor is down',
      cardRepliesLost: 'The card processor acts, but its replies are lost',
      capturesCollide: 'Each capture meets another at work on its charge',
      refundsFail: 'The card processor fails on refunds',
      webhooksLate: 'The card processor holds back its webhooks',
    },
    routes,
    merchant,
    outbox: webhooks.outbox,
    ...reversals,
    close: () => clearInterval(later),
  };
}
