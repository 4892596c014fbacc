import {searchFor} from '../core/search';
import {fold} from '../core/text';
import {withoutPrivate} from '../core/forms/form';
import {ofKind, type Entry} from './entry';
import {isAnswered} from './note';

export interface TimelineRow {
  id: string;
  entry: Entry;
  /** Oldest first. */
  addenda: Entry<'addendum'>[];
}

/** Puts each addendum with its entry. One whose entry does not open on this phone stands alone. */
export function timelineOf(entries: Entry[]): TimelineRow[] {
  const rows = new Map<string, TimelineRow>(
    entries.map(entry => [entry.id, {id: entry.id, entry, addenda: []}]),
  );
  const copies = entries.filter(({copyOf}) => copyOf);
  for (const addendum of ofKind(entries, 'addendum')) {
    const {entryId, revision} = addendum.content;
    const copy = copies.find(({revisions}) =>
      revisions.includes(revision ?? ''),
    );
    const row = rows.get(copy?.id ?? entryId);
    if (row) {
      row.addenda.unshift(addendum);
      rows.delete(addendum.id);
    }
  }
  return [...rows.values()];
}

/** Gives a search of rows by the words of their entries, which folds each entry once. */
export function searchBy(wordsOf: (entry: Entry) => string) {
  const known = new WeakMap<Entry, string>();
  function foldedOf(entry: Entry) {
    const folded = known.get(entry) ?? fold(wordsOf(entry));
    known.set(entry, folded);
    return folded;
  }

  return (rows: TimelineRow[], search: string): TimelineRow[] => {
    const matches = searchFor(search);
    return rows.filter(({entry, addenda}) =>
      matches([entry, ...addenda].map(foldedOf).join(' ')),
    );
  };
}

const WORDS_BEFORE = 6;

/** A text from just before its first word that a search asks for. Undefined when it has none. */
export function excerptOf(text: string, search: string): string | undefined {
  const tests = fold(search).split(' ').map(searchFor);
  const words = text.split(/\s+/);
  const found = words.findIndex(word => tests.some(test => test(fold(word))));
  if (found <= WORDS_BEFORE) {
    return found < 0 ? undefined : text;
  }
  return `… ${words.slice(found - WORDS_BEFORE).join(' ')}`;
}

/**
 * What a patient may be given. An edit keeps its time alone, since the earlier wording may be
 * what was later moved to the private remarks.
 */
export const patientCopyOf = (entries: Entry[]): Entry[] =>
  entries.flatMap(entry => {
    const {content} = entry;
    if (content.kind !== 'note') {
      return content.kind === 'addendum' && content.private ? [] : entry;
    }
    const shared = withoutPrivate(content);
    const edits = content.edits.map(({at}) => ({at, before: []}));
    return Object.values(shared.answers).some(answer => isAnswered(answer))
      ? {...entry, content: {...content, ...shared, edits}}
      : [];
  });
