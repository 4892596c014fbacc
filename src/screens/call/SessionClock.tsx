import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sessionEndOf, type SessionTime} from '../../../domain/booking/booking';
import {MINUTE} from '../../../domain/core/time';
import {firstNameOf} from '../../utils/firstName';
import {Pill} from './Pill';

interface SessionClockProps {
  session: SessionTime;
  now: number;
  /** The other person's, while no header says it. */
  name?: string;
}

export function SessionClock({session, now, name}: SessionClockProps) {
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

  return (
    <View style={styles.place}>
      {name ? (
        <Pill text={`${firstNameOf(name)} · ${describe().toLowerCase()}`} />
      ) : (
        <Pill icon={Clock} text={describe()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({place: {maxWidth: '100%'}});
