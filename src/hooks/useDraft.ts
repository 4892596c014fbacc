import {useSyncExternalStore} from 'react';
import {draftsOf} from '../services/sealing/drafts';
import {showFailure} from '../utils/toast';
import {useVault} from './useVault';

/** Unsaved writing, with the ways to change it and to queue it. It is undefined while loading and null when there is none. */
export function useDraft<Draft>(name: string) {
  const drafts = draftsOf(useVault());
  const draft = useSyncExternalStore(drafts.state.watch, () =>
    drafts.get(name),
  );

  return [
    draft as Draft | null | undefined,
    (next: Draft | null) => {
      drafts.set(name, next).catch(showFailure);
    },
    (add: (changeId: string) => Promise<unknown>) => drafts.submit(name, add),
  ] as const;
}
