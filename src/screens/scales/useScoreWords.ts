import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilledForm} from '../../../domain/forms/form';
import type {Total} from '../../../domain/scales/course';
import {
  bandOf,
  instrumentOf,
  type Instrument,
} from '../../../domain/scales/instruments';
import {rangeOf, scoreAnswers, sumOf} from '../../../domain/scales/score';
import {useFormat} from '../../hooks/useFormat';

/** Scores in a therapist's words, for a screen or a PDF. */
export function useScoreWords() {
  const {t} = useTranslation();
  const {language} = useFormat();

  return useMemo(() => {
    const number = (value: number) =>
      String(value).replace('.', language === 'en' ? '.' : ',');

    function band(total: number, instrument?: Instrument) {
      const name = instrument && bandOf(instrument, total);
      return name ? t(`scales.bands.${name}`) : '';
    }

    /** `12 de 21 · Moderado` */
    function score({form, answers}: FilledForm) {
      const {total} = scoreAnswers(form, answers);
      if (total === null) {
        return t('scales.noTotal');
      }
      const max = number(rangeOf(form).max);
      return [
        t('scales.outOf', {total: number(total), max}),
        band(total, instrumentOf(form)),
      ]
        .filter(Boolean)
        .join(' · ');
    }

    /** `bajó 8 puntos` */
    function change(from: Total, to: Total) {
      const by = sumOf([to.total, -from.total]);
      const count = Math.abs(by);
      return by === 0
        ? t('scales.same')
        : t(by < 0 ? 'scales.fell' : 'scales.rose', {
            count,
            points: number(count),
          });
    }

    return {number, band, score, change};
  }, [t, language]);
}
