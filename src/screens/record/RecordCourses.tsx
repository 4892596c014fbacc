import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entry} from '../../../domain/record/entry';
import {coursesIn} from '../../../domain/record/scores';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useRecord} from '../../hooks/useRecord';
import {CourseCard} from './scales/CourseCard';

/** A course runs from a scale's first total, so there is none until the phone has opened all that it holds. */
export function useCourses(patientId: string) {
  const {entries, isOpening, isAllOpen} = useRecord(patientId);
  const courses = useMemo(() => coursesIn(entries), [entries]);
  return {
    courses: isOpening ? [] : courses,
    isComing: isOpening && courses.length > 0,
    isAllOpen,
  };
}

interface RecordCoursesProps {
  patientId: string;
  onOpen(entry: Entry): void;
}

/** A chart of each scale that the patient has answered. */
export function RecordCourses({patientId, onOpen}: RecordCoursesProps) {
  const {t} = useTranslation();
  const {courses, isComing, isAllOpen} = useCourses(patientId);

  return (
    <>
      {isComing && <Skeleton rows={2} />}
      {courses.map(course => (
        <CourseCard
          key={course.id}
          course={course}
          onOpen={({entry}) => onOpen(entry)}
        />
      ))}
      {courses.length > 0 && !isAllOpen && (
        <Text variant="caption" color="muted">
          {t('scales.partial')}
        </Text>
      )}
    </>
  );
}
