import {useTranslation} from 'react-i18next';
import {DAY, HOUR, MINUTE, dayNumber} from '../../../domain/core/time';
import {useFormat} from '../../hooks/useFormat';

/** How long until a session, in words. Null where "Tomorrow" beside it says as much. */
export function useWait(startAt: number, now: number): string | null {
  const {t} = useTranslation();
  const {dateOf} = useFormat();
  const wait = startAt - now;

  if (wait <= 0) {
    return t('home.underWay');
  }
  if (wait < HOUR) {
    return t('home.inMinutes', {count: Math.ceil(wait / MINUTE)});
  }
  if (wait < DAY) {
    return t('home.inHours', {count: Math.floor(wait / HOUR)});
  }
  const days = dayNumber(dateOf(startAt)) - dayNumber(dateOf(now));
  return days > 1 ? t('home.inDays', {days}) : null;
}
