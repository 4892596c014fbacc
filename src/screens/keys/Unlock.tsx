import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {useKeys} from '../../store/store';
import {useStartNewKeyMutation} from '../../store/vault';
import {CodeForm} from './CodeForm';

/** Asks for the recovery code, and offers a new key to someone who has lost it. */
export function Unlock() {
  const {t} = useTranslation();
  const {canRead} = useKeys();
  const [startNewKey, {isLoading, error}] = useStartNewKeyMutation();
  const [warning, setWarning] = useState(false);

  return (
    <>
      <EmptyState
        icon={KeyRound}
        title={t('keys.lockedTitle')}
        text={t(canRead ? 'keys.outdated' : 'keys.lockedText')}
      />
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
