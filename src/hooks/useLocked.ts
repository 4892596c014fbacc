import {useAppSelector} from '../store/hooks';

/** True while nothing of the account may be seen, heard or counted as read. */
export const useLocked = (): boolean =>
  useAppSelector(
    ({phone, account}) =>
      phone.lock !== 'open' && account.status !== 'signedOut',
  );
