import {raw} from 'express';
import {GrpcStatus, Query} from 'firebase-admin/firestore';
import {seedRates} from '../../dev/samples/rates';
import {webhookTo} from '../../dev/standIns/cards/merchant';
import {DAY, HOUR} from '../../domain/core/time';
import {indexes} from '../../firestore.indexes.json';
import {googleCalendar} from '../../functions/src/gateways/googleCalendar';
import {proveKey} from '../../functions/src/migrations/keyInUse';
import {paymentWebhook} from '../../functions/src/payments/charges/webhook';
import {doctor} from '../../scripts/doctor';
import {payoutDelay} from '../../scripts/doctor/payouts';
import {WEBHOOK_EVENTS} from '../../scripts/doctor/processor';
import {SLOT, calendarPerTest} from '../support/calendar';
import {payingIn} from '../support/paying';
import {startRelay} from '../support/relayStandIn';
import {text} from '../support/sources';
import {START, worldPerTest} from '../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const {sara, connect} = calendarPerTest(world);
let relay;

beforeEach(async () => {
  const {context, standIns} = world;
  const path = `/${context.auth.app.options.projectId}/region/paymentWebhook`;
  standIns.app.post(path, raw({type: '*/*'}), ({body, headers}, response) =>
    paymentWebhook.run(context, {rawBody: body, headers}).then(
      () => response.sendStatus(200),
      () => response.sendStatus(400),
    ),
  );
  standIns.cards.merchant.destinations.push({
    ...webhookTo(context.settings.STRIPE_API_URL + path),
    enabled_events: [...WEBHOOK_EVENTS],
  });
  relay = await startRelay(context.settings.TURN_SECRET);
  context.settings.TURN_URLS = [relay.url];
  await proveKey.run(context);
  await seedRates(context);
});
afterEach(() => relay.close());

/** The doctor's complaints while one thing is broken, which is then mended. */
async function complaintsWhile(breakIt) {
  const {broken, cards} = world.standIns;
  const merchant = structuredClone(cards.merchant);
  const shell = {...world.context, settings: {...world.context.settings}};
  await breakIt({shell, broken, ...cards.merchant});
  const report = await doctor.run(shell).then(
    () => '',
    ({message}) => message,
  );
  broken.clear();
  jest.restoreAllMocks();
  Object.assign(cards.merchant, merchant);
  relay.secret = world.context.settings.TURN_SECRET;
  return report.match(/^✗.*\n.*/gm) ?? [];
}

const failOnce = (object, method, code) =>
  jest
    .spyOn(object, method)
    .mockRejectedValueOnce(Object.assign(new Error('No'), {code}));

