import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  ERROR_CODE,
  STORAGE_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {ConfirmOwner, OwnerAnswer} from '../services/device/confirmOwner';

const service = 'app.amaina.lock';

const ANSWERS: Partial<Record<string, OwnerAnswer>> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'tooManyTries',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'tooManyTries',
};

const NOTHING_ENROLLED: string[] = [
  ERROR_CODE.PASSCODE_NOT_SET,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
];

/** Before Android 11 the library can neither detect the phone's code nor ask for it. */
const canAskForCode = () => Platform.OS !== 'android' || Platform.Version >= 30;

export const hasScreenLock = (): Promise<boolean> =>
  (canAskForCode()
    ? isPasscodeAuthAvailable()
    : getSupportedBiometryType()
  ).then(Boolean, () => false);

/**
 * The keychain prompts only for a guarded entry. It is made anew each time,
 * because a change of code or fingerprints can spoil an old one for good.
 * iOS prompts at the read; Android at the write, which also covers the read.
 */
export const confirmOwner: ConfirmOwner = async authenticationPrompt => {
  const takesCode = canAskForCode();
  const guarded = {
    service,
    authenticationPrompt,
    accessControl: takesCode
      ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : ACCESS_CONTROL.BIOMETRY_ANY,
  };

  try {
    if (takesCode && !(await isPasscodeAuthAvailable())) {
      return 'noCode';
    }
    await resetGenericPassword({service});
    await setGenericPassword('owner', 'present', {
      ...guarded,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
    return (await getGenericPassword(guarded)) ? 'confirmed' : 'failed';
  } catch (failure) {
    const {code = ''} = failure as {code?: string};
    return !takesCode && NOTHING_ENROLLED.includes(code)
      ? 'noCode'
      : (ANSWERS[code] ?? 'failed');
  }
};
