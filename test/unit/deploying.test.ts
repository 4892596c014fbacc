import {
  SECRET_SETTINGS,
  settingsSchema as server,
} from '../../functions/src/core/settings';
import {readSettings, settingsSchema as app} from '../../src/native/settings';
import {found, text} from '../support/sources';

jest.mock('react-native-config', () => ({
  FIREBASE_API_KEY: 'key',
  FIREBASE_APP_ID: '',
  STRIPE_PUBLISHABLE_KEY: 'sk_test_secret',
}));

function documented(heading) {
  const section = text('docs/deploying.md')
    .split(/^## \d\. /m)
    .find(part => part.startsWith(heading));
  const rows = [...section.matchAll(/^\| `(\w+)` +\| `?([^ `]+)/gm)];
  return Object.fromEntries(rows.map(([, name, value]) => [name, value]));
}

const defaultsOf = (schema, secrets = []) =>
  Object.fromEntries(
    Object.entries(schema.shape).map(([name, setting]) => [
      name,
      secrets.includes(name)
        ? 'secret'
        : String(setting.safeParse(undefined).data ?? 'required'),
    ]),
  );

test('the page lists every server setting, with its default or as a secret', () => {
  expect(documented('Server settings')).toEqual(
    defaultsOf(server, SECRET_SETTINGS),
  );
});

test('the page and .env.example list every app setting', () => {
  expect(documented('App settings')).toEqual(defaultsOf(app));
  expect(found(/^(\w+)=$/gm, text('.env.example'))).toEqual(
    Object.keys(app.shape),
  );
});

test('the app names a setting that is missing or empty, and refuses a secret key', () => {
  expect(readSettings).toThrow(
    /settings: FIREBASE_PROJECT_ID, FIREBASE_APP_ID, .*STRIPE_PUBLISHABLE_KEY/,
  );
});
