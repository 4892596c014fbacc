import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {NOTE_TEMPLATES} from '../../../../domain/sealing/lists';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/Layout';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../types/routes';
import {DraftNotice} from '../../sealing/items/DraftNotice';
import {ItemCard} from '../../sealing/items/ItemCard';
import {LockedLine} from '../../sealing/keys/LockedLine';
import {useOwnTemplates} from './useTemplates';

export function NoteTemplatesScreen({
  navigation,
}: ScreenProps<'NoteTemplates'>) {
  const {t} = useTranslation();
  const {query, items, opened} = useOwnTemplates();
  const open = (itemId?: string, draftId?: string) =>
    navigation.navigate('NoteTemplate', {itemId, draftId});

  return (
    <ListScreen
      title={t('noteTemplates.title')}
      footer={
        <Button icon={Plus} label={t('noteTemplates.new')} onPress={open} />
      }
      items={opened}
      renderRow={item => (
        <ItemCard item={item} onOpen={open}>
          <Column gap={2}>
            <Text variant="strong">{item.content.title}</Text>
            <Text variant="small" color="muted" numberOfLines={2}>
              {item.content.questions.map(({text}) => text).join(' · ')}
            </Text>
          </Column>
        </ItemCard>
      )}>
      <DraftNotice list={NOTE_TEMPLATES} onOpen={open} />
      <Loaded
        query={query}
        empty={
          <EmptyState
            icon={LayoutTemplate}
            title={t('noteTemplates.none')}
            text={t('noteTemplates.noneText')}
          />
        }
      />
      <LockedLine count={items.length - opened.length} />
    </ListScreen>
  );
}
