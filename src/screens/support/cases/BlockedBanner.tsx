import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../domain/messages/thread';
import {Banner} from '../../../components/Banner';
import {useSide} from '../../../hooks/useUser';
import {useUnblockPatientMutation} from '../../../store/support/support';
import {showFailure, showSuccess} from '../../../utils/toast';

/** Tells either side of the block, and lets the therapist lift it. */
export function BlockedBanner({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const [unblockPatient] = useUnblockPatientMutation();
  const {patientId, patientName: name, therapistName} = thread;

  const unblock = () =>
    unblockPatient({patientId})
      .unwrap()
      .then(() => showSuccess(t('support.block.lifted', {name})), showFailure);

  return useSide() === 'patient' ? (
    <Banner
      tone="neutral"
      text={t('support.block.toPatient', {name: therapistName})}
    />
  ) : (
    <Banner
      tone="neutral"
      icon={Ban}
      text={t('support.block.toTherapist', {name})}
      action={{label: t('support.block.lift'), onPress: unblock}}
    />
  );
}
