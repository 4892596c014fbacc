import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {createAuthorizeCalendar} from '../../src/native/authorizeCalendar';
import {createGoogleAccount} from '../../src/native/googleAccount';
import {readSettings} from '../../src/native/settings';

const account = createGoogleAccount(readSettings());
const authorize = (isGoogleAccount = true) =>
  createAuthorizeCalendar(readSettings())({
    scopes: ['calendar.freebusy'],
    email: 'ana@example.com',
    isGoogleAccount,
  });
const googleAnswers = data =>
  GoogleSignin.signIn.mockResolvedValueOnce({
    type: data ? 'success' : 'cancelled',
    data,
  });

test('closing the chooser is no failure', async () => {
  googleAnswers(null);
  expect(await account.signIn()).toBeNull();
  googleAnswers(null);
  expect(await authorize()).toBeNull();
});

test('an account that comes without its token or code is not taken for a closed chooser', async () => {
  googleAnswers({idToken: null});
  await expect(account.signIn()).rejects.toThrow('no ID token');
  googleAnswers({serverAuthCode: null});
  await expect(authorize()).rejects.toThrow('no server auth code');
});

test('a phone without Play services fails before the chooser', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(
    new Error('not available'),
  );
  await expect(account.signIn()).rejects.toThrow('not available');
  expect(GoogleSignin.signIn).not.toHaveBeenCalled();
});

test('Calendar asks for offline access, and the next sign-in does not', async () => {
  googleAnswers({serverAuthCode: 'code'});
  expect(await authorize()).toBe('code');
  expect(GoogleSignin.configure.mock.lastCall).toMatchObject([
    {
      scopes: ['calendar.freebusy'],
      offlineAccess: true,
      forceCodeForRefreshToken: true,
    },
  ]);

  googleAnswers({idToken: 'token'});
  expect(await account.signIn()).toBe('token');
  expect(GoogleSignin.configure).toHaveBeenLastCalledWith({
    webClientId: 'web.apps.googleusercontent.com',
    iosClientId: 'ios.apps.googleusercontent.com',
  });
});

test.each([
  [true, 'ana@example.com'],
  [false, undefined],
])(
  'when the address being Google’s is %s, Calendar names the account %s to Android',
  async (isGoogleAccount, accountName) => {
    googleAnswers(null);
    await authorize(isGoogleAccount);
    expect(GoogleSignin.configure.mock.lastCall[0].accountName).toBe(
      accountName,
    );
    expect(GoogleSignin.signIn).toHaveBeenCalledWith({
      loginHint: 'ana@example.com',
    });
  },
);
