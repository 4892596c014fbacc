import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useKeys} from '../../store/store';

/** Asks for the recovery code, or for it to be saved, without taking anyone out of the conversation. */
export function KeyBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locked = useKeys().status === 'needsCode';

  return (
    <Banner
      icon={KeyRound}
      text={t(locked ? 'assistant.locked' : 'keys.reminder')}
      action={{
        label: t(locked ? 'keys.enterCode' : 'keys.seeCode'),
        onPress: () => navigation.navigate('RecoveryCode'),
      }}
    />
  );
}
