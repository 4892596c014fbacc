import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {sessionEndOf, type SessionTime} from '../../../domain/booking/booking';
import {MINUTE} from '../../../domain/core/time';
import {Pill} from './Pill';

export function SessionClock({
  session,
  now,
}: {
  session: SessionTime;
  now: number;
}) {
  const {t} = useTranslation();
  const {startAt} = session;
  const minutesUntil = (instant: number) => Math.ceil((instant - now) / MINUTE);

  const describe = () => {
    if (now < startAt) {
      return t('call.clock.startsIn', {minutes: minutesUntil(startAt)});
    }
    const count = minutesUntil(sessionEndOf(session));
    return count > 0 ? t('call.clock.left', {count}) : t('call.clock.over');
  };

  return <Pill icon={Clock} text={describe()} />;
}
