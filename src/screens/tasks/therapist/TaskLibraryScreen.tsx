import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {TASK_LIBRARY} from '../../../../domain/sealing/lists';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/Layout';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import {useSealedList} from '../../../hooks/useSealedList';
import type {ScreenProps} from '../../../types/routes';
import {DraftNotice} from '../../sealing/items/DraftNotice';
import {ItemCard} from '../../sealing/items/ItemCard';
import {LockedLine} from '../../sealing/keys/LockedLine';

export function TaskLibraryScreen({navigation}: ScreenProps<'TaskLibrary'>) {
  const {t} = useTranslation();
  const {query, items, opened, more} = useSealedList(TASK_LIBRARY);
  const open = (itemId?: string, draftId?: string) =>
    navigation.navigate('LibraryItem', {itemId, draftId});

  return (
    <ListScreen
      title={t('taskLibrary.title')}
      footer={
        <Button icon={Plus} label={t('taskLibrary.add')} onPress={open} />
      }
      items={opened}
      renderRow={item => (
        <ItemCard item={item} onOpen={open}>
          <Column gap={2}>
            <Text variant="strong">{item.content.title}</Text>
            <Text variant="small" color="muted" numberOfLines={2}>
              {[t(`tasks.kinds.${item.content.kind}`), item.content.text]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
        </ItemCard>
      )}
      {...more}>
      <DraftNotice list={TASK_LIBRARY} onOpen={open} />
      <Loaded
        query={query}
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('taskLibrary.none')}
            text={t('taskLibrary.noneText')}
          />
        }>
        {() => <Text color="muted">{t('taskLibrary.intro')}</Text>}
      </Loaded>
      <LockedLine count={items.length - opened.length} />
    </ListScreen>
  );
}
