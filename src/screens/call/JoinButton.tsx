import {useNavigation} from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {canJoin, type Booking} from '../../../domain/booking/booking';
import {Button, type ButtonProps} from '../../components/Button';

interface JoinButtonProps extends Pick<ButtonProps, 'variant'> {
  booking: Booking;
  now: number;
}

/** Joins a coming session or, until Join opens, tests the camera and sound. */
export function JoinButton({booking, now, variant}: JoinButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const joinable = canJoin(booking, now);

  return (
    <Button
      variant={variant}
      icon={Video}
      label={t(joinable ? 'sessions.join' : 'beforeCall.test')}
      onPress={() =>
        navigation.navigate(
          joinable ? 'Room' : 'DeviceCheck',
          {bookingId: booking.id},
          {pop: true},
        )
      }
    />
  );
}
