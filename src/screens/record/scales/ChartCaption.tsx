import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {chartOf} from '../../../../domain/record/scales/chart';
import {trendOf, type Course} from '../../../../domain/record/scales/course';
import {IconLine} from '../../../components/IconLine';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useScoreWords} from './useScoreWords';

/** Explains the marks that a therapist's chart draws, and no others, and says what it leaves out. */
export function ChartCaption({course}: {course: Course}) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useScoreWords();
  const {instrument, measurements} = course;
  const {totals, hasOlder, undrawnRisks} = chartOf(course);
  const latest = measurements[measurements.length - 1];
  const lastRisk = undrawnRisks[undrawnRisks.length - 1];
  const from = trendOf(course)?.from;
  const dateOf = ({at}: {at: number}) => format.date(at, 'short');
  const caption = [
    hasOlder && t('scales.onlyLatest', {count: totals.length}),
    from &&
      from.at !== totals[0]?.at &&
      t('scales.measuredFrom', {
        total: words.number(from.total),
        date: dateOf(from),
      }),
    latest?.total === null &&
      t('scales.latestHasNoTotal', {date: dateOf(latest)}),
    totals.some(({changedFrom}) => changedFrom) &&
      t('scales.ring', {count: instrument?.leastChange}),
    totals.some(({risk}) => risk) && t('scales.redDot'),
    !instrument && words.key(course),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      {lastRisk && (
        <IconLine
          icon={TriangleAlert}
          variant="label"
          color="crisis"
          tone="danger">
          {t('scales.undrawnRisk', {
            count: undrawnRisks.length,
            date: dateOf(lastRisk),
          })}
        </IconLine>
      )}
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </>
  );
}
