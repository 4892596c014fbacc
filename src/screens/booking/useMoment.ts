import type {DateStyle} from '../../../domain/formatTime';
import {useFormat} from '../../utils/useFormat';

/** An instant's parts, for a sentence to place. */
export function useMoment() {
  const {date, time, zone} = useFormat();
  return (instant: number, style: DateStyle = 'long') => ({
    date: date(instant, style),
    time: time(instant),
    zone,
  });
}
