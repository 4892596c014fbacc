import {skipToken} from '@reduxjs/toolkit/query';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {
  usePeerKeysQuery,
  useTrustPeerKeyMutation,
  useTrustedPeerKeyQuery,
} from '../../../store/sealing';

/** Says that the other person has started a new key, until that is acknowledged. */
export function KeyChangeNotice({peer}: {peer: {id: string; name: string}}) {
  const {t} = useTranslation();
  const keys = usePeerKeysQuery(peer.id).data?.keys ?? [];
  const [first] = keys;
  const [latest] = keys.slice(-1);
  const trusted = useTrustedPeerKeyQuery(
    first ? {peerId: peer.id, key: first} : skipToken,
  ).data;
  const [trust] = useTrustPeerKeyMutation();

  if (!trusted || !latest || trusted === latest) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={KeyRound}
      text={t('sealing.peerChanged', {name: peer.name})}
      action={{
        label: t('sealing.understood'),
        onPress: () => trust({peerId: peer.id, key: latest}),
      }}
    />
  );
}
