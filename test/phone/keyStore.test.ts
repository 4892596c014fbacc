import {
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {keyStore} from '../../src/native/keyStore';
import {eraseSecrets} from '../../src/services/sealing/keychain';

test('a missing key is null, and a keychain that fails is never taken for one', async () => {
  getGenericPassword
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValueOnce({password: 'keys'});
  expect(await keyStore.read('ana')).toBeNull();
  await expect(keyStore.read('ana')).rejects.toThrow();
  expect(await keyStore.read('ana')).toBe('keys');
});

test('a key is kept on this device only, and one that was not stored is a failure', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(keyStore.write('ana', 'keys')).rejects.toMatchObject({
    code: 'deviceStorageFailed',
  });
  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

test('it lists and removes its own entries only, with no prompt', async () => {
  getAllGenericPasswordServices.mockResolvedValueOnce([
    'app.amaina.keys.ana',
    'auth',
    'app.amaina.keys.luz.1',
  ]);
  expect(await keyStore.names()).toEqual(['ana', 'luz.1']);
  expect(getAllGenericPasswordServices).toHaveBeenCalledWith({
    skipUIAuth: true,
  });

  await keyStore.remove('luz.1');
  expect(resetGenericPassword.mock.calls.flat()).toEqual([
    {service: 'app.amaina.keys.luz.1'},
  ]);
});

test('signing out after the lock was used asks for no Face ID, and tries every key of the account', async () => {
  const own = ['app.amaina.keys.ana', 'app.amaina.keys.ana.1'];
  getAllGenericPasswordServices.mockImplementationOnce(async options => {
    if (!options?.skipUIAuth) {
      throw new Error('Face ID was cancelled');
    }
    return [...own, 'app.amaina.keys.luz'];
  });
  resetGenericPassword.mockRejectedValueOnce(new Error('busy'));

  await expect(eraseSecrets(keyStore, 'ana')).rejects.toThrow('busy');
  expect(resetGenericPassword.mock.calls.map(([{service}]) => service)).toEqual(
    own,
  );
  expect(getGenericPassword).not.toHaveBeenCalled();
});
