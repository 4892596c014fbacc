import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {hasTherapistLeft} from '../../../domain/messages/thread';
import {ListRow} from '../../components/ListRow';
import {useThreads} from '../../hooks/useThreads';

/** Leads a patient to their therapist's profile, or to the others once that is gone. */
export function TherapistLink({therapistId}: {therapistId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const left = useThreads().threads.find(
    thread => thread.therapistId === therapistId && hasTherapistLeft(thread),
  );

  return left ? (
    <ListRow
      icon={Search}
      title={t('messages.closed.findAnother')}
      subtitle={t('messages.unavailable.title', {name: left.therapistName})}
      onPress={() => navigation.navigate('Browse')}
    />
  ) : (
    <ListRow
      icon={UserRound}
      title={t('booking.seeOther.patient')}
      onPress={() => navigation.navigate('TherapistProfile', {therapistId})}
    />
  );
}
