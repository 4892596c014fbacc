import {useTranslation} from 'react-i18next';
import {DAY, HOUR, MINUTE} from '../../domain/core/time';

/** Words a length of time in its largest whole unit, from one minute up. */
export function useSpan() {
  const {t} = useTranslation();

  return (time: number): string => {
    const count = (unit: number) => Math.max(1, Math.floor(time / unit));
    if (time < HOUR) {
      return t('common.span.minutes', {count: count(MINUTE)});
    }
    return time < DAY
      ? t('common.span.hours', {count: count(HOUR)})
      : t('common.span.days', {count: count(DAY)});
  };
}
