import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useKeys} from '../../store/store';
import {showFailure} from '../../utils/toast';
import {useVault} from '../../utils/useVault';

/** Call the result after a private save. The first time, it opens the recovery code. */
export function useAskToSaveCode(): () => void {
  const navigation = useNavigation();
  const {keyring} = useVault();

  return () => {
    const {codeSaved, asked} = keyring.state.get();
    if (!codeSaved && !asked) {
      keyring.markAsked().catch(showFailure);
      navigation.navigate('RecoveryCode');
    }
  };
}

/** Says that the code is still to be saved, or that this phone needs a newer one. A phone with no key is left to `KeyGate`, unless `evenIfLocked`. */
export function KeyReminder({evenIfLocked}: {evenIfLocked?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, canRead, codeSaved, asked} = useKeys();
  const outdated = status === 'needsCode' && (canRead || evenIfLocked);
  const need = canRead ? 'keys.outdated' : 'keys.lockedText';

  if (!outdated && (codeSaved || !asked)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      text={t(outdated ? need : 'keys.reminder')}
      action={{
        label: t(outdated ? 'keys.enterCode' : 'keys.seeCode'),
        onPress: () => navigation.navigate('RecoveryCode'),
      }}
    />
  );
}
