import {v4 as uuid} from 'uuid';
import {isEmptyDraft} from '../../../domain/sealing/drafts';
import {createMutex} from '../core/mutex';
import {observable} from '../core/observable';
import {reportTrouble} from '../core/troubles';
import {draftPath} from './sealedStorage';
import {perVault, type Vault} from './vault';

/** How a draft is stored while it joins the queue. */
interface Submitted {
  draft: unknown;
  queuedAs: string;
}

/** An account's unsaved writing, by name. Every screen sees the same draft, which is sealed on the phone as it is typed. */
function openDrafts({storage, keyring, queue}: Vault) {
  /** Null stands for one that was dropped. */
  const state = observable({
    loaded: false,
    byName: {} as Record<string, unknown>,
  });
  const unwritten = new Set<string>();
  /** The drafts that were joining the queue when the app was killed. */
  const interrupted = new Map<string, Submitted>();
  const runExclusive = createMutex();
  const hasKey = () => keyring.held().length > 0;

  /** Undefined while loading, and null when there is none. */
  function get(name: string): unknown {
    const {loaded, byName} = state.get();
    return loaded ? (byName[name] ?? null) : byName[name];
  }

  function show(name: string, draft: unknown) {
    const {loaded, byName} = state.get();
    state.set({loaded, byName: {...byName, [name]: draft}});
  }

  /** Always the newest text, so a slow phone skips keystrokes. The assistant and the questionnaire open without a key, and their drafts wait for it. */
  const persist = () =>
    runExclusive(async () => {
      for (const name of [...unwritten]) {
        const draft = get(name);
        const isEmpty = isEmptyDraft(draft);
        if (isEmpty || hasKey()) {
          unwritten.delete(name);
          await (isEmpty
            ? storage.remove(draftPath(name))
            : storage.write(draftPath(name), draft));
        }
      }
    });

  function set(name: string, draft: unknown): Promise<void> {
    interrupted.delete(name);
    // A tap in an editor that holds no writing changes nothing on the phone.
    if (
      draft === null ||
      !state.get().loaded ||
      ![get(name), draft].every(isEmptyDraft)
    ) {
      unwritten.add(name);
    }
    show(name, draft);
    return persist();
  }

  /** If this fails, the next start finds it again. */
  const drop = (name: string) => set(name, null).catch(() => {});

  const dropQueued = () =>
    interrupted.forEach(({queuedAs}, name) => {
      if (queue.changes.get().some(({id}) => id === queuedAs)) {
        drop(name);
      }
    });

  async function loadOne(name: string) {
    const {status, lacksOldKey, keychainFailed} = keyring.state.get();
    const hadEveryKey = status === 'ready' && !lacksOldKey && !keychainFailed;
    const stored = await storage.read<Submitted>(draftPath(name));
    const draft = stored?.queuedAs ? stored.draft : stored;
    if (
      name in state.get().byName ||
      (draft === null && !(hadEveryKey && hasKey()))
    ) {
      return;
    }
    if (draft === null) {
      reportTrouble('draft');
    }
    if (isEmptyDraft(draft)) {
      drop(name);
      return;
    }
    show(name, draft);
    if (stored?.queuedAs) {
      interrupted.set(name, stored);
    }
  }

  const load = () =>
    runExclusive(async () => {
      const failed = () => reportTrouble('draft');
      for (const path of (await storage.namesIn('drafts').catch(failed)) ??
        []) {
        const name = path.slice(draftPath('').length);
        if (!(name in state.get().byName)) {
          await loadOne(name).catch(failed);
        }
      }
      dropQueued();
      state.set({...state.get(), loaded: true});
    });

  queue.changes.watch(dropQueued);
  keyring.state.watch(() =>
    load()
      .then(persist)
      .catch(() => {}),
  );

  return {
    state,
    get,
    set,

    /** Has `add` queue a draft's change under the given id, and then drops the draft. A kill at any point leaves one of the two. */
    async submit(name: string, add: (changeId: string) => Promise<unknown>) {
      const submitted: Submitted = {draft: get(name), queuedAs: uuid()};
      const isUntouched = () => get(name) === submitted.draft;
      await runExclusive(async () => {
        if (isUntouched() && !isEmptyDraft(submitted.draft)) {
          // With no key or no room, `add` says what becomes of the text.
          await storage.write(draftPath(name), submitted).catch(() => {});
        }
      });
      await add(submitted.queuedAs);
      if (isUntouched()) {
        drop(name);
      }
    },
  };
}

export const draftsOf = perVault(openDrafts);
