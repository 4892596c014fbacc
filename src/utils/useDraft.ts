import {useEffect, useRef, useState} from 'react';
import {draftPath} from '../services/vault/sealedStorage';
import {showFailure} from './toast';
import {useVault} from './useVault';

/** Unsaved writing, sealed on the device as it is typed. It is undefined while loading and null when there is none. */
export function useDraft<Draft>(name: string) {
  const {storage, keyring} = useVault();
  const path = draftPath(name);
  const [draft, setDraft] = useState<Draft | null>();
  const latest = useRef<Draft | null>(null);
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
  async function persist() {
    writing.current = true;
    let written: Draft | null | undefined;
    while (written !== latest.current) {
      written = latest.current;
      await (
        written === null ? storage.remove(path) : storage.write(path, written)
      ).catch(showFailure);
    }
    writing.current = false;
  }

  function change(next: Draft | null) {
    setDraft(next);
    latest.current = next;
    // The assistant can be written to without the key, and its draft then lives only in memory.
    if (!writing.current && keyring.held().length > 0) {
      persist();
    }
  }

  return [draft, change] as const;
}
