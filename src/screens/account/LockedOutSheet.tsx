import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Choice} from '../../components/Choice';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useSignOutAttempt} from '../../components/useSignOut';

/** Signs out from behind the lock, which erases the keys of every account that the lock guards. Its warning is the same for everyone, so it tells a stranger nothing. */
export function LockedOutSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {attempt, busy} = useSignOutAttempt();
  const [failure, setFailure] = useState<unknown>();
  const [understood, setUnderstood] = useState(false);

  return (
    <ConfirmSheet
      visible
      title={t('lock.lockedOut.title')}
      text={t('lock.lockedOut.text')}
      failure={failure}
      confirm={{
        variant: 'danger',
        label: t('account.signOut'),
        disabled: !understood,
        busy,
        onPress: () => attempt('everything').catch(setFailure),
      }}
      onClose={onClose}>
      <Banner tone="warning" text={t('lock.lockedOut.warning')} />
      <Choice
        role="checkbox"
        label={t('lock.lockedOut.understood')}
        selected={understood}
        onPress={() => setUnderstood(!understood)}
      />
    </ConfirmSheet>
  );
}
