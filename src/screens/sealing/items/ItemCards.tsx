import Lock from 'lucide-react-native/icons/lock';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Item} from '../../../../domain/sealing/changes';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/IconLine';
import {ShowMore} from '../../../components/ShowMore';
import {QueuedLine} from './QueuedLine';
import {RefusedChange} from './RefusedChange';

interface ItemCardsProps<Content> {
  items: Item<Content>[];
  onOpen(id: string): void;
  onShowMore?(): void;
  children(content: Content, at: number): ReactNode;
}

/** A card for each item of a sealed list, which says when one is waiting, refused or unreadable. */
export function ItemCards<Content>({
  items,
  onOpen,
  onShowMore,
  children,
}: ItemCardsProps<Content>) {
  const {t} = useTranslation();

  return (
    <>
      {items.map(item => (
        <Fragment key={item.id}>
          {item.content ? (
            <Card onPress={() => onOpen(item.id)}>
              {children(item.content, item.at)}
              {item.state === 'queued' && <QueuedLine />}
            </Card>
          ) : (
            <Card>
              <IconLine icon={Lock} variant="small" color="muted">
                {t('sealing.unreadable')}
              </IconLine>
            </Card>
          )}
          <RefusedChange item={item} />
        </Fragment>
      ))}
      {onShowMore && <ShowMore onPress={onShowMore} />}
    </>
  );
}
