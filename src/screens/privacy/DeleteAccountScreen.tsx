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
  useAccountClosureTermsQuery,
} from '../../store/privacy';
import {useOnline} from '../../hooks/useOnline';
import type {ScreenProps} from '../../types/routes';
import {DeletionSummary, ForfeitWarning} from './DeletionSummary';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const online = useOnline();
  const query = useAccountClosureTermsQuery({});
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
          label={t('privacy.delete.addAccount')}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      ) : (
        <Button
          variant={terms.needsExport ? 'primary' : 'outline'}
          icon={FileDown}
          label={t('privacy.delete.exportFirst')}
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
      <Button
        variant="danger"
        label={t('privacy.delete.start')}
        disabled={blocked}
        onPress={() => setAsking(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('privacy.delete.title')}
      footer={footer}
      onRefresh={query.refetch}>
      <Loaded query={query}>
        {loaded => (
          <>
            {!online && (
              <Banner tone="neutral" text={t('privacy.needsConnection')} />
            )}
            {loaded.needsExport && (
              <Banner tone="warning" text={t('refusals.exportNeeded')} />
            )}
            <DeletionSummary terms={loaded} />
            <ConfirmSheet
              visible={asking}
              title={t('privacy.delete.question')}
              text={t('privacy.delete.lastWord', {days: RESTORE_DAYS})}
              failure={error}
              confirm={{
                variant: 'danger',
                label: t('privacy.delete.confirm'),
                busy: isLoading,
                disabled: blocked,
                onPress: () => closeAccount({forfeited: forfeitedIn(loaded)}),
              }}
              closeLabel={t('privacy.delete.keep')}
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
