import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../domain/messages/thread';
import {ListRow} from '../../../components/ListRow';

/** Links a therapist's profile to the thread with them. */
export function ThreadLink({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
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
  );
}
