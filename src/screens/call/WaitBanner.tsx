import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import type {Side} from '../../../domain/booking/booking';
import {LEAST_CONNECTED_MINUTES} from '../../../domain/booking/outcome';
import type {WaitAdvice} from '../../../domain/call/checkIn';
import {MINUTE} from '../../../domain/core/time';
import {Banner} from '../../components/Banner';
import type {Room} from '../../services/call/room';
import {useSide} from '../../hooks/useUser';
import {useFormat} from '../../hooks/useFormat';
import {useObservable} from '../../hooks/useObservable';

function messageFor(
  {verdict, stayUntil}: WaitAdvice,
  side: Side,
  hasLeft: boolean,
) {
  const isCharged = verdict === 'patientMissed';
  if (isCharged && side === 'patient') {
    return 'charged';
  }
  if (stayUntil === null) {
    return isCharged ? 'earned' : 'refunded';
  }
  if (!hasLeft) {
    return isCharged ? 'stayToEarn' : 'stayForRefund';
  }
  return side === 'patient' && verdict !== 'notAgreed'
    ? 'returnOrPay'
    : 'returnOrRefund';
}

function messageIfFree({stayUntil}: WaitAdvice, hasLeft: boolean) {
  if (stayUntil === null) {
    return 'leave';
  }
  return hasLeft ? 'return' : 'stay';
}

interface WaitBannerProps {
  name: string;
  room: Room;
  hasLeft?: boolean;
}

/** Until the two have met: how long to stay, and what then happens to the payment. */
export function WaitBanner({name, room, hasLeft = false}: WaitBannerProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const side = useSide();
  const advice = useObservable(room.advice);
  if (!advice || advice.verdict === 'met') {
    return null;
  }

  const message = room.isFree
    ? messageIfFree(advice, hasLeft)
    : messageFor(advice, side, hasLeft);
  return (
    <Banner
      icon={Clock}
      tone={
        message === 'charged' || message === 'returnOrPay' ? 'warning' : 'info'
      }
      text={t(`call.advice.${message}`, {
        name,
        minutes: LEAST_CONNECTED_MINUTES,
        time: format.time(Math.ceil((advice.stayUntil ?? 0) / MINUTE) * MINUTE),
      })}
    />
  );
}
