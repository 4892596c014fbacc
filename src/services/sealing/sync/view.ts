import {newestFirst, type Position} from '../../../../domain/core/order';
import {observable} from '../../core/observable';
import {createWorker} from '../../core/worker';
import type {Feed} from './feed';

export interface ViewState<Shown> {
  /** The start of the list, newest first. It is undefined while the phone knows nothing of it. */
  items?: Shown[];
  /** The items are complete from this time on. It is -Infinity once they are the whole list. */
  completeFrom: number;
  /** More were asked for than the phone has yet. */
  awaitsMore?: boolean;
  /** The phone's copy has yet to be read. */
  isReading?: boolean;
  failure?: unknown;
}

interface ViewOptions<Item, Shown> {
  list: string;
  pageSize: number;
  /** False for a list that something else keeps current. */
  listens?: boolean;
  /** Undefined when it cannot be done yet. `reopen` then tries again. */
  open(items: Item[]): Promise<Shown[] | undefined>;
}

const timeAfter = (end: Position | null | undefined) =>
  end === null ? -Infinity : (end?.at ?? Infinity) + 1;

/** The start of one list, as the copy has it. A change or a further page opens only what is new. */
export function openView<Item extends Position, Shown extends Position>(
  {copy, status, online, ...feed}: Feed<Item>,
  {list, pageSize, open, listens = true}: ViewOptions<Item, Shown>,
) {
  const state = observable<ViewState<Shown>>({
    completeFrom: Infinity,
    isReading: true,
  });
  let wanted = pageSize;
  /** What the next refresh builds on. Without it, that one starts from the top. */
  let basis: {shown: Shown[]; changed: Map<string, Item>} | undefined;
  let isStarted = false;
  let lacksHistory = false;

  /** Only a change is told, since a listener may answer it by asking for a refresh. */
  function publish(next: ViewState<Shown>) {
    const before = state.get();
    const names = Object.keys({...before, ...next}) as (keyof typeof next)[];
    if (names.some(name => next[name] !== before[name])) {
      state.set(next);
    }
  }

  const fetchOlder = createWorker(async () => {
    if (isStarted && lacksHistory && online.get()) {
      await feed.fetchOlder();
    }
  });

  async function update() {
    const {shown = [], changed = new Map<string, Item>()} = basis ?? {};
    const next: typeof basis = (basis = {shown: [], changed: new Map()});
    const last = shown[shown.length - 1];
    const kept =
      changed.size > 0 ? shown.filter(({id}) => !changed.has(id)) : shown;
    const among = [...changed.values()].filter(
      item => last && !copy.isDeletion(item) && newestFirst(item, last) <= 0,
    );
    const missing = Math.max(0, wanted - kept.length - among.length);
    const {items: after, progress} = await copy.read(list, missing + 1, last);
    const opened = await open([...among, ...after.slice(0, missing)]);
    const {denied, failure} = status.get();
    if (!opened) {
      return publish({completeFrom: Infinity, failure});
    }

    let all = opened.length > 0 ? kept.concat(opened) : kept;
    if (among.length > 0 || next.changed.size > 0) {
      // An item that moved during the read was met twice.
      all = [...new Map(all.map(item => [item.id, item])).values()];
      all.sort(newestFirst);
    }
    const items = (next.shown =
      all.length > wanted ? all.slice(0, wanted) : all);
    const holdsMore = all.length > wanted || after.length > missing;
    const heldFrom = timeAfter(denied ? null : progress?.reached);
    const shownFrom = timeAfter(holdsMore ? items[items.length - 1] : null);
    const isWhole = heldFrom === -Infinity;

    publish({
      items: items.length > 0 || isWhole ? items : undefined,
      completeFrom: Math.max(heldFrom, shownFrom),
      awaitsMore: !isWhole && items.length < wanted,
      failure,
    });
    lacksHistory = progress !== undefined && heldFrom > shownFrom;
  }

  const refresh = createWorker(
    async () => isStarted && update(),
    failure =>
      publish({
        ...state.get(),
        isReading: false,
        failure: state.get().failure ?? failure,
      }),
  );

  async function refreshAndFetch() {
    await refresh();
    fetchOlder();
  }

  function reopen() {
    basis = undefined;
    return refreshAndFetch();
  }

  function takeChanges(items: Item[] | null) {
    if (!items) {
      return reopen();
    }
    for (const item of items) {
      if (copy.listOf(item) === list) {
        basis?.changed.set(item.id, item);
      }
    }
    return refreshAndFetch();
  }

  return {
    state,
    reopen,
    refresh,

    showMore() {
      wanted = Math.max(wanted, (state.get().items?.length ?? 0) + pageSize);
      refreshAndFetch();
    },

    showAll() {
      wanted = Infinity;
      return refreshAndFetch();
    },

    retry() {
      feed.retry();
      return refreshAndFetch();
    },

    start(): () => void {
      isStarted = true;
      const stops = [
        copy.watch(takeChanges),
        status.watch(refresh),
        online.watch(fetchOlder),
        ...(listens ? [feed.subscribe()] : []),
      ];
      reopen();
      return () => {
        isStarted = false;
        stops.forEach(stop => stop());
        refreshAndFetch();
      };
    },
  };
}
