import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../domain/messages/thread';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconLine} from '../../components/IconLine';
import {useArchivePatientMutation} from '../../store/endings';
import {showSuccess} from '../../utils/toast';
import {SessionsAfterEnding} from '../messages/SessionsAfterEnding';

function ArchiveSheet({patient, onClose}: {patient: Thread; onClose(): void}) {
  const {t} = useTranslation();
  const [archive, {isLoading, error}] = useArchivePatientMutation();
  const {patientId, patientName: name} = patient;

  async function confirm() {
    if (!(await archive({patientId})).error) {
      showSuccess(t('endings.archive.done', {name}));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('endings.archive.title', {name})}
      text={t('endings.archive.text')}
      failure={error}
      confirm={{
        label: t('endings.archive.confirm'),
        busy: isLoading,
        onPress: confirm,
      }}
      onClose={onClose}>
      <SessionsAfterEnding thread={patient} />
      {isOpen(patient) && (
        <IconLine variant="small" icon={MessageCircle}>
          {t('endings.archive.messages')}
        </IconLine>
      )}
      <IconLine variant="small" icon={ArchiveRestore}>
        {t('endings.archive.back')}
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
          label={t('endings.archive.action')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ArchiveSheet patient={patient} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
