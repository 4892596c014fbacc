import Clock from 'lucide-react-native/icons/clock';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {
  JOIN_EARLY_MINUTES,
  sessionEndOf,
} from '../../../domain/booking/booking';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SeaCard} from '../../components/SeaCard';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../types/routes';
import {useBooking} from '../../hooks/useBooking';
import {JoinButton} from './JoinButton';

const POINTS = [
  ['place', Headphones, 'info'],
  ['time', Clock, 'warning'],
  ['talk', MessageCircle, 'success'],
  ['privacy', Lock, 'neutral'],
  ['fit', HeartHandshake, 'info'],
] as const;

export function FirstSessionScreen({route}: ScreenProps<'FirstSession'>) {
  const {t} = useTranslation();
  const now = useNow();
  const booking = useBooking(route.params.bookingId).data;
  const isComing =
    booking?.status === 'confirmed' && now < sessionEndOf(booking);

  return (
    <Screen
      title={t('beforeCall.guide.title')}
      footer={isComing && <JoinButton booking={booking} now={now} />}>
      <SeaCard
        title={t('beforeCall.guide.lead')}
        text={t('beforeCall.guide.leadText')}
      />
      <RowGroup>
        {POINTS.map(([point, icon, tone]) => (
          <ListRow
            key={point}
            icon={icon}
            tone={tone}
            title={t(`beforeCall.guide.${point}.title`)}
            subtitle={t(`beforeCall.guide.${point}.text`, {
              minutes: JOIN_EARLY_MINUTES,
            })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
