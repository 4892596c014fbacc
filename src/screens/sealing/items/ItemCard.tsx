import Copy from 'lucide-react-native/icons/copy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/IconLine';
import {QueuedLine} from './QueuedLine';
import {RefusedChange, type ItemStatus} from './RefusedChange';

interface ItemCardProps {
  item: ItemStatus;
  onOpen?(id: string): void;
  children: ReactNode;
}

/** An item of a sealed list, which says when it is waiting, refused or a second version. */
export function ItemCard({item, onOpen, children}: ItemCardProps) {
  const {t} = useTranslation();

  return (
    <>
      <Card onPress={onOpen && (() => onOpen(item.id))}>
        {children}
        {item.copyOf && (
          <IconLine icon={Copy} variant="small" color="muted">
            {t('sync.conflict')}
          </IconLine>
        )}
        {item.state === 'queued' && <QueuedLine />}
      </Card>
      <RefusedChange item={item} />
    </>
  );
}
