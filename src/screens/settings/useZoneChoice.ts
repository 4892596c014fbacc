import {useTranslation} from 'react-i18next';
import {zoneCity} from '../../../domain/core/formatTime';
import {useUser} from '../../hooks/useUser';
import {useAppSelector} from '../../store/hooks';
import {useFormat} from '../../hooks/useFormat';
import {useSavePreferences} from '../../hooks/usePreferences';
import {zoneOptions} from '../../utils/zoneOptions';

/** The account's zone as a choice, in which null follows the phone. */
export function useZoneChoice() {
  const {t} = useTranslation();
  const {language, timeZone} = useFormat();
  const phoneZone = useAppSelector(state => state.phone.timeZone);
  const save = useSavePreferences();
  const city = zoneCity(phoneZone, language);

  return {
    value: useUser().chosenTimezone ?? null,
    options: [
      {value: null, label: t('settings.phoneZone', {city})},
      ...zoneOptions(language, [phoneZone, timeZone]),
    ],
    onChange: (chosenTimezone: string | null) =>
      save({chosenTimezone, timezone: chosenTimezone ?? phoneZone}),
  };
}