const BREAKAGES = [
  [
    // The emulator needs no indexes, and cannot lack Authentication.
    () => failOnce(Query.prototype, 'get', GrpcStatus.FAILED_PRECONDITION),
    `Firestore: No index is ready for ${indexes[0].collectionGroup} .*→.*--only firestore`,
  ],
  [
    ({shell}) =>
      failOnce(shell.auth, 'listUsers', 'auth/configuration-not-found'),
    'Auth: .*configuration-not-found.*→ Turn Authentication on',
  ],
  [
    ({shell}) =>
      (shell.settings.SERVER_KEY = [Buffer.alloc(32).toString('base64')]),
    'Server key: .*→ Export the SERVER_KEY',
  ],
  [
    ({shell}) => (shell.settings.STRIPE_SECRET_KEY = 'pk_test_publishable'),
    'Card processor: .*status 401, requestId req_.*→.*STRIPE_SECRET_KEY',
    'Currencies: .*401',
    'Saved cards: .*401',
    'Webhook: .*401',
  ],
  ...['customers', 'payment_methods', 'setup_intents'].map(path => [
    ({denied}) => denied.push(`/v1/${path}`),
    'Saved cards: .*status 403.*→ A restricted',
  ]),
  [
    ({account}) => (account.charges_enabled = false),
    'Card processor: .*may not take payments.*→.*activation',
  ],
  [
    ({country}) => country.supported_payment_currencies.shift(),
    'Currencies: .* ES cannot charge in ARS\\..*→.*CHARGE_CURRENCIES',
  ],
  [
    ({destinations: [webhook]}) => (webhook.status = 'disabled'),
    'Webhook: No enabled webhook.*/paymentWebhook.*→ Add or enable',
  ],
  [
    ({destinations: [webhook]}) => (webhook.event_payload = 'thin'),
    'Webhook: .*thin events.*→.*Snapshot',
  ],
  [
    ({destinations: [webhook]}) => webhook.enabled_events.pop(),
    'Webhook: .*does not send charge.dispute.closed\\..*→ Add',
  ],
  [
    ({shell}) => (shell.settings.STRIPE_WEBHOOK_SECRET = 'whsec_another'),
    'Webhook: .* 400.*→.*STRIPE_WEBHOOK_SECRET',
  ],
  [({broken}) => broken.add('mailDown'), 'Mail: .*status 550.*→.*SMTP_URL'],
  [
    ({shell}) =>
      (shell.calendar = googleCalendar({
        ...shell.settings,
        GOOGLE_CLIENT_SECRET: 'another',
      })),
    'Calendar: .*invalid_client.*→.*GOOGLE_CLIENT_SECRET',
  ],
  [
    ({broken}) => broken.add('calendarApiOff'),
    'Calendar: .*API is off.*→ Enable',
  ],
  [
    ({broken}) => broken.add('modelDown'),
    'Model: .*status 503.*→.*ASSISTANT_URL',
  ],
  [({broken}) => broken.add('modelBadJson'), 'Model: .*JSON.*→.*json_schema'],
  [() => (relay.secret = 'another'), 'Relay: turn:.* 401.*→ Set TURN_SECRET'],
  [() => (relay.secret = null), 'Relay: .*for anyone.*→.*use-auth-secret'],
  [
    async ({shell}) => {
      await payingIn(world).authorise(await world.patient(), sara, SLOT);
      // The stand-in dates its events by the real clock, by which the rates must be fresh too.
      shell.now = () => Date.now() + HOUR;
      await seedRates(shell);
    },
    'Webhook: Stripe could not deliver evt_.*→.*deliveries',
  ],
];

test('doctor names each broken service', async () => {
  await connect();
  for (const [breakIt, ...complaints] of BREAKAGES) {
    expect(await complaintsWhile(breakIt)).toEqual(
      complaints.map(words =>
        expect.stringMatching(new RegExp(`^✗ ${words}`, 's')),
      ),
    );
  }
});

test('doctor passes a sound service, and leaves only a mail behind', async () => {
  const report = await doctor.run(world.context);

  expect(report.match(/(?<=^✓ )[^:]+/gm).join()).toBe(
    'Firestore,Auth,Server key,Card processor,Currencies,Saved cards,Webhook,Payout delay,Mail,Calendar,Model,Relay,Exchange rates',
  );
  expect(report).toContain('trying its API takes a linked calendar');
  expect(world.standIns.mail.state.inbox).toMatchObject([
    {to: 'hola@amaina.example'},
  ]);
  expect(world.standIns.cards.state.intents).toEqual({});
});

test('doctor reports stale exchange rates', async () => {
  const {context, clock} = world;
  await seedRates({...context, now: () => clock.now - 15 * DAY});

  await expect(doctor.run(context)).rejects.toThrow(
    /✗ Exchange rates: .* 15 days ago\. Estimates stop.*\n.*set-rates/,
  );

  await seedRates({...context, now: () => clock.now - 61 * DAY});
  await expect(doctor.run(context)).rejects.toThrow(
    '61 days ago. Patients see no estimates',
  );
});

test('doctor reports a server that withholds shares for another time than the shell says', async () => {
  const pay = payingIn(world);
  const patient = await world.patient();
  await pay.cancel(patient, await pay.book(patient, sara, START + 2 * HOUR));
  world.clock.now += 3 * HOUR;
  const shell = {
    ...world.context,
    settings: {...world.context.settings, PAYOUT_DELAY_HOURS: 24},
  };

  expect(await payoutDelay.run(world.context)).toContain('72 hours');
  await expect(payoutDelay.run(shell)).rejects.toThrow(
    'wait 72 hours, and this shell says 24',
  );
});

test('the guide lists every event that doctor asks of the webhook', () => {
  const guide = text('docs/deploying.md');
  expect(WEBHOOK_EVENTS.filter(type => !guide.includes(type))).toEqual([]);
});
