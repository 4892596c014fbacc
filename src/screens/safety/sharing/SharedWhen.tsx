import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import type {Item} from '../../../../domain/sealing/changes';
import {IconLine} from '../../../components/IconLine';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {QueuedLine} from '../../sealing/items/QueuedLine';

export function SharedWhen({item: {state, at}}: {item: Item}) {
  const {t} = useTranslation();
  const when = useFormat().dayAndTime(at, useNow());

  if (state !== 'sent') {
    return state === 'queued' ? <QueuedLine /> : null;
  }
  return (
    <IconLine icon={Check} variant="small" color="muted">
      {t('sharing.sharedAt', {when})}
    </IconLine>
  );
}
