import type {Entry, EntryContent} from '../../../domain/record/entry';
import {basisOf, summaryOf, type Summary} from '../../../domain/record/summary';
import {
  isOpened,
  revisionOf,
  withChanges,
  type Item,
} from '../../../domain/sealing/changes';
import {notesOn} from '../../../domain/sealing/lists';
import {nextTurn} from '../core/nextTurn';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {changesTo, openListView} from '../sealing/lists';
import {perVault, type Vault} from '../sealing/vault';
import type {ViewState} from '../sealing/sync/view';

const OPENED_FIRST = 15;

type RecordItem = Item<EntryContent>;

interface RecordState extends ViewState<RecordItem> {
  /** The items that this phone has the key to. */
  entries: Entry[];
  summary: Summary;
  /** The phone has older entries that it has yet to open. */
  isOpening: boolean;
}

const CLOSED: RecordState = {
  completeFrom: Infinity,
  isReading: true,
  isOpening: true,
  entries: [],
  summary: summaryOf([]),
};

const versionOf = (items: RecordItem[]) =>
  items.map(item => [revisionOf(item), item.lockedAt]).join();

/**
 * Opens a record's newest entries, and the rest afterwards. The older ones that the summary rests
 * on are also kept in a row of their own, so a long record opens as fast as a short one.
 */
function openRecord(services: Services, vault: Vault, patientId: string) {
  const {storage, queue, userId} = vault;
  const list = notesOn(patientId);
  const basisRow = `cache/summaries/${patientId}`;
  const state = observable(CLOSED);
  let subscribers = 0;
  let stop = () => {};

  function start() {
    const view = openListView(services, vault, list, OPENED_FIRST);
    let basis: RecordItem[] = [];
    let isOpening = true;
    let stopped = false;
    const sent = () => view.state.get().items as RecordItem[] | undefined;

    function show() {
      const shown = view.state.get();
      const changes = changesTo(list, queue.changes.get());
      const withQueued = (items: RecordItem[] = []) =>
        withChanges(items, changes, userId) as RecordItem[];
      const items = withQueued(sent());
      const older = basis.filter(
        ({id, at}) =>
          at < shown.completeFrom && !items.some(item => item.id === id),
      );
      const known = withQueued([...(sent() ?? []), ...older]);
      if (!stopped) {
        state.set({
          ...shown,
          items: sent() || (!shown.isReading && items[0]) ? items : undefined,
          entries: items.filter(isOpened),
          summary: summaryOf(known.filter(isOpened)),
          isOpening,
        });
      }
    }

    function keepBasis({completeFrom}: ViewState<Item>) {
      const next = basisOf(sent()?.filter(isOpened) ?? []);
      if (completeFrom === -Infinity && versionOf(next) !== versionOf(basis)) {
        storage.cache(basisRow, (basis = next));
      }
    }

    async function openRest() {
      await view.refresh();
      await nextTurn();
      await view.showAll();
      isOpening = false;
      show();
    }

    // Storage answers in order, so this comes before the view's first page.
    storage.read<RecordItem[]>(basisRow).then(
      kept => (basis = kept ?? []),
      () => {},
    );
    const stops = [
      view.start(),
      view.state.watch(keepBasis),
      view.state.watch(show),
      queue.changes.watch(show),
    ];
    openRest();

    return () => {
      stopped = true;
      stops.forEach(one => one());
      state.set(CLOSED);
    };
  }

  return {
    state,
    retry: vault.feedOf(list).retry,

    /** It stays open while any screen subscribes to it. */
    subscribe(): () => void {
      if (subscribers++ === 0) {
        stop = start();
      }
      return () => {
        if (--subscribers === 0) {
          stop();
        }
      };
    },
  };
}

export const recordsOf = perVault((vault, services: Services) => {
  const records = new Map<string, ReturnType<typeof openRecord>>();
  return (patientId: string) => {
    const record =
      records.get(patientId) ?? openRecord(services, vault, patientId);
    records.set(patientId, record);
    return record;
  };
});
