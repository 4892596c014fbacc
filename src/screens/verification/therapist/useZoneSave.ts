import {useTranslation} from 'react-i18next';
import {useSaveAvailabilityMutation} from '../../../store/scheduling';
import {showFailureOf} from '../../../utils/toast';
import {useIsShown} from '../../../hooks/useIsShown';

export type ZoneSave = ReturnType<typeof useZoneSave>;

/**
 * The zone belongs to the therapist's hours, so it is saved there at once and is no part of the draft.
 * With its field hidden, a failure also comes as a toast.
 */
export function useZoneSave(visible: boolean) {
  const {t} = useTranslation();
  const isShown = useIsShown(visible);
  const [saveAvailability, {error, isLoading, originalArgs}] =
    useSaveAvailabilityMutation();

  return {
    isBusy: isLoading,
    saving: isLoading ? originalArgs?.edits.timezone : undefined,
    failure: error,
    async save(timezone: string) {
      const {error: failure} = await saveAvailability({
        edits: {timezone},
        firstZone: timezone,
      });
      if (failure && !isShown()) {
        showFailureOf(t('profile.price.zoneNotSaved'), failure);
      }
    },
  };
}
