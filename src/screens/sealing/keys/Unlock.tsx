import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EmptyState} from '../../../components/EmptyState';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useKeys} from '../../../hooks/useKeys';
import {useStartNewKeyMutation} from '../../../store/sealing';
import {useVault} from '../../../hooks/useVault';
import {CodeForm} from './CodeForm';
import {EarlierKeys} from './EarlierKeys';

/** Asks for the recovery code, and offers a new key to someone who has lost it. */
export function Unlock() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {keyring} = useVault();
  const {canRead, keychainFailed} = useKeys();
  const [startNewKey, {isLoading, error}] = useStartNewKeyMutation();
  const [warning, setWarning] = useState(false);

  return (
    <>
      {keychainFailed && (
        <Banner
          tone="warning"
          text={t('sealing.keychainFailed')}
          action={{label: t('common.retry'), onPress: keyring.reload}}
        />
      )}
      <EarlierKeys />
      {canRead ? (
        <Section title={t('sealing.newCode')}>
          <Text>{t('sealing.carryOver')}</Text>
        </Section>
      ) : (
        <EmptyState
          icon={KeyRound}
          title={t('sealing.lockedTitle')}
          text={keychainFailed ? undefined : t('sealing.lockedText')}
        />
      )}
      <CodeForm />
      <Button
        variant="text"
        label={t('sealing.lost')}
        onPress={() => setWarning(true)}
      />
      <Button
        variant="text"
        label={t('help.getHelp')}
        onPress={() => navigation.navigate('Help', {topic: 'access'})}
      />
      <ConfirmSheet
        visible={warning}
        title={t('sealing.newTitle')}
        text={t('sealing.newText')}
        failure={error}
        confirm={{
          variant: 'danger',
          label: t('sealing.newConfirm'),
          busy: isLoading,
          onPress: startNewKey,
        }}
        onClose={() => setWarning(false)}
      />
    </>
  );
}
