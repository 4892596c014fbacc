import fc from 'fast-check';
import {parseSettings} from '../../domain/core/settings';
import {settingsSchema as server} from '../../functions/src/core/settings';
import {settingsSchema as app} from '../../src/native/settings';

jest.mock('react-native-config', () => ({}));

const both = server.extend(app.shape);
const read = (name, value) =>
  parseSettings(both.pick({[name]: true}), {[name]: value})[name];

const key = fill => Buffer.alloc(32, fill).toString('base64');

test.each([
  ['PLATFORM_FEE_PERCENT', '', 15],
  ['PLATFORM_FEE_PERCENT', '0', 0],
  ['PLATFORM_FEE_PERCENT', '12.5', 12.5],
  ['ASSISTANT_REPLY_WAIT_MS', '20000', 20_000],
  ['TURN_RELAY_ONLY', 'false', false],
  ['SERVER_KEY', key(1), [key(1)]],
  ['SERVER_KEY', `${key(1)}, ${key(2)}`, [key(1), key(2)]],
  ...[
    ['STRIPE_WEBHOOK_SECRET', 'whsec_1'],
    ['STRIPE_PUBLISHABLE_KEY', 'pk_test_1'],
    ['ASSISTANT_URL', 'https://model.example/v1'],
    ['ASSISTANT_URL', 'http://localhost:11434/v1'],
    ['ASSISTANT_URL', 'http://[::1]:8080/v1'],
    ['SMTP_URL', 'smtps://user:password@mail.example'],
    ['SMTP_URL', 'smtp://mail.example:587?requireTLS=true'],
    ['SMTP_URL', 'smtp://127.0.0.1:2525'],
  ].map(([name, value]) => [name, value, value]),
])('%s=%s is read, whatever space is around it', (name, typed, value) => {
  const space = fc.string({unit: fc.constantFrom(...' \t\r\n\u00a0\ufeff')});
  fc.assert(
    fc.property(space, space, (before, after) => {
      expect(read(name, before + typed + after)).toEqual(value);
    }),
    {seed: 1, numRuns: 10},
  );
});

test.each([
  ['ASSISTANT_REPLY_WAIT_MS', '30.000'],
  ['ASSISTANT_REPLY_WAIT_MS', '30,000'],
  ['ASSISTANT_REPLY_WAIT_MS', '0x10'],
  ['PLATFORM_FEE_PERCENT', '30.000'],
  ['PLATFORM_FEE_PERCENT', '1e1'],
  ['PLATFORM_FEE_PERCENT', '101'],
  ['SERVER_KEY', Buffer.alloc(33).toString('base64')],
  ['SERVER_KEY', `${key(1)},`],
  ['ASSISTANT_URL', 'model.example/v1'],
  ['ASSISTANT_URL', 'http://model.example/v1'],
  ['ASSISTANT_URL', 'http://127.0.0.1.model.example/v1'],
  ['ASSISTANT_URL', 'http://localhost@model.example/v1'],
  ['STRIPE_API_URL', 'http://cards.example'],
  ['GOOGLE_CALENDAR_URL', 'http://calendar.example'],
  ['GOOGLE_TOKEN_URL', 'http://calendar.example'],
  ['GOOGLE_REVOKE_URL', 'http://calendar.example'],
  ['SMTP_URL', 'smtp://user:password@mail.example:587'],
  ['SMTP_URL', 'smtps://mail.example?secure=false'],
  ['SENTRY_DSN', 'http://key@sentry.example/1'],
])('%s=%s is refused by name', (name, typed) => {
  expect(() => read(name, typed)).toThrow(
    new Error(`Missing or invalid settings: ${name}`),
  );
});
