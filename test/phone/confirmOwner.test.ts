import {Platform} from 'react-native';
import {
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';
import {confirmOwner, hasScreenLock} from '../../src/native/confirmOwner';

const prompt = {title: 'Confirma que eres tú', cancel: 'Cancelar'};

function runOn(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  runOn('ios', '18.0');
  isPasscodeAuthAvailable.mockResolvedValue(true);
  getGenericPassword.mockResolvedValue({password: 'present'});
});

test('the owner is confirmed by reading an entry that biometrics or the code guard', async () => {
  expect(await confirmOwner(prompt)).toBe('confirmed');
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: prompt,
  });
});

test('a missing entry, which the keychain answers with no prompt, confirms no one', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await confirmOwner(prompt)).toBe('failed');
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'tooManyTries'],
  ['E_BIOMETRIC_NOT_ENROLLED', 'failed'],
  ['E_INTERNAL_ERROR', 'failed'],
])('%s at the write or the read is %s', async (code, answer) => {
  for (const step of [setGenericPassword, getGenericPassword]) {
    step.mockRejectedValueOnce({code});
    expect(await confirmOwner(prompt)).toBe(answer);
  }
});

test('a phone with no code says so, but Android 10, which always says so, is asked for a fingerprint', async () => {
  isPasscodeAuthAvailable.mockResolvedValue(false);
  expect(await confirmOwner(prompt)).toBe('noCode');

  runOn('android', 29);
  expect(await confirmOwner(prompt)).toBe('confirmed');
  expect(getGenericPassword.mock.lastCall[0].accessControl).toBe('BiometryAny');
  setGenericPassword.mockRejectedValueOnce({code: 'E_BIOMETRIC_NOT_ENROLLED'});
  expect(await confirmOwner(prompt)).toBe('noCode');
});

test('a screen lock is found with no prompt, and on Android 10 only by its fingerprint', async () => {
  expect(await hasScreenLock()).toBe(true);
  isPasscodeAuthAvailable.mockRejectedValue(new Error('keychain'));
  expect(await hasScreenLock()).toBe(false);

  runOn('android', 29);
  getSupportedBiometryType
    .mockResolvedValueOnce('Fingerprint')
    .mockResolvedValueOnce(null);
  expect([await hasScreenLock(), await hasScreenLock()]).toEqual([true, false]);
});
