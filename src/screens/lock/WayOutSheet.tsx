import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Choice} from '../../components/Choice';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useSignOutMutation} from '../../store/account';

/** Signs out from behind the lock. Its warning is the same for everyone, so it tells a stranger nothing. */
export function WayOutSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const [signOut, {isLoading, error}] = useSignOutMutation();
  const [understood, setUnderstood] = useState(false);

  return (
    <ConfirmSheet
      visible
      title={t('lock.wayOut.title')}
      text={t('lock.wayOut.text')}
      failure={error}
      confirm={{
        variant: 'danger',
        label: t('account.signOut'),
        disabled: !understood,
        busy: isLoading,
        onPress: signOut,
      }}
      onClose={onClose}>
      <Banner tone="warning" text={t('lock.wayOut.warning')} />
      <Choice
        role="checkbox"
        label={t('lock.wayOut.understood')}
        selected={understood}
        onPress={() => setUnderstood(!understood)}
      />
    </ConfirmSheet>
  );
}
