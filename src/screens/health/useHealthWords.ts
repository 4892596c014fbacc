import {useTranslation} from 'react-i18next';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {MOST_COUNTED} from '../../../domain/health/status';
import {useFormat} from '../../hooks/useFormat';

export function useHealthWords() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const number = (value: number) => value.toLocaleString(language);

  function span(time: number) {
    if (time < HOUR) {
      return t('health.minutes', {count: Math.floor(time / MINUTE)});
    }
    return time < DAY
      ? t('health.hours', {count: Math.floor(time / HOUR)})
      : t('health.days', {count: Math.floor(time / DAY)});
  }

  return {
    span,
    number,
    ago: (time: number) =>
      time < MINUTE ? t('health.justNow') : t('health.ago', {span: span(time)}),
    /** For what the server stops counting. */
    count: (value: number) =>
      value < MOST_COUNTED ? number(value) : `${number(MOST_COUNTED)}+`,
    percent: (share: number) =>
      share.toLocaleString(language, {
        style: 'percent',
        maximumFractionDigits: 1,
      }),
    /** A job that is newer than this app goes by its own name. */
    job: (name: string) =>
      t(`jobs.${name as 'countWeeks'}`, {defaultValue: name}),
  };
}
