import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readRecoveryCode} from '../../../../domain/sealing/recoveryCode';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/TextField';
import {describeFailure, showSuccess} from '../../../utils/toast';
import {useVault} from '../../../hooks/useVault';

export function CodeForm({onDone}: {onDone?(): void}) {
  const {t} = useTranslation();
  const {keyring} = useVault();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  async function unlock() {
    const reading = readRecoveryCode(typed);
    if ('problem' in reading) {
      setError(t(`sealing.problems.${reading.problem}`, {replace: reading}));
      return;
    }
    try {
      await keyring.restore(reading.secret);
      showSuccess(t('sealing.unlocked'));
      onDone?.();
    } catch (failure) {
      setError(describeFailure(failure));
    }
  }

  return (
    <>
      <TextField
        multiline
        label={t('sealing.title')}
        hint={t('sealing.codeHint')}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Button label={t('sealing.unlock')} onPress={unlock} />
    </>
  );
}
