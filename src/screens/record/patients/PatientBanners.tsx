import Archive from 'lucide-react-native/icons/archive';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import {useTranslation} from 'react-i18next';
import {isBlocked, type Thread} from '../../../../domain/messages/thread';
import {Banner} from '../../../components/Banner';
import {useRestorePatientMutation} from '../../../store/record/patients';
import {useSuspended} from '../../../hooks/useSuspended';
import {showFailure, showSuccess} from '../../../utils/toast';
import {BlockedBanner} from '../../support/cases/BlockedBanner';

/** Tells a therapist that this patient is archived, and why they cannot be reached. */
export function PatientBanners({patient}: {patient: Thread}) {
  const {t} = useTranslation();
  const [restorePatient] = useRestorePatientMutation();
  const suspended = useSuspended();
  const {patientId, patientName: name} = patient;
  const hasLeft = patient.closedBy?.includes(patientId);

  const restore = () =>
    restorePatient({patientId})
      .unwrap()
      .then(
        () => showSuccess(t('patients.archive.restored', {name})),
        showFailure,
      );

  return (
    <>
      {patient.archived && (
        <Banner
          icon={Archive}
          text={t('patients.archive.status')}
          action={{label: t('patients.archive.restore'), onPress: restore}}
        />
      )}
      {isBlocked(patient) && !hasLeft && !suspended && (
        <BlockedBanner thread={patient} />
      )}
      {suspended && (
        <Banner
          tone="warning"
          icon={CirclePause}
          text={t('messages.suspended.patient')}
        />
      )}
      {!suspended && (hasLeft || patient.endedAt !== undefined) && (
        <Banner
          tone="neutral"
          icon={MessageCircleOff}
          text={t(
            hasLeft ? 'privacy.peerClosed' : 'messages.closed.byPatient',
            {
              name,
            },
          )}
        />
      )}
    </>
  );
}
