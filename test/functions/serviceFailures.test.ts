import {error as logError} from 'firebase-functions/logger';
import {z} from 'zod';
import {signedWebhook} from '../../dev/standIns/cards/webhooks';
import {logFailure} from '../../functions/src/core/log';
import {
  connectCalendar,
  disconnectCalendar,
} from '../../functions/src/scheduling/calendar/connect';
import {SLOT, calendarPerTest} from '../support/calendar';
import {payingIn} from '../support/paying';
import {worldPerTest} from '../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const paying = payingIn(world);
const {sara, connect, sync, link, beBusyAt, slots} = calendarPerTest(world);

const PRIVATE = 'no duermo desde marzo';

async function logOf(failing) {
  logError.mockClear();
  await failing.catch(failure => logFailure('test', failure));
  const [[, entry]] = logError.mock.calls;
  expect(JSON.stringify(entry)).not.toContain('duermo');
  return entry;
}

describe('the log', () => {
  test('gives the processor’s error type, status, parameter and request id', async () => {
    const payment = {id: 'p1', amountMinor: 1, currency: 'EUR'};
    expect(await logOf(world.context.cards.open(payment))).toMatchObject({
      type: 'StripeInvalidRequestError',
      code: 'amount_too_small',
      status: 400,
      param: 'amount',
      requestId: expect.stringMatching(/^req_/),
    });
  });

  test('gives the answers of mail, Google and the model', async () => {
    const {mail, model} = world.context;
    world.standIns.broken.add('mailDown').add('modelDown');

    expect(
      await logOf(mail.send({to: 'a@example.com', subject: '', text: PRIVATE})),
    ).toMatchObject({code: 'EENVELOPE', status: 550});
    const connecting = world.call(connectCalendar, sara, {
      serverAuthCode: 'spent',
    });
    expect(await logOf(connecting)).toMatchObject({
      type: 'invalid_grant',
      status: 400,
    });
    const asking = model.ask({
      name: 'reply',
      instructions: '',
      turns: [{role: 'user', text: PRIVATE}],
      answer: z.object({}),
      timeoutMs: 30_000,
    });
    expect(await logOf(asking)).toMatchObject({
      type: 'unavailable_error',
      status: 503,
    });
  });

  test('leaves out a user’s words, in whichever field a service echoes them', async () => {
    const fields = ['name', 'type', 'code', 'param', 'requestId'];
    const echo = Object.fromEntries(fields.map(field => [field, PRIVATE]));
    const failure = Object.assign(new Error(PRIVATE), echo, {
      cause: echo,
      status: 400,
    });
    expect((await logOf(Promise.reject(failure))).status).toBe(400);
  });

  test('tells a thin event from a wrong signature', async () => {
    const {paymentIdOfWebhook} = world.context.cards;
    const thin = signedWebhook(JSON.stringify({object: 'v2.core.event'}));

    expect((await logOf(paymentIdOfWebhook(thin))).type).toBe('thinEvent');
    const altered = {...thin, rawBody: Buffer.from('{}')};
    expect((await logOf(paymentIdOfWebhook(altered))).type).toBe(
      'StripeSignatureVerificationError',
    );
  });
});

test('a capture that meets another reads the charge again, and confirms', async () => {
  const hold = await paying.authorise(await world.patient(), sara, SLOT);
  world.standIns.broken.add('capturesCollide');
  await paying.confirm(hold);

  expect((await paying.booking(hold)).status).toBe('confirmed');
  expect((await paying.payment(hold)).delayed).toBeFalsy();
});

test('a lasting 403 from Calendar is no outage, and ends without reconnecting once it is lifted', async () => {
  beBusyAt(SLOT);
  await connect();
  world.standIns.broken.add('calendarApiOff');
  await sync();
  expect((await link()).failure.problem).toBe('refused');
  expect(await slots()).not.toContain(SLOT);

  world.standIns.broken.clear();
  await sync();
  expect((await link()).state).toBe('ok');
});

test('a lasting 403 from Calendar does not stop a therapist from disconnecting', async () => {
  await connect();
  world.standIns.broken.add('calendarApiOff');
  await world.call(disconnectCalendar, sara);
  expect(await link()).toBeUndefined();
});
