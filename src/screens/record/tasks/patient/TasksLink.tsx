import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../../domain/messages/thread';
import {ListRow} from '../../../../components/ListRow';

/** The lasting way to what a therapist assigned and what was sent to them. */
export function TasksLink({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={ClipboardList}
      title={t('tasks.yours')}
      subtitle={t('tasks.sentTo', {name: thread.therapistName})}
      onPress={() => navigation.navigate('Tasks', {threadId: thread.id})}
    />
  );
}
