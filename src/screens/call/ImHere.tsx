import Hand from 'lucide-react-native/icons/hand';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {IM_HERE_INTERVAL} from '../../../domain/call/imHere';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useObservable} from '../../hooks/useObservable';
import {useOnline} from '../../hooks/useOnline';
import type {Room} from '../../services/call/room';
import {useSayImHereMutation} from '../../store/call';
import {showFailure} from '../../utils/toast';

/** Offered only while the other has not joined. Once they have, their own phone tells them of an arrival. */
export function ImHere({booking, room}: {booking: Booking; room: Room}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const {phase} = useObservable(room.state);
  const [say, {data, isLoading}] = useSayImHereMutation({
    fixedCacheKey: booking.roomName,
  });

  if (phase !== 'waiting' || !online) {
    return null;
  }
  return data && now < data.toldAt + IM_HERE_INTERVAL ? (
    <Banner
      tone="success"
      text={t('inCall.told', {time: format.time(data.toldAt)})}
    />
  ) : (
    <Button
      variant="onBar"
      icon={Hand}
      label={t('inCall.imHere')}
      busy={isLoading}
      onPress={() => say({bookingId: booking.id}).unwrap().catch(showFailure)}
    />
  );
}
