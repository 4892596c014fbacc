import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {endOf} from '../../../../domain/booking/booking';
import {
  MAX_EXCEPTIONS,
  isDayOff,
} from '../../../../domain/scheduling/availability';
import {
  listOpenHours,
  withHourToggled,
  type OpenHour,
} from '../../../../domain/scheduling/openHours';
import {useBusyTime} from '../../../hooks/useBusyTime';
import {
  useAvailabilityQuery,
  useSaveAvailabilityMutation,
} from '../../../store/scheduling';
import {showDanger, showFailure} from '../../../utils/toast';

/**
 * A therapist's untaken hours in a range, and their days off. There are none
 * until the server has answered. `taken` may know of a booking before it does.
 */
export function useOpenHours(
  {from, to}: {from: number; to: number},
  taken: {startAt: number}[],
  now: number,
) {
  const {t} = useTranslation();
  const hours = useAvailabilityQuery().data;
  const busy = useBusyTime(now).data;
  const [save, saving] = useSaveAvailabilityMutation();

  const open = useMemo(
    () => (hours && busy ? listOpenHours({...hours, busy, now, from, to}) : []),
    [hours, busy, now, from, to],
  );

  const toggle = useCallback(
    (hour: OpenHour) => {
      if (!hours) {
        return;
      }
      const exceptions = withHourToggled(hours, hour);
      if (exceptions.length > MAX_EXCEPTIONS) {
        showDanger(t('availability.tooManyChanges', {most: MAX_EXCEPTIONS}));
      } else {
        save({base: hours, edits: {exceptions}, firstZone: hours.timezone})
          .unwrap()
          .catch(showFailure);
      }
    },
    [hours, save, t],
  );

  return {
    open: open.filter(hour =>
      taken.every(
        ({startAt}) =>
          endOf(startAt) <= hour.startAt || endOf(hour.startAt) <= startAt,
      ),
    ),
    daysOff: hours?.exceptions.filter(isDayOff).map(({date}) => date) ?? [],
    toggle,
    isSaving: saving.isLoading,
  };
}
