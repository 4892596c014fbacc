import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useKeys} from '../../hooks/useKeys';

/** Asks for the recovery code, or for it to be saved, without taking anyone out of the conversation. */
export function KeyBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locked = useKeys().status === 'needsCode';

  return (
    <Banner
      icon={KeyRound}
      text={t(locked ? 'assistant.locked' : 'sealing.reminder')}
      action={{
        label: t(locked ? 'sealing.enterCode' : 'sealing.seeCode'),
        onPress: () => navigation.navigate('RecoveryCode'),
      }}
    />
  );
}
