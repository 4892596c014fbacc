import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../domain/messages/thread';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconLine} from '../../../components/IconLine';
import {useArchivePatientMutation} from '../../../store/record/patients';
import {showSuccess} from '../../../utils/toast';
import {RemainingSessions} from '../../messages/RemainingSessions';

function ArchiveSheet({patient, onClose}: {patient: Thread; onClose(): void}) {
  const {t} = useTranslation();
  const [archive, {isLoading, error}] = useArchivePatientMutation();
  const {patientId, patientName: name} = patient;

  async function confirm() {
    if (!(await archive({patientId})).error) {
      showSuccess(t('patients.archive.done', {name}));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('patients.archive.title', {name})}
      text={t('patients.archive.text')}
      failure={error}
      confirm={{
        label: t('patients.archive.confirm'),
        busy: isLoading,
        onPress: confirm,
      }}
      onClose={onClose}>
      <RemainingSessions thread={patient} />
      {isOpen(patient) && (
        <IconLine variant="small" icon={MessageCircle}>
          {t('patients.archive.messages')}
        </IconLine>
      )}
      <IconLine variant="small" icon={ArchiveRestore}>
        {t('patients.archive.back')}
      </IconLine>
    </ConfirmSheet>
  );
}

export function ArchivePatient({patient}: {patient: Thread}) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      {!patient.archived && (
        <Button
          variant="text"
          icon={Archive}
          label={t('patients.archive.action')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ArchiveSheet patient={patient} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
