import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {useThreads} from '../../../hooks/useThreads';

/** The lasting way to what each therapist assigned and what was sent to them. */
export function TasksLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return useThreads()
    .threads.filter(({activity}) => activity?.tasks)
    .map(({id: threadId, therapistName: name}) => (
      <ListRow
        key={threadId}
        icon={ClipboardList}
        title={t('tasks.yours')}
        subtitle={t('tasks.sentTo', {name})}
        onPress={() => navigation.navigate('Tasks', {threadId})}
      />
    ));
}
