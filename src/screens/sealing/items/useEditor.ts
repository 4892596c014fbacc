import {useEffect, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {revisionOf, type Item} from '../../../../domain/sealing/changes';
import type {EditorDraft} from '../../../../domain/sealing/drafts';
import type {OwnList, SealedList} from '../../../../domain/sealing/lists';
import {useDraft} from '../../../hooks/useDraft';
import {useSealedItem} from '../../../hooks/useSealedItem';
import {useVault} from '../../../hooks/useVault';
import {serverNow} from '../../../services/core/clock';
import {draftsOf} from '../../../services/sealing/drafts';
import {draftNameOf, useDraftsIn} from './useDraftsIn';

/** The draft of each item that has an editor open. */
const beingEdited = new Map<string, string>();

/** Each editor has a draft of its own, so none overwrites another. A second editor of one item joins the first. */
function useDraftId(subject: string | undefined, chosen: string | undefined) {
  const [id, setId] = useState(
    () => chosen ?? beingEdited.get(subject ?? '') ?? uuid(),
  );

  useEffect(() => {
    if (subject && !beingEdited.has(subject)) {
      beingEdited.set(subject, id);
      return () => {
        beingEdited.delete(subject);
      };
    }
  }, [subject, id]);

  return [id, setId] as const;
}

interface Opening {
  itemId?: string;
  /** A draft that the person chose to go on with. Any other is only offered. */
  draftId?: string;
}

type Edited = Pick<Item, 'id' | 'at' | 'revisions'>;

const versionOf = (item: Edited) => ({itemId: item.id, base: revisionOf(item)});

/**
 * Edits `fields`, which stand for `items`: one, none yet, or several that a save makes into one.
 * What is typed is a sealed draft until it is saved. Unless it is `oneOfMany`, the list holds nothing else.
 */
export function useEditorOf<Fields>(
  list: SealedList,
  {items, fields}: {items: Edited[]; fields: Fields},
  {
    itemId = items[0]?.id,
    draftId: chosen,
    oneOfMany,
  }: Opening & {oneOfMany?: boolean} = {},
) {
  const vault = useVault();
  const [item, ...others] = items;
  const [draftId, setDraftId] = useDraftId(
    oneOfMany ? itemId : draftNameOf(list, ''),
    chosen,
  );
  const [draft, setDraft, submit] = useDraft<EditorDraft<Fields>>(
    draftNameOf(list, draftId),
  );
  const offered = useDraftsIn(list).filter(
    other => other.id !== draftId && (!oneOfMany || other.itemId === itemId),
  );
  const [touched, setTouched] = useState(false);
  const editing: EditorDraft<Fields> = {
    fields,
    base: item ? revisionOf(item) : null,
    at: item?.at,
    absorbed: others.map(versionOf),
    ...draft,
    itemId: draft?.itemId ?? itemId,
  };

  return {
    fields: editing.fields,
    at: editing.at,
    loading: draft === undefined,
    exists: item !== undefined,
    /** It was opened on an item that has since been deleted, and holds nothing of it. */
    gone: Boolean(oneOfMany && itemId && !item && !draft),
    /** The item has changed since this draft was begun. */
    outdated: item !== undefined && editing.base !== revisionOf(item),
    hasDraft: Boolean(draft),
    restored: Boolean(draft) && !touched,
    offered,
    resume(id: string) {
      setDraftId(id);
      setTouched(false);
    },
    change(changed: Partial<Fields>) {
      const next = {...editing.fields, ...changed};
      setTouched(true);
      setDraft(
        JSON.stringify(next) === JSON.stringify(fields)
          ? null
          : {...editing, fields: next, editedAt: serverNow()},
      );
    },
    discardDraft: () => setDraft(null),

    async save(content: unknown, at = editing.at ?? serverNow()) {
      const name = draftNameOf(list, draftId);
      let saved: Partial<EditorDraft> = {};
      await submit(async id => {
        const {base, absorbed} = editing;
        saved = {itemId: editing.itemId ?? id, base: id, at, absorbed: []};
        await vault.queue.add({
          id,
          list,
          itemId: editing.itemId,
          base,
          at,
          content,
        });
        for (const other of absorbed) {
          await vault.queue.add({list, ...other, at, content: null});
        }
      });
      // What was typed meanwhile goes on from this save, and is no second version of it.
      const typed = draftsOf(vault).get(name);
      if (typed) {
        await draftsOf(vault).set(name, {...typed, ...saved});
      }
    },

    /** Deletes the item as it is now, whatever a draft began from, and every draft of it. */
    async remove(at = item?.at ?? serverNow()) {
      for (const version of items.map(versionOf)) {
        await vault.queue.add({list, ...version, at, content: null});
      }
      for (const {id} of [{id: draftId}, ...offered]) {
        await draftsOf(vault).set(draftNameOf(list, id), null);
      }
    },
  };
}

/** Edits an item of a list, or starts one from `blank`. */
export function useEditor<Fields>(
  list: OwnList,
  opening: Opening,
  blank: Fields,
) {
  // By its id, so that no clinical text travels in a route.
  const item = useSealedItem<Fields>(list, opening.itemId);
  const editor = useEditorOf(
    list,
    {items: item?.content ? [item] : [], fields: item?.content ?? blank},
    {...opening, oneOfMany: true},
  );

  return {...editor, loading: editor.loading || item === undefined};
}

export type Editor<Fields> = ReturnType<typeof useEditor<Fields>>;
