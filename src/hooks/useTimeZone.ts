import {useAppSelector} from '../store/hooks';

/** The zone that the person chose, or else the phone's. */
export const useTimeZone = (): string =>
  useAppSelector(
    ({account, phone}) =>
      (account.status === 'ready' && account.user.chosenTimezone) ||
      phone.timeZone,
  );
