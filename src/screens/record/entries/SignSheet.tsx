import Signature from 'lucide-react-native/icons/signature';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconLine} from '../../../components/IconLine';
import {useOnline} from '../../../hooks/useOnline';
import {useSignatureQuery} from '../../../store/record/record';

interface SignSheetProps {
  title: string;
  text?: string;
  label: string;
  onSign(): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** Says in whose name something is about to be signed, and that it will wait if the phone is offline. */
export function SignSheet({label, onSign, children, ...sheet}: SignSheetProps) {
  const {t} = useTranslation();
  const online = useOnline();
  const signature = useSignatureQuery().data;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  async function sign() {
    setBusy(true);
    setFailure(undefined);
    await onSign().catch(setFailure);
    setBusy(false);
  }

  return (
    <ConfirmSheet
      {...sheet}
      visible
      failure={failure}
      confirm={{label, busy, onPress: sign}}>
      {children}
      {signature && (
        <IconLine icon={Signature} variant="label">
          {t('record.signer', signature)}
        </IconLine>
      )}
      {!online && <Banner tone="neutral" text={t('record.waitingText')} />}
    </ConfirmSheet>
  );
}
