import {
  isEmptyDraft,
  type EditorDraft,
} from '../../../../domain/sealing/drafts';
import {nameOf, type SealedList} from '../../../../domain/sealing/lists';
import {useObservable} from '../../../hooks/useObservable';
import {useVault} from '../../../hooks/useVault';
import {draftsOf} from '../../../services/sealing/drafts';

export type ListedDraft = EditorDraft & {id: string};

export const draftNameOf = (list: SealedList, draftId: string) =>
  `${nameOf(list)}/${draftId}`;

/** The drafts that a list's editors have left, the latest first. */
export function useDraftsIn(list: SealedList): ListedDraft[] {
  const {byName} = useObservable(draftsOf(useVault()).state);
  const folder = draftNameOf(list, '');

  return Object.entries(byName)
    .filter(([name, draft]) => name.startsWith(folder) && !isEmptyDraft(draft))
    .map(([name, draft]) => ({
      ...(draft as EditorDraft),
      id: name.slice(folder.length),
    }))
    .sort((a, b) => (b.editedAt ?? 0) - (a.editedAt ?? 0));
}
