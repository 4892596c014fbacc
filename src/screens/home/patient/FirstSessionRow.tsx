import {useNavigation} from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {threadIdOf} from '../../../../domain/messages/thread';
import {ListRow} from '../../../components/ListRow';
import {useThread} from '../../../hooks/useThreads';

/** Leads to the guide, until the two have met. */
export const FirstSessionRow = memo(function FirstSession({
  booking,
}: {
  booking: Booking;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const thread = useThread(threadIdOf(booking)).data;

  return thread?.sessionsCompleted === 0 && !booking.attendance.met ? (
    <ListRow
      icon={Compass}
      title={t('beforeCall.guide.open')}
      subtitle={t('beforeCall.guide.length')}
      onPress={() =>
        navigation.navigate('FirstSession', {bookingId: booking.id})
      }
    />
  ) : null;
});
