import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {captureException} from '@sentry/react-native';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {AppRegistry, Linking} from 'react-native';
import {i18n} from '../../src/i18n';
import {CalmSea} from '../../src/screens/account/CalmSea';

jest.mock('../../src/i18n/deviceLocale', () => ({
  deviceLocale: {timeZone: 'America/Bogota', language: 'es', country: 'CO'},
}));
jest.mock('../../src/screens/account/CalmSea', () => ({CalmSea: jest.fn()}));
const drawing = jest.requireActual('../../src/screens/account/CalmSea').CalmSea;

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [name, provideRoot] = register.mock.lastCall;
const Root = provideRoot();

configure({asyncUtilTimeout: 30_000});
const button = label => screen.findByRole('button', {name: label});

beforeEach(() => {
  CalmSea.mockImplementation(drawing);
});

test('index.js boots to Welcome, where a refused sign-in offers a retry', async () => {
  expect(name).toBe('Amaina');
  render(<Root />);

  GoogleSignin.signIn.mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
  fireEvent.press(await button('Continuar con Google'));
  expect(
    await screen.findByText(i18n.t('refusals.signInFailed')),
  ).toBeOnTheScreen();
  expect(captureException).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
});

test('a screen that throws is reported, keeps crisis numbers within reach, and can be retried', async () => {
  const failure = new TypeError('undefined is not a function');
  const logged = jest.spyOn(console, 'error').mockImplementation();
  CalmSea.mockImplementation(() => {
    throw failure;
  });
  Linking.openURL.mockResolvedValue(true);
  render(<Root />);

  fireEvent.press(await button(/Número de emergencias, 123/));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:123');
  expect(
    screen.getByText('No pudimos mostrar esta pantalla'),
  ).toBeOnTheScreen();
  expect(captureException.mock.calls).toEqual([[failure]]);

  CalmSea.mockImplementation(drawing);
  fireEvent.press(await button('Reintentar'));
  expect(await button('Continuar con Google')).toBeOnTheScreen();
  logged.mockRestore();
});
