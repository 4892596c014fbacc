import {useNavigation} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {clashOf} from '../../../domain/plans/commitments';
import {sameHourAgain} from '../../../domain/scheduling/recurrence';
import {isOpen, threadIdOf} from '../../../domain/messages/thread';
import {ListRow} from '../../components/ListRow';
import {useCommitments} from '../../hooks/useCommitments';
import {useMarket} from '../../hooks/useMarket';
import {useUser} from '../../hooks/useUser';
import {useListingQuery} from '../../store/directory';
import {useSlotsQuery} from '../../store/scheduling';
import {useThreads} from '../../hooks/useThreads';
import {useFormat} from '../../hooks/useFormat';
import {usePatientSessions} from '../../hooks/usePatientSessions';
import {useOpenPlans} from '../../hooks/useOpenPlans';

interface BookAgainProps {
  after: Booking;
  now: number;
  title?: string;
}

function SameHour({after, now, title}: BookAgainProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {therapistId, therapistName: name} = after;
  const slots = useSlotsQuery({therapistId});
  const listing = useListingQuery(therapistId).currentData;
  const outsideMarket = useMarket().problemWith({
    ...listing,
    patientCountry: useUser().country,
  });
  const isBookable =
    !slots.error &&
    slots.currentData?.slots.length &&
    listing &&
    !outsideMarket;
  const wanted = sameHourAgain(after.startAt, format.timeZone, now);
  const commitments = useCommitments(now);
  const startAt = slots.currentData?.slots.find(
    slot => slot === wanted && !clashOf(commitments, {startAt: slot}),
  );

  return !isBookable ? null : (
    <ListRow
      icon={Repeat}
      title={title ?? t('booking.again.title')}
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

/** Offers a patient the same hour next week, once it is known that the two have nothing later and that the therapist can be booked. */
export const BookAgain = memo(function Again(props: BookAgainProps) {
  const {after, now} = props;
  const {query: sessions, recent} = usePatientSessions(now);
  const {query: plans, reserved} = useOpenPlans(now);
  const thread = useThreads().threads.find(({id}) => id === threadIdOf(after));
  const hasLater = [
    ...recent.filter(({status}) => status === 'confirmed'),
    ...reserved,
  ].some(
    ({therapistId, startAt}) =>
      therapistId === after.therapistId && startAt > after.startAt,
  );
  const isKnown = sessions.data && plans.data;

  return !isKnown || hasLater || (thread && !isOpen(thread)) ? null : (
    <SameHour {...props} />
  );
});
