import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Booking} from '../../../../domain/booking/booking';
import {progressOf} from '../../../../domain/plans/plan';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useOpenPlans} from '../../../hooks/useOpenPlans';
import {useRecord} from '../../../hooks/useRecord';
import {usePatient} from '../../../hooks/useThreads';
import {useTheme} from '../../../context/ThemeContext';
import {JoinButton} from '../../call/JoinButton';
import {RecordWarnings} from '../../record/patients/PatientHeader';
import {useCourses} from '../../record/RecordCourses';
import {LastPlan} from '../../record/entries/LastPlan';
import {TrendTag} from '../../record/scales/CourseCard';
import {useTasksTag} from '../../record/tasks/therapist/useTasksTag';
import {useWait} from '../useWait';
import {useRemarks} from './useRemarks';

/** Of the scales that were answered last. */
const MOST_COURSES = 2;

interface NextProps {
  booking: Booking;
  now: number;
}

/** Which session this is, of its care plan or of all that the two have had. */
function useOrdinal({booking, now}: NextProps) {
  const {t} = useTranslation();
  const held = usePatient(booking.patientId).data?.sessionsCompleted;
  const plan = useOpenPlans(now).plans.find(({id}) => id === booking.plan?.id);

  if (booking.firstMeeting) {
    return t('booking.firstMeeting.remark');
  }
  if (plan) {
    const {done, total} = progressOf(plan);
    return t('dashboard.sessionOfPlan', {number: done + 1, total});
  }
  return held === 0
    ? t('dashboard.firstSession')
    : held && t('dashboard.session', {number: held + 1});
}

/** What to know before going in. */
function Briefing({booking, now}: NextProps) {
  const {t} = useTranslation();
  const {summary, isAllOpen} = useRecord(booking.patientId);
  const {plan, risk, riskAnswer, consent, intake, lastNote} = summary;
  const courses = useCourses(booking.patientId).courses.slice(0, MOST_COURSES);
  const doubt = useRemarks(now).doubtOn(booking);
  const tasksTag = useTasksTag(booking);
  const hasOnlyIntake = intake && !lastNote;
  const lacksConsent = !consent && isAllOpen;
  const isWithdrawn = consent?.content.kind === 'withdrawal';

  return (
    <>
      {plan && <LastPlan plan={plan} numberOfLines={4} />}
      {(risk ||
        riskAnswer ||
        courses[0] ||
        isWithdrawn ||
        doubt ||
        hasOnlyIntake ||
        tasksTag ||
        lacksConsent) && (
        <Row wrap gap={6}>
          <RecordWarnings summary={summary} />
          {courses.map(course => (
            <TrendTag key={course.id} course={course} />
          ))}
          {tasksTag}
          {doubt ? <Tag tone="warning" label={capitalize(doubt)} /> : null}
          {hasOnlyIntake && (
            <Tag
              tone="success"
              label={capitalize(t('dashboard.intakeReady'))}
            />
          )}
          {lacksConsent && (
            <Tag tone="neutral" label={t('record.consent.missing')} />
          )}
        </Row>
      )}
    </>
  );
}

export const NextPatientCard = memo(function NextPatient(props: NextProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const {booking, now} = props;
  const {id: bookingId, patientId, patientName, startAt} = booking;
  const isToday = format.dateOf(startAt) === format.dateOf(now);
  const wait = useWait(startAt, now);
  const ordinal = useOrdinal(props);
  const when = isToday
    ? [format.time(startAt), wait]
    : [format.dayAndTime(startAt, now)];

  return (
    <Card role="group" aria-label={t('dashboard.nextPatient')}>
      <Row gap={0} style={styles.top}>
        <Touchable
          style={styles.person}
          onPress={() => navigation.navigate('PatientDetail', {patientId})}>
          <Row gap={12}>
            {!isLargeText && <Avatar name={patientName} size={44} />}
            <Column grow gap={0}>
              <Text variant="heading">{patientName}</Text>
              <Text variant="small" color="muted">
                {[...when, ordinal].filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </Row>
        </Touchable>
        <IconButton
          icon={CalendarClock}
          label={t('call.ended.seeSession')}
          onPress={() => navigation.navigate('SessionDetail', {bookingId})}
        />
      </Row>
      <Briefing {...props} />
      <JoinButton {...props} variant={isToday ? 'primary' : 'outline'} />
    </Card>
  );
});

const styles = StyleSheet.create({top: {marginRight: -10}, person: {flex: 1}});
