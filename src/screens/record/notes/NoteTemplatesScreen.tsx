import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import {useTranslation} from 'react-i18next';
import {NOTE_TEMPLATES} from '../../../../domain/sealing/lists';
import type {ScreenProps} from '../../../types/routes';
import {ShelfScreen} from '../../sealing/items/ShelfScreen';

export function NoteTemplatesScreen({
  navigation,
}: ScreenProps<'NoteTemplates'>) {
  const {t} = useTranslation();

  return (
    <ShelfScreen
      list={NOTE_TEMPLATES}
      pageSize={Infinity}
      title={t('noteTemplates.title')}
      addLabel={t('noteTemplates.new')}
      empty={{
        icon: LayoutTemplate,
        title: t('noteTemplates.none'),
        text: t('noteTemplates.noneText'),
      }}
      describe={({title, questions}) => ({
        title,
        summary: questions.map(({text}) => text).join(' · '),
      })}
      onOpen={(itemId, draftId) =>
        navigation.navigate('NoteTemplate', {itemId, draftId})
      }
    />
  );
}
