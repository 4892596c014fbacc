import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import type {Side} from '../../../domain/booking/booking';
import {MEETING_MINUTES} from '../../../domain/booking/outcome';
import type {Outlook} from '../../../domain/call/checkIn';
import {MINUTE} from '../../../domain/core/time';
import {Banner} from '../../components/Banner';
import type {Stay} from '../../services/call/room';
import {useSide} from '../../store/store';
import {useFormat} from '../../hooks/useFormat';
import {useObservable} from '../../hooks/useObservable';

function adviceOn({verdict, stayUntil}: Outlook, side: Side, hasLeft: boolean) {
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

interface AdviceProps {
  name: string;
  stay: Stay;
  hasLeft?: boolean;
}

/** Until the two have met: how long to stay, and what then happens to the payment. */
export function Advice({name, stay, hasLeft = false}: AdviceProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const side = useSide();
  const outlook = useObservable(stay.outlook);
  if (!outlook || outlook.verdict === 'met') {
    return null;
  }

  const advice = adviceOn(outlook, side, hasLeft);
  return (
    <Banner
      icon={Clock}
      tone={
        advice === 'charged' || advice === 'returnOrPay' ? 'warning' : 'info'
      }
      text={t(`attendance.advice.${advice}`, {
        name,
        minutes: MEETING_MINUTES,
        time: format.time(
          Math.ceil((outlook.stayUntil ?? 0) / MINUTE) * MINUTE,
        ),
      })}
    />
  );
}
