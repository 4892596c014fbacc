import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MINUTE, SECOND} from '../../../../domain/core/time';
import {IconLine} from '../../../components/IconLine';
import {Row} from '../../../components/Layout';
import {useNow} from '../../../hooks/useNow';

export function HoldCountdown({expiresAt}: {expiresAt: number}) {
  const {t} = useTranslation();
  const left = Math.max(0, expiresAt - useNow(SECOND));
  const seconds = String(Math.floor((left % MINUTE) / SECOND)).padStart(2, '0');

  return (
    <Row role="timer" style={styles.centered}>
      <IconLine icon={Timer} variant="small" color="muted">
        {t('booking.heldFor', {
          time: `${Math.floor(left / MINUTE)}:${seconds}`,
        })}
      </IconLine>
    </Row>
  );
}

const styles = StyleSheet.create({centered: {justifyContent: 'center'}});
