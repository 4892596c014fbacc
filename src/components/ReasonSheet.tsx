import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccess} from '../utils/toast';
import {ConfirmSheet} from './ConfirmSheet';
import {ReasonField} from './ReasonField';

interface ReasonSheetProps<Reason> {
  title: string;
  text: string;
  reasons: readonly Reason[];
  labelOf(reason: Reason): string;
  /** The state of the mutation that `onSend` starts. */
  sending: {isLoading: boolean; error?: unknown};
  onSend(reason: Reason): Promise<{error?: unknown}>;
  onClose(): void;
  children?: ReactNode;
}

/** Reports something for one of a few reasons, and closes once that is sent. */
export function ReasonSheet<Reason extends string>({
  title,
  text,
  reasons,
  labelOf,
  sending,
  onSend,
  onClose,
  children,
}: ReasonSheetProps<Reason>) {
  const {t} = useTranslation();
  const [reason, setReason] = useState<Reason>();
  const [tried, setTried] = useState(false);

  async function confirm() {
    setTried(true);
    if (reason && !(await onSend(reason)).error) {
      showSuccess(t('reports.sent'));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={title}
      text={text}
      failure={sending.error}
      confirm={{
        label: t('reports.send'),
        busy: sending.isLoading,
        onPress: confirm,
      }}
      onClose={onClose}>
      <ReasonField
        reasons={reasons}
        labelOf={labelOf}
        hint={t('reports.notForEmergencies')}
        value={reason}
        onChange={setReason}
        tried={tried}
      />
      {children}
    </ConfirmSheet>
  );
}
