import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';

export const TaskLibraryRow = memo(function Library() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={ClipboardList}
      title={t('taskLibrary.title')}
      subtitle={t('taskLibrary.summary')}
      onPress={() => navigation.navigate('TaskLibrary')}
    />
  );
});
