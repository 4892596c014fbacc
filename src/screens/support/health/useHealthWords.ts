import {useTranslation} from 'react-i18next';
import {MINUTE} from '../../../../domain/core/time';
import {MOST_COUNTED} from '../../../../domain/support/health/status';
import {useFormat} from '../../../hooks/useFormat';
import {useSpan} from '../../../hooks/useSpan';

export function useHealthWords() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const number = (value: number) => value.toLocaleString(language);
  const span = useSpan();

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
