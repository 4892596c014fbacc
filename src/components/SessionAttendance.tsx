import {useTranslation} from 'react-i18next';
import type {TimeInRoom} from '../../domain/booking/attendance';
import type {Booking} from '../../domain/booking/booking';
import {
  GRACE_MINUTES,
  LEAST_CONNECTED_MINUTES,
  WAIT_MINUTES,
} from '../../domain/booking/outcome';
import {MINUTE} from '../../domain/core/time';
import {Card} from './Card';
import {Fact} from './Fact';
import {Section} from './Section';
import {Text} from './Text';
import {useFormat} from '../hooks/useFormat';
import {textVariantOf} from '../utils/textVariant';

/** What decided how a session ended, in the same words for both people. */
export function SessionAttendance({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {times} = booking.attendance;
  if (!times) {
    return null;
  }

  // Rounded down, so that no figure reaches a threshold that was missed.
  const lengthOf = (ms: number) =>
    ms < MINUTE
      ? t('attendance.underAMinute')
      : t('attendance.minutes', {minutes: Math.floor(ms / MINUTE)});
  const describe = ({arrivedAt, totalMs}: TimeInRoom) => {
    const length = lengthOf(totalMs);
    if (arrivedAt === null) {
      return totalMs > 0 ? length : t('attendance.absent');
    }
    return t('attendance.present', {time: format.time(arrivedAt), length});
  };

  return (
    <Section title={t('attendance.title')}>
      <Card>
        <Fact label={booking.therapistName} value={describe(times.therapist)} />
        <Fact label={booking.patientName} value={describe(times.patient)} />
        <Fact
          label={t('attendance.call')}
          value={
            times.connectedMs > 0
              ? lengthOf(times.connectedMs)
              : t('attendance.neverConnected')
          }
        />
        {booking.status !== 'completed' && (
          <Text variant="small" color="muted">
            {t('attendance.rule', {
              meeting: LEAST_CONNECTED_MINUTES,
              wait: WAIT_MINUTES,
              grace: GRACE_MINUTES,
              ...textVariantOf(booking),
            })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
