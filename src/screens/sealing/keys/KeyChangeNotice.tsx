import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useAcknowledgeKeyMutation} from '../../../store/knownKeys';
import {showFailure} from '../../../utils/toast';
import {useChangedKey} from './useChangedKey';

/** Says that the other person has started a new key, until that is acknowledged. */
export function KeyChangeNotice({peer}: {peer: {id: string; name: string}}) {
  const {t} = useTranslation();
  const key = useChangedKey(peer.id);
  const [acknowledge] = useAcknowledgeKeyMutation();

  if (!key) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      text={t('sealing.peerChanged', {name: peer.name})}
      action={{
        label: t('sealing.understood'),
        onPress: () =>
          acknowledge({peerId: peer.id, key}).unwrap().catch(showFailure),
      }}
    />
  );
}
