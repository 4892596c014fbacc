import {useNavigation} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Video from 'lucide-react-native/icons/video';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  canJoin,
  isFree,
  otherParty,
  type Booking,
} from '../../domain/booking/booking';
import {sessionStateOf, type SessionState} from '../../domain/booking/proposal';
import {canRejoin} from '../../domain/call/room';
import type {Tone} from '../context/ThemeContext';
import {useUser} from '../hooks/useUser';
import {useFormat} from '../hooks/useFormat';
import {textVariantOf} from '../utils/textVariant';
import {Avatar} from './Avatar';
import {Button} from './Button';
import {ListRow} from './ListRow';
import {Tag} from './Tag';

const TONES: Record<SessionState, Tone> = {
  held: 'warning',
  confirmed: 'success',
  awaitingTime: 'warning',
  over: 'neutral',
  completed: 'info',
  cancelled: 'neutral',
  refunded: 'neutral',
  no_show: 'warning',
};

export function SessionStatusTag({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}) {
  const {t} = useTranslation();
  const status =
    isFree(booking) && booking.cancellation
      ? 'cancelled'
      : sessionStateOf(booking, now);
  return (
    <Tag
      tone={TONES[status]}
      label={t(`sessions.status.${status}`, textVariantOf(booking))}
    />
  );
}

interface SessionRowProps {
  booking: Booking;
  now: number;
  /** In a list of one day, the row leads with the name and gives only the time. */
  withinDay?: boolean;
  /** On one person's own page, the row leaves out their name. */
  unnamed?: boolean;
  /** The other person's initials stand in place of the icon. */
  pictured?: boolean;
  /** A few words after the name. */
  remark?: string;
}

export const SessionRow = memo(function Session({
  booking,
  now,
  withinDay,
  unnamed,
  pictured,
  remark,
}: SessionRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {name} = otherParty(booking, useUser().id);
  const again = canRejoin(booking, now);
  const joinable = again || canJoin(booking, now);
  const tagged = booking.status !== 'confirmed' || !(withinDay || joinable);

  return (
    <ListRow
      {...(pictured
        ? {leading: <Avatar name={name} size={44} />}
        : {icon: withinDay ? Video : Calendar})}
      title={withinDay ? name : format.dayAndTime(booking.startAt, now)}
      subtitle={[
        withinDay ? format.sessionTime(booking) : !unnamed && name,
        booking.firstMeeting && t('booking.firstMeeting.remark'),
        remark,
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={tagged && <SessionStatusTag booking={booking} now={now} />}
      onPress={() =>
        navigation.navigate('SessionDetail', {bookingId: booking.id})
      }
      action={
        joinable && (
          <Button
            variant={again ? 'outline' : 'primary'}
            label={t(again ? 'sessions.rejoinShort' : 'sessions.joinShort')}
            aria-label={t(again ? 'sessions.rejoinWith' : 'sessions.joinWith', {
              name,
            })}
            onPress={() =>
              navigation.navigate('Room', {bookingId: booking.id}, {pop: true})
            }
          />
        )
      }
    />
  );
});
