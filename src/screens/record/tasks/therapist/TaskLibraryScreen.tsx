import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {TASK_LIBRARY} from '../../../../../domain/sealing/lists';
import type {ScreenProps} from '../../../../types/routes';
import {ShelfScreen} from '../../../sealing/items/ShelfScreen';

export function TaskLibraryScreen({navigation}: ScreenProps<'TaskLibrary'>) {
  const {t} = useTranslation();

  return (
    <ShelfScreen
      list={TASK_LIBRARY}
      title={t('taskLibrary.title')}
      intro={t('taskLibrary.intro')}
      addLabel={t('taskLibrary.add')}
      empty={{
        icon: ClipboardList,
        title: t('taskLibrary.none'),
        text: t('taskLibrary.noneText'),
      }}
      describe={({title, kind, text}) => ({
        title,
        summary: [t(`tasks.kinds.${kind}`), text].filter(Boolean).join(' · '),
      })}
      onOpen={(itemId, draftId) =>
        navigation.navigate('LibraryItem', {itemId, draftId})
      }
    />
  );
}
