import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {nextSessionOf} from '../../../../domain/messages/nextSession';
import {isBlocked, type Thread} from '../../../../domain/messages/thread';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {Tag} from '../../../components/Tag';
import {useFormat} from '../../../hooks/useFormat';

interface PatientRowProps {
  patient: Thread;
  now: number;
  /** Among a search's results, which mix current and archived patients. */
  inSearch: boolean;
}

export function PatientRow({patient, now, inSearch}: PatientRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {patientId, patientName, lastSessionAt} = patient;
  const nextSessionAt = nextSessionOf(patient, now);

  function describe() {
    if (nextSessionAt) {
      return t('patients.next', {
        when: format.dayAndTime(nextSessionAt, now),
      });
    }
    if (isBlocked(patient)) {
      return t('support.block.status');
    }
    if (patient.endedAt) {
      return t('messages.closed.title');
    }
    return lastSessionAt
      ? t('patients.last', {when: format.day(lastSessionAt, now)})
      : t('patients.nothingBooked');
  }

  return (
    <ListRow
      leading={<Avatar name={patientName} size={44} />}
      title={patientName}
      subtitle={describe()}
      trailing={
        inSearch &&
        patient.archived && (
          <Tag tone="neutral" label={t('patients.archive.tag')} />
        )
      }
      onPress={() => navigation.navigate('PatientDetail', {patientId})}
    />
  );
}
