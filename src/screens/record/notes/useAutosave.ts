import {useEffect, useEffectEvent} from 'react';
import {MINUTE} from '../../../../domain/core/time';

/** Saves a draft once a minute and on closing. After a failure the draft still holds its text. */
export function useAutosave(save: () => Promise<void>): void {
  const saveLatest = useEffectEvent(save);

  useEffect(() => {
    // Two saves of one draft would make a second version of its note.
    let isSaving = false;
    async function run() {
      if (!isSaving) {
        isSaving = true;
        await saveLatest().catch(() => {});
        isSaving = false;
      }
    }
    const timer = setInterval(run, MINUTE);
    return () => {
      clearInterval(timer);
      run();
    };
  }, []);
}
