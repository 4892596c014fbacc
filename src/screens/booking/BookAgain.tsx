import {useNavigation} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {clashOf} from '../../../domain/plans/commitments';
import {sameHourAgain} from '../../../domain/scheduling/recurrence';
import {isOpen, threadIdOf} from '../../../domain/messages/thread';
import {ListRow} from '../../components/ListRow';
import {useCommitments} from '../../hooks/useCommitments';
import {useSlotsQuery} from '../../store/scheduling';
import {useThreads} from '../../hooks/useThreads';
import {useFormat} from '../../hooks/useFormat';
import {usePatientSessions} from '../../hooks/usePatientSessions';
import {useOpenPlans} from '../../hooks/useOpenPlans';

interface BookAgainProps {
  after: Booking;
  now: number;
}

function SameHour({after, now}: BookAgainProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {therapistId, therapistName: name} = after;
  const slots = useSlotsQuery({therapistId});
  const wanted = sameHourAgain(after.startAt, format.timeZone, now);
  const commitments = useCommitments(now);
  const startAt = slots.currentData?.slots.find(
    slot => slot === wanted && !clashOf(commitments, {startAt: slot}),
  );

  return slots.error ? null : (
    <ListRow
      icon={Repeat}
      title={t('booking.again.title')}
      subtitle={
        startAt
          ? t('booking.again.sameHour', {
              when: format.dayAndTime(startAt, now),
              name,
            })
          : t('booking.again.otherHours', {name})
      }
      onPress={() =>
        startAt
          ? navigation.navigate('Checkout', {therapistId, startAt})
          : navigation.navigate('TherapistProfile', {therapistId})
      }
    />
  );
}

/** Offers a patient the same hour next week, unless the two already have something later or have parted. */
export function BookAgain({after, now}: BookAgainProps) {
  const {recent} = usePatientSessions(now);
  const {reserved} = useOpenPlans(now);
  const thread = useThreads().threads.find(({id}) => id === threadIdOf(after));
  const hasLater = [
    ...recent.filter(({status}) => status === 'confirmed'),
    ...reserved,
  ].some(
    ({therapistId, startAt}) =>
      therapistId === after.therapistId && startAt > after.startAt,
  );

  return hasLater || (thread && !isOpen(thread)) ? null : (
    <SameHour after={after} now={now} />
  );
}
