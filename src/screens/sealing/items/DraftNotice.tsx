import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import type {SealedList} from '../../../../domain/sealing/lists';
import {Banner} from '../../../components/Banner';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useDraftsIn, type ListedDraft} from './useDraftsIn';

export function WaitingDraft({
  draft: {editedAt},
  onPress,
}: {
  draft: ListedDraft;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const when = editedAt ? `\n${format.dayAndTime(editedAt, now)}` : '';

  return (
    <Banner
      icon={PenLine}
      text={t('sealing.draftWaiting') + when}
      action={{label: t('common.continue'), onPress}}
    />
  );
}

interface DraftNoticeProps {
  list: SealedList;
  onOpen(itemId: string | undefined, draftId: string): void;
}

/** Leads back to each piece of writing that was left unsaved, by Back or by a closed app. */
export function DraftNotice({list, onOpen}: DraftNoticeProps) {
  return useDraftsIn(list).map(draft => (
    <WaitingDraft
      key={draft.id}
      draft={draft}
      onPress={() => onOpen(draft.itemId, draft.id)}
    />
  ));
}
