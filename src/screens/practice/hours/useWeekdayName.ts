import {addDays} from '../../../../domain/time';
import {capitalize, useFormat} from '../../../utils/useFormat';

const A_SUNDAY = '2023-01-01';

export function useWeekdayName() {
  const format = useFormat();
  return (weekday: number) =>
    capitalize(format.date(addDays(A_SUNDAY, weekday), 'weekday'));
}
