import Archive from 'lucide-react-native/icons/archive';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../domain/thread';
import {Banner} from '../../components/Banner';
import {useRestorePatientMutation} from '../../store/endings';
import {showFailure, showSuccess} from '../../utils/toast';

/** Tells a therapist that this patient is archived, or has closed the conversation. */
export function PatientStanding({patient}: {patient: Thread}) {
  const {t} = useTranslation();
  const [restorePatient] = useRestorePatientMutation();
  const {patientId, patientName: name} = patient;

  const restore = () =>
    restorePatient({patientId})
      .unwrap()
      .then(
        () => showSuccess(t('endings.archive.restored', {name})),
        showFailure,
      );

  return (
    <>
      {patient.archived && (
        <Banner
          icon={Archive}
          text={t('endings.archive.standing')}
          action={{label: t('endings.archive.restore'), onPress: restore}}
        />
      )}
      {patient.endedAt !== undefined && (
        <Banner
          tone="neutral"
          icon={MessageCircleOff}
          text={t('endings.closed.byPatient', {name})}
        />
      )}
    </>
  );
}
