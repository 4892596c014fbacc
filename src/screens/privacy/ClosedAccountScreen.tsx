import DoorClosed from 'lucide-react-native/icons/door-closed';
import {useTranslation} from 'react-i18next';
import {purgeTimeOf} from '../../../domain/privacy/accountClosure';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HelpRow} from '../../components/HelpRow';
import {Screen} from '../../components/Screen';
import {useSignOut} from '../../components/useSignOut';
import {useRestoreAccountMutation} from '../../store/privacy';
import {useUser} from '../../hooks/useUser';
import {describeFailure, showSuccess} from '../../utils/toast';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';

export function ClosedAccountScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const {role, deletedAt = now} = useUser();
  const signOut = useSignOut();
  const [restoreAccount, {isLoading, error}] = useRestoreAccountMutation();
  const purgeAt = purgeTimeOf(deletedAt);
  const restorable = now < purgeAt;

  async function restore() {
    if (!(await restoreAccount({})).error) {
      showSuccess(t('privacy.closed.restored'));
    }
  }

  const footer = (
    <>
      {error && <Banner tone="danger" text={describeFailure(error)} />}
      {restorable && (
        <Button
          label={t('privacy.closed.restore')}
          busy={isLoading}
          onPress={restore}
        />
      )}
      <Button
        variant="outline"
        label={t('account.signOut')}
        onPress={signOut.start}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon={DoorClosed}
        title={t('privacy.closed.title')}
        text={
          restorable
            ? t('privacy.closed.until', {
                date: format.date(purgeAt, 'withYear'),
              })
            : t('refusals.tooLateToRestore')
        }
      />
      {restorable && (
        <Banner
          text={t(
            `privacy.closed.${role === 'patient' ? 'patient' : 'therapist'}`,
          )}
        />
      )}
      <HelpRow />
      {signOut.sheet}
    </Screen>
  );
}
