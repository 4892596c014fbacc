import {useCallback, useEffect, useRef, useState} from 'react';
import {draftPath} from '../services/sealing/sealedStorage';
import {showFailure} from '../utils/toast';
import {useVault} from './useVault';

/** Unsaved writing, sealed on the device as it is typed. It is undefined while loading and null when there is none. */
export function useDraft<Draft>(name: string) {
  const {storage, keyring} = useVault();
  const path = draftPath(name);
  const [draft, setDraft] = useState<Draft | null>();
  const latest = useRef<Draft | null>(undefined);
  const written = useRef<Draft | null>(undefined);
  const writing = useRef(false);

  useEffect(() => {
    storage
      .read<Draft>(path)
      .catch(() => null)
      .then(stored =>
        setDraft(typed => (typed === undefined ? stored : typed)),
      );
  }, [storage, path]);

  // One write at a time, of the newest text: a slow phone skips keystrokes and never falls behind.
  const persist = useCallback(async () => {
    if (writing.current || keyring.held().length === 0) {
      return;
    }
    writing.current = true;
    while (written.current !== latest.current) {
      written.current = latest.current;
      await (
        written.current === null
          ? storage.remove(path)
          : storage.write(path, written.current)
      ).catch(showFailure);
    }
    writing.current = false;
  }, [storage, keyring, path]);

  // The assistant and the questionnaire open without the key, and their drafts wait in memory for it.
  useEffect(() => keyring.state.watch(persist), [keyring, persist]);

  function change(next: Draft | null) {
    setDraft(next);
    latest.current = next;
    persist();
  }

  return [draft, change] as const;
}
