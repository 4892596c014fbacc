import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {isOpen, threadIdOf} from '../../../../domain/messages/thread';
import {ListRow} from '../../../components/ListRow';
import {useThreads} from '../../../hooks/useThreads';
import {useShared, type Pair} from './useShared';

/** Leads a patient who has a therapist to what they share. */
export function SharingLink({about}: {about: 'all' | 'mood'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const thread = useThreads().threads.find(isOpen);

  return thread ? (
    <ListRow
      icon={Share2}
      title={t(`sharing.links.${about}.title`)}
      subtitle={t(`sharing.links.${about}.text`)}
      onPress={() => navigation.navigate('Sharing', {threadId: thread.id})}
    />
  ) : null;
}

/** Before a call, where the therapist believes the patient to be, and the way to put that right. */
export function WhereaboutsLink({pair}: {pair: Pair}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {item, outdated} = useShared('emergencyDetails', pair);
  const details = item?.content;
  const place =
    details && (details.address || t(`labels.countries.${details.country}`));

  return (
    <ListRow
      icon={MapPin}
      title={t('sharing.emergencyDetails.title')}
      subtitle={
        outdated
          ? t('sharing.links.outdated')
          : (place ?? t(`sharing.links.${item ? 'locked' : 'optional'}`))
      }
      onPress={() =>
        navigation.navigate('Sharing', {threadId: threadIdOf(pair)})
      }
    />
  );
}
