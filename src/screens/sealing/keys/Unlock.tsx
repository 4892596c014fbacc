import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EmptyState} from '../../../components/EmptyState';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useKeys} from '../../../store/store';
import {useStartNewKeyMutation} from '../../../store/vault';
import {useVault} from '../../../hooks/useVault';
import {CodeForm} from './CodeForm';
import {EarlierKeys} from './EarlierKeys';

/** Asks for the recovery code, and offers a new key to someone who has lost it. */
export function Unlock() {
  const {t} = useTranslation();
  const {keyring} = useVault();
  const {canRead, keychainFailed} = useKeys();
  const [startNewKey, {isLoading, error}] = useStartNewKeyMutation();
  const [warning, setWarning] = useState(false);

  return (
    <>
      {keychainFailed && (
        <Banner
          tone="warning"
          text={t('keys.keychainFailed')}
          action={{label: t('common.retry'), onPress: keyring.reload}}
        />
      )}
      <EarlierKeys />
      {canRead ? (
        <Section title={t('keys.newCode')}>
          <Text>{t('keys.carryOver')}</Text>
        </Section>
      ) : (
        <EmptyState
          icon={KeyRound}
          title={t('keys.lockedTitle')}
          text={keychainFailed ? undefined : t('keys.lockedText')}
        />
      )}
      <CodeForm />
      <Button
        variant="text"
        label={t('keys.lost')}
        onPress={() => setWarning(true)}
      />
      <ConfirmSheet
        visible={warning}
        title={t('keys.newTitle')}
        text={t('keys.newText')}
        failure={error}
        confirm={{
          variant: 'danger',
          label: t('keys.newConfirm'),
          busy: isLoading,
          onPress: startNewKey,
        }}
        onClose={() => setWarning(false)}
      />
    </>
  );
}
