import {useState} from 'react';
import {revisionOf, type Item} from '../../../../domain/sealing/changes';
import {
  nameOf,
  type OwnList,
  type SealedList,
} from '../../../../domain/sealing/lists';
import {useDraft} from '../../../hooks/useDraft';
import {useSealedItem} from '../../../hooks/useSealedItem';
import {useVault} from '../../../hooks/useVault';
import {serverNow} from '../../../services/core/clock';

export const NEW_ITEM = 'new';

interface Draft<Fields> {
  fields: Fields;
  itemId?: string;
  /** The revision and place of the item when the editing began. */
  base: string | null;
  at?: number;
  /** Other items whose content is in the fields, and which a save therefore deletes. */
  absorbed: {itemId: string; base: string | null}[];
}

/**
 * Edits `fields`, which stand for `items`: one, none yet, or several that a save makes into one.
 * What is typed is a sealed draft, under `draftName`, until it is saved.
 */
export function useEditorOf<Fields>(
  list: SealedList,
  {items: [item, ...others], fields}: {items: Item[]; fields: Fields},
  {
    itemId = item?.id,
    draftName = NEW_ITEM,
  }: {itemId?: string; draftName?: string} = {},
) {
  const {queue} = useVault();
  const [draft, setDraft] = useDraft<Draft<Fields>>(
    `${nameOf(list)}/${draftName}`,
  );
  const [touched, setTouched] = useState(false);
  const editing: Draft<Fields> = {
    fields,
    itemId,
    base: item ? revisionOf(item) : null,
    at: item?.at,
    absorbed: others.map(other => ({
      itemId: other.id,
      base: revisionOf(other),
    })),
    ...draft,
  };

  return {
    fields: editing.fields,
    at: editing.at,
    loading: draft === undefined,
    exists: itemId !== undefined,
    restored: Boolean(draft) && !touched,
    change(changed: Partial<Fields>) {
      setTouched(true);
      setDraft({...editing, fields: {...editing.fields, ...changed}});
    },
    discardDraft: () => setDraft(null),
    /** Queues the content, or a deletion for null. */
    async submit(content: unknown, at = editing.at ?? serverNow()) {
      const {base, absorbed} = editing;
      await queue.add({list, itemId: editing.itemId, base, at, content});
      for (const other of absorbed) {
        await queue.add({list, ...other, at, content: null});
      }
      setDraft(null);
    },
  };
}

/** Edits an item of a list, or starts one from `blank`. */
export function useEditor<Fields>(
  list: OwnList,
  itemId: string | undefined,
  blank: Fields,
) {
  const item = useSealedItem<Fields>(list, itemId);
  const editor = useEditorOf(
    list,
    {items: item ? [item] : [], fields: item?.content ?? blank},
    {itemId, draftName: itemId},
  );
  return {...editor, loading: editor.loading || item === undefined};
}

export type Editor<Fields> = ReturnType<typeof useEditor<Fields>>;
