import FileDown from 'lucide-react-native/icons/file-down';
import Landmark from 'lucide-react-native/icons/landmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  forfeitedIn,
  RESTORE_DAYS,
} from '../../../domain/privacy/accountClosure';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {
  useCloseAccountMutation,
  useClosingTermsQuery,
} from '../../store/rights';
import {useOnline} from '../../store/store';
import type {ScreenProps} from '../../types/routes';
import {Consequences, ForfeitWarning} from './Consequences';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const online = useOnline();
  const query = useClosingTermsQuery({});
  const [closeAccount, {isLoading, error, reset}] = useCloseAccountMutation();
  const [asking, setAsking] = useState(false);
  const terms = query.data;
  const blocked =
    !online ||
    query.isFetching ||
    terms?.needsExport ||
    terms?.needsPayoutAccount;

  const footer = terms && (
    <>
      {terms.needsPayoutAccount && !terms.needsExport ? (
        <Button
          icon={Landmark}
          label={t('rights.delete.addAccount')}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      ) : (
        <Button
          variant={terms.needsExport ? 'primary' : 'outline'}
          icon={FileDown}
          label={t('rights.delete.exportFirst')}
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
      <Button
        variant="danger"
        label={t('rights.delete.start')}
        disabled={blocked}
        onPress={() => setAsking(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('rights.delete.title')}
      footer={footer}
      onRefresh={query.refetch}>
      <Loaded query={query}>
        {loaded => (
          <>
            {!online && (
              <Banner tone="neutral" text={t('rights.needsConnection')} />
            )}
            {loaded.needsExport && (
              <Banner tone="warning" text={t('refusals.exportNeeded')} />
            )}
            <Consequences terms={loaded} />
            <ConfirmSheet
              visible={asking}
              title={t('rights.delete.question')}
              text={t('rights.delete.lastWord', {days: RESTORE_DAYS})}
              failure={error}
              confirm={{
                variant: 'danger',
                label: t('rights.delete.confirm'),
                busy: isLoading,
                disabled: blocked,
                onPress: () => closeAccount({forfeited: forfeitedIn(loaded)}),
              }}
              closeLabel={t('rights.delete.keep')}
              onClose={() => {
                setAsking(false);
                reset();
              }}>
              <ForfeitWarning terms={loaded} />
            </ConfirmSheet>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
