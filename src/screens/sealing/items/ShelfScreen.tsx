import Plus from 'lucide-react-native/icons/plus';
import type {ComponentProps} from 'react';
import type {ContentOf, SealedList} from '../../../../domain/sealing/lists';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/Layout';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import {useSealedList} from '../../../hooks/useSealedList';
import {LockedLine} from '../keys/LockedLine';
import {DraftNotice} from './DraftNotice';
import {ItemCard} from './ItemCard';

interface ShelfScreenProps<List extends SealedList> {
  list: List;
  pageSize?: number;
  title: string;
  intro?: string;
  addLabel: string;
  empty: ComponentProps<typeof EmptyState>;
  describe(content: ContentOf<List>): {title: string; summary: string};
  /** With no item, it begins a new one. */
  onOpen(itemId?: string, draftId?: string): void;
}

/** A sealed list of things that their owner writes once and reuses. */
export function ShelfScreen<List extends SealedList>({
  list,
  pageSize,
  title,
  intro,
  addLabel,
  empty,
  describe,
  onOpen,
}: ShelfScreenProps<List>) {
  const {query, items, opened, more} = useSealedList(list, pageSize);

  return (
    <ListScreen
      title={title}
      footer={<Button icon={Plus} label={addLabel} onPress={onOpen} />}
      items={opened}
      renderRow={item => {
        const words = describe(item.content);
        return (
          <ItemCard item={item} onOpen={onOpen}>
            <Column gap={2}>
              <Text variant="strong">{words.title}</Text>
              <Text variant="small" color="muted" numberOfLines={2}>
                {words.summary}
              </Text>
            </Column>
          </ItemCard>
        );
      }}
      {...more}>
      <DraftNotice list={list} onOpen={onOpen} />
      <Loaded query={query} empty={<EmptyState {...empty} />}>
        {intro ? () => <Text color="muted">{intro}</Text> : undefined}
      </Loaded>
      <LockedLine count={items.length - opened.length} />
    </ListScreen>
  );
}
