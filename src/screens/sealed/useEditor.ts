import {useState} from 'react';
import {revisionOf, type Item} from '../../../domain/sealing/changes';
import {nameOf, type OwnList} from '../../../domain/sealing/lists';
import type {Page} from '../../services/vault/lists';
import {useAppSelector} from '../../store/store';
import {useDraft} from '../../utils/useDraft';
import {useVault} from '../../utils/useVault';

export const NEW_ITEM = 'new';

interface Draft<Fields> {
  fields: Fields;
  /** The revision and place of the item when the editing began. */
  base: string | null;
  at?: number;
}

/** From the list that opened the editor, so that no clinical text travels in a route. */
const useListedItem = (itemId?: string) =>
  useAppSelector(({api}) =>
    Object.values(api.queries)
      .flatMap(query =>
        query?.endpointName === 'sealedList' && query.data
          ? (query.data as Page).items
          : [],
      )
      .find(({id}) => id === itemId),
  );

/** Edits an item, or starts one from `blank`. What is typed is a sealed draft until it is saved. */
export function useEditor<Fields>(
  list: OwnList,
  itemId: string | undefined,
  blank: Fields,
) {
  const {queue} = useVault();
  const [item] = useState(useListedItem(itemId) as Item<Fields> | undefined);
  const [draft, setDraft] = useDraft<Draft<Fields>>(
    `${nameOf(list)}/${itemId ?? NEW_ITEM}`,
  );
  const [touched, setTouched] = useState(false);
  const {fields, base, at} = draft ?? {
    fields: item?.content ?? blank,
    base: item ? revisionOf(item) : null,
    at: item?.at,
  };

  return {
    fields,
    at,
    loading: draft === undefined,
    exists: itemId !== undefined,
    restored: Boolean(draft) && !touched,
    change(changed: Partial<Fields>) {
      setTouched(true);
      setDraft({fields: {...fields, ...changed}, base, at});
    },
    discardDraft: () => setDraft(null),
    /** Queues the content, or a deletion for null. */
    async submit(content: Fields | null, place = at ?? Date.now()) {
      await queue.add({list, itemId, base, at: place, content});
      setDraft(null);
    },
  };
}

export type Editor<Fields> = ReturnType<typeof useEditor<Fields>>;
