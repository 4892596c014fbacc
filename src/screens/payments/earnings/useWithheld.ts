import {HOUR} from '../../../../domain/core/time';
import {useNow} from '../../../hooks/useNow';
import {useWithheldQuery} from '../../../store/payments';

/** The payments whose shares may be withheld. The listener starts again only once an hour. */
export function useWithheld() {
  const now = useNow();
  return {now, query: useWithheldQuery(now - (now % HOUR))};
}
