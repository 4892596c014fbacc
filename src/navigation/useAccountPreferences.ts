import {useEffect, useEffectEvent} from 'react';
import type {User} from '../../domain/account/user';
import {i18n} from '../i18n';
import {useReportPhoneZoneMutation} from '../store/account';
import {useTimeZone} from '../hooks/useTimeZone';

/** The app takes the account's language, and the account takes the zone on screen, for its e-mails and notices. */
export function useAccountPreferences(user: User | null): void {
  const [reportPhoneZone] = useReportPhoneZoneMutation();
  const timezone = useTimeZone();

  useEffect(() => {
    if (user?.language) {
      i18n.changeLanguage(user.language);
    }
  }, [user?.language]);

  const followPhoneZone = useEffectEvent(() => {
    if (user && !user.deletedAt && user.timezone !== timezone) {
      reportPhoneZone(timezone);
    }
  });
  // Only at a start and when this phone moves, or two phones in two zones would correct each other for ever.
  useEffect(() => followPhoneZone(), [user?.id, timezone]);
}
