import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {hasTherapistLeft, type Thread} from '../../../domain/messages/thread';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconLine} from '../../components/IconLine';
import {useCloseThreadMutation} from '../../store/messages';
import {RemainingSessions} from './RemainingSessions';

export function CloseSheet({
  thread,
  onClose,
}: {
  thread: Thread;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const [closeThread, {isLoading, error}] = useCloseThreadMutation();
  const {therapistId, therapistName: name} = thread;

  async function confirm() {
    if (!(await closeThread({therapistId})).error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('messages.close.title')}
      text={t(
        hasTherapistLeft(thread)
          ? 'messages.unavailable.closing'
          : 'messages.close.text',
        {name},
      )}
      failure={error}
      confirm={{
        variant: 'danger',
        label: t('messages.close.confirm'),
        busy: isLoading,
        onPress: confirm,
      }}
      onClose={onClose}>
      <RemainingSessions thread={thread} />
      <IconLine variant="small" icon={Clock}>
        {t('messages.close.unsent')}
      </IconLine>
      <IconLine variant="small" icon={Share2}>
        {t('sharing.withdrawnOnClosing')}
      </IconLine>
      <IconLine variant="small" icon={RotateCcw}>
        {t('messages.close.back')}
      </IconLine>
    </ConfirmSheet>
  );
}
