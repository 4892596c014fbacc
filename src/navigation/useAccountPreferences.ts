import {useEffect, useEffectEvent} from 'react';
import type {User} from '../../domain/account/user';
import {i18n} from '../i18n';
import {useSavePreferencesMutation} from '../store/account';
import {device} from '../utils/device';

/** The app takes the account's language, and the account takes the phone's zone, for its e-mails. */
export function useAccountPreferences(user: User | null): void {
  const [savePreferences] = useSavePreferencesMutation();

  useEffect(() => {
    if (user?.language) {
      i18n.changeLanguage(user.language);
    }
  }, [user?.language]);

  const followPhoneZone = useEffectEvent(() => {
    if (user && user.timezone !== device.timeZone) {
      savePreferences({timezone: device.timeZone});
    }
  });
  // Once for each sign-in, or two phones in two zones would correct each other for ever.
  useEffect(() => followPhoneZone(), [user?.id]);
}
