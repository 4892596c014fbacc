import {addDays} from '../../../../domain/core/time';
import {capitalize, useFormat} from '../../../hooks/useFormat';

const A_SUNDAY = '2023-01-01';

export function useWeekdayName() {
  const format = useFormat();
  return (weekday: number) =>
    capitalize(format.date(addDays(A_SUNDAY, weekday), 'weekday'));
}
