import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateStyle} from '../../../../domain/core/formatTime';
import type {FilledForm} from '../../../../domain/core/forms/form';
import type {
  Course,
  Measurement,
  Total,
} from '../../../../domain/record/scales/course';
import {
  bandOf,
  instrumentOf,
  type Instrument,
} from '../../../../domain/record/scales/instruments';
import {
  rangeOf,
  scoreAnswers,
  sumOf,
} from '../../../../domain/record/scales/score';
import {capitalize, useFormat} from '../../../hooks/useFormat';

/** Scores in a therapist's words, for a screen or a PDF. */
export function useScoreWords() {
  const {t} = useTranslation();
  const {language, date} = useFormat();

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

    /** `Bajó 4 puntos desde el 12 nov`, or '' for a change that does not count. */
    const countedChange = (
      {at, total, changedFrom}: Measurement,
      style: DateStyle,
    ) =>
      changedFrom && total !== null
        ? t('scales.since', {
            change: capitalize(change(changedFrom, {at, total})),
            date: date(changedFrom.at, style),
          })
        : '';

    /** How to read a scale's totals. */
    function key({instrument, range: {min, max}}: Course) {
      if (!instrument) {
        return t('scales.plainSum', {min: number(min), max: number(max)});
      }
      const {bands, leastChange: count} = instrument;
      const ranges = bands.map(
        ({name, from}, at) =>
          `${t(`scales.bands.${name}`)} ${from}–${(bands[at + 1]?.from ?? max + 1) - 1}`,
      );
      return `${ranges.join(' · ')}. ${t('scales.counted', {count})}`;
    }

    return {number, band, score, change, countedChange, key};
  }, [t, language, date]);
}
