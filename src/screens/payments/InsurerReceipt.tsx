import FileDown from 'lucide-react-native/icons/file-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {useFormat} from '../../hooks/useFormat';
import {useOnline} from '../../hooks/useOnline';
import {usePdf} from '../../hooks/usePdf';
import {useMakeAndShare} from '../../hooks/useShareFile';
import {useUser} from '../../hooks/useUser';
import {useReadReceiptMutation} from '../../store/payments';
import {FormFields} from '../../components/forms/FormFields';
import {useIdentity} from '../../components/forms/useIdentity';
import {receiptContents} from './receiptContents';

export function InsurerReceipt({bookingId}: {bookingId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const {operator} = useServices();
  const [open, setOpen] = useState(false);
  const [readReceipt] = useReadReceiptMutation();
  const makePdf = usePdf();
  const {busy, share} = useMakeAndShare();
  const identity = useIdentity(
    {fullName: useUser().displayName},
    {needsDocument: true},
  );

  async function make() {
    const payer = identity.read();
    if (payer) {
      const facts = await readReceipt({bookingId}).unwrap();
      return makePdf(receiptContents(facts, payer, {t, format, operator}));
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon={FileDown}
        label={t('receipt.action')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('receipt.action')}
        onClose={() => setOpen(false)}>
        <Text>{t('receipt.intro')}</Text>
        <Text variant="small" color="muted">
          {t('receipt.whose')}
        </Text>
        <FormFields {...identity.fields} />
        {!online && (
          <Banner tone="neutral" text={t('privacy.needsConnection')} />
        )}
        <Button
          label={t('documents.create')}
          busy={busy}
          disabled={!online}
          onPress={async () => (await share(make)) && setOpen(false)}
        />
      </Sheet>
    </>
  );
}
