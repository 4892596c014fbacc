import * as Sentry from '@sentry/react-native';
import {startCrashReports} from '../../src/native/crashReports';
import {readSettings} from '../../src/native/settings';

const mockSent = [];

// The real SDK, with a transport that keeps what would leave the phone.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async ([, items]) => mockSent.push(...items),
    flush: async () => true,
  });
  return {...sdk, init: options => sdk.init({...options, transport})};
});

const PRIVATE = 'no puedo dormir';
let reportCrash;

beforeAll(() => {
  global.__DEV__ = false;
  reportCrash = startCrashReports(readSettings());
});
afterAll(() => Sentry.close());

async function sent() {
  await Sentry.flush();
  return mockSent.splice(0);
}

test('a report says what broke and where, and holds no word of anyone', async () => {
  Sentry.setUser({email: PRIVATE});
  Sentry.setTag('screen', PRIVATE);
  Sentry.setExtra('draft', PRIVATE);
  Sentry.setContext('device', {model: 'Moto G', name: PRIVATE});
  Sentry.addBreadcrumb({message: PRIVATE});
  const message = `Cannot read "${PRIVATE}"\n    at ${PRIVATE} (${PRIVATE}:3:4)`;
  reportCrash(
    Object.assign(new TypeError(message, {cause: new Error(PRIVATE)}), {
      code: 'invalid-argument',
      stack: `TypeError: ${message}\n    at save (address at index.android.bundle:1:4200)`,
    }),
  );

  const items = await sent();
  expect(JSON.stringify(items)).not.toContain('dormir');
  expect(items).toHaveLength(1);
  const [[header, report]] = items;
  expect(header.type).toBe('event');
  expect(report.tags).toEqual({code: 'invalid-argument'});
  expect(report.contexts.device).toEqual({model: 'Moto G'});
  expect(report.exception.values).toContainEqual(
    expect.objectContaining({
      type: 'TypeError',
      stacktrace: {
        frames: [
          {
            filename: 'app:///index.android.bundle',
            lineno: 1,
            colno: expect.any(Number),
          },
        ],
      },
    }),
  );
});

test.each([
  ['text', PRIVATE],
  ['an object', {[PRIVATE]: PRIVATE, code: PRIVATE}],
  ['an error named after text', Object.assign(new Error(), {name: PRIVATE})],
])('throwing %s leaks nothing', async (_, thrown) => {
  reportCrash(thrown);
  const items = await sent();
  expect(items).toHaveLength(1);
  expect(JSON.stringify(items)).not.toContain('dormir');
});

test('nothing records the screen, and nothing is sent around the scrubber', () => {
  const options = Sentry.getClient().getOptions();
  expect(options.integrations.map(({name}) => name).join()).not.toMatch(
    /replay|screenshot|hierarchy|tracing/i,
  );
  expect(options).toMatchObject({
    dsn: readSettings().SENTRY_DSN,
    enableNativeCrashHandling: false,
    enableAutoSessionTracking: false,
  });
});
