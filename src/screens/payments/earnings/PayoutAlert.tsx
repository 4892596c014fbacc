import {memo, useEffect} from 'react';
import {useOwedQuery, usePayoutDetailsQuery} from '../../../store/payments';
import {PayoutAccountWarning} from './PayoutAccountRow';

/** Home's warning that money is owed and cannot be sent. */
export const PayoutAlert = memo(function Alert() {
  const owed = (useOwedQuery().data ?? [])
    .map(({owedMinor}) => owedMinor)
    .join();
  const {refetch} = usePayoutDetailsQuery({}, {skip: !owed});

  // No listener can read the account, but a bounce also changes what is owed.
  useEffect(() => {
    if (owed) {
      refetch();
    }
  }, [owed, refetch]);

  return owed ? <PayoutAccountWarning /> : null;
});
