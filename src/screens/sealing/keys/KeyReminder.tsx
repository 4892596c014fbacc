import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Banner} from '../../../components/Banner';
import {useKeys} from '../../../hooks/useKeys';
import {useAppSelector} from '../../../store/hooks';
import {showFailure} from '../../../utils/toast';
import {useVault} from '../../../hooks/useVault';

/** Call the result after a private save. From the first, `SaveCodeReminder` shows. */
export function useAskToSaveCode(): () => void {
  const {keyring} = useVault();

  return () => {
    const {codeSaved, asked} = keyring.state.get();
    if (!codeSaved && !asked) {
      keyring.markAsked().catch(showFailure);
    }
  };
}

function CodeBanner({text, label}: {text: string; label: string}) {
  const navigation = useNavigation();

  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      text={text}
      action={{label, onPress: () => navigation.navigate('RecoveryCode')}}
    />
  );
}

/** Asks for the code to be saved, except while someone is typing or is being offered crisis help. */
export function SaveCodeReminder() {
  const {t} = useTranslation();
  const {status, codeSaved, asked} = useKeys();
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const helpOffered = useAppSelector(state => state.crisisOffer);
  const due = status === 'ready' && asked && !codeSaved;

  return due && !typing && !helpOffered ? (
    <CodeBanner text={t('sealing.reminder')} label={t('sealing.seeCode')} />
  ) : null;
}

/** Says that the code is still to be saved, or that this phone needs a newer one. A phone with no key is left to `KeyGate`, unless `evenIfLocked`. */
export const KeyReminder = memo(function Reminder({
  evenIfLocked,
}: {
  evenIfLocked?: boolean;
}) {
  const {t} = useTranslation();
  const {status, canRead} = useKeys();

  return status === 'needsCode' && (canRead || evenIfLocked) ? (
    <CodeBanner
      text={t(canRead ? 'sealing.outdated' : 'sealing.lockedText')}
      label={t('sealing.enterCode')}
    />
  ) : (
    <SaveCodeReminder />
  );
});
