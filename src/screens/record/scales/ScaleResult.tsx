import {useTranslation} from 'react-i18next';
import type {FilledForm} from '../../../../domain/core/forms/form';
import {chartOf} from '../../../../domain/record/scales/chart';
import {
  answeredAt,
  courseIdOf,
  coursesOf,
  trendOf,
  type Course,
  type SentForm,
} from '../../../../domain/record/scales/course';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {CrisisCard} from '../../../components/crisis/CrisisCard';
import {CourseChart} from './CourseChart';

interface ScaleResultProps {
  /** The answers that are on screen. */
  filled: SentForm;
  /** Whatever the patient has sent to this therapist, with or without those. */
  sent: SentForm[];
  /** The server would not take these answers, so the therapist will not see them. */
  isRefused: boolean;
}

/** Good news is not told beside a risk answer, nor any news about a scale that does not say which way is better. */
function newsOf(course: Course) {
  const latest = course.measurements[course.measurements.length - 1];
  const trend = trendOf(course);
  if (latest?.risk) {
    return 'risk';
  }
  if (latest?.total === null) {
    return 'skipped';
  }
  if (!trend?.from) {
    return 'first';
  }
  return course.instrument ? (trend.moved ?? 'steady') : 'unread';
}

const isSameScale = (one: FilledForm, other: FilledForm) =>
  courseIdOf(one.form) === courseIdOf(other.form);

/** A patient's own course up to these answers, in plain words. It names no band and no condition. */
export function ScaleResult({filled, sent, isRefused}: ScaleResultProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [course] = coursesOf([
    filled,
    ...sent.filter(
      one => answeredAt(one) < answeredAt(filled) && isSameScale(one, filled),
    ),
  ]);
  if (!course) {
    return null;
  }
  const news = newsOf(course);
  const {totals, hasOlder} = chartOf(course);
  const from = trendOf(course)?.from;
  const isCharted = from && news !== 'risk';
  // With no comparison to make, the sentence only introduces the line.
  const since = news === 'unread' ? totals[0] : from;
  const sentence = news === 'risk' && isRefused ? 'riskRefused' : news;

  return (
    <>
      {news === 'risk' && <CrisisCard />}
      <Card role="group" aria-label={t('scales.own.title')}>
        <Text variant="strong">{t('scales.own.title')}</Text>
        <Text>
          {t(`scales.own.${sentence}`, {
            date: since ? format.date(since.at, 'long') : '',
          })}
        </Text>
        {isCharted && <CourseChart course={course} plain />}
        {isCharted && hasOlder && (
          <Text variant="caption" color="muted">
            {t('scales.own.onlyLatest', {count: totals.length})}
          </Text>
        )}
        <Text variant="small" color="muted">
          {t('scales.own.noDiagnosis')}
        </Text>
      </Card>
    </>
  );
}
