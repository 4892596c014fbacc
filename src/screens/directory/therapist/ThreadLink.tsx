import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../../domain/messages/thread';
import {ListRow} from '../../../components/ListRow';
import {useThreads} from '../../../hooks/useThreads';

/** Links a therapist's profile to the thread with them, where there is one. */
export function ThreadLink({therapistId}: {therapistId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const thread = useThreads().threads.find(
    found => found.therapistId === therapistId,
  );

  return thread ? (
    <ListRow
      icon={MessageCircle}
      title={t('messages.yours')}
      subtitle={t(
        isOpen(thread) ? 'messages.yoursOpen' : 'messages.yoursClosed',
      )}
      // Back to it if it is beneath, so that its draft never has two composers.
      onPress={() =>
        navigation.navigate('Thread', {threadId: thread.id}, {pop: true})
      }
    />
  ) : null;
}
