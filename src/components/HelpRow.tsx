import {useNavigation} from '@react-navigation/native';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import {useTranslation} from 'react-i18next';
import {ListRow} from './ListRow';
import {Tag} from './Tag';
import {useOwnCases} from '../hooks/useOwnCases';

/** The way to Help for those who get no notices, so it shows when the team has written. */
export function HelpRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasNews = useOwnCases().items.some(({unread}) => unread);

  return (
    <ListRow
      icon={CircleQuestion}
      title={t('help.title')}
      subtitle={t(hasNews ? 'help.news' : 'help.hint')}
      trailing={hasNews && <Tag tone="success" label={t('help.unread')} />}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
