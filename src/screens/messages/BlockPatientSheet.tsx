import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../domain/messages/thread';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconLine} from '../../components/IconLine';
import {useBlockPatientMutation} from '../../store/support/support';
import {RemainingSessions} from './RemainingSessions';

export function BlockPatientSheet({
  thread,
  onClose,
}: {
  thread: Thread;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const [block, {isLoading, error}] = useBlockPatientMutation();
  const {patientId, patientName: name} = thread;

  async function confirm() {
    if (!(await block({patientId})).error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('support.block.title', {name})}
      text={t('support.block.text')}
      failure={error}
      confirm={{
        variant: 'danger',
        label: t('support.block.confirm'),
        busy: isLoading,
        onPress: confirm,
      }}
      onClose={onClose}>
      <RemainingSessions thread={thread} />
      <IconLine variant="small" icon={Share2}>
        {t('support.block.shares')}
      </IconLine>
      <IconLine variant="small" icon={RotateCcw}>
        {t('support.block.back')}
      </IconLine>
    </ConfirmSheet>
  );
}
