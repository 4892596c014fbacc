import {useCallback, useEffect, useRef, useState} from 'react';
import type {OnProgress} from '../../../services/sealing/files/sealFile';

/**
 * Runs one long piece of work on a file at a time, and tells how far it is. Starting another,
 * `stop` or unmounting ends it at its next step, and it then answers undefined.
 */
export function useFileWork() {
  const [percent, setPercent] = useState<number>();
  const current = useRef<symbol>(undefined);

  const stop = useCallback(() => {
    current.current = undefined;
    setPercent(undefined);
  }, []);
  useEffect(() => stop, [stop]);

  const run = useCallback(
    async <Result>(work: (onProgress: OnProgress) => Promise<Result>) => {
      const mine = (current.current = Symbol());
      const isWanted = () => current.current === mine;
      setPercent(0);
      try {
        const result = await work(share => {
          if (!isWanted()) {
            throw new Error('No longer wanted');
          }
          setPercent(Math.floor(100 * share));
        });
        return isWanted() ? result : undefined;
      } catch (failure) {
        if (isWanted()) {
          throw failure;
        }
      } finally {
        if (isWanted()) {
          stop();
        }
      }
    },
    [stop],
  );

  return {percent, run, stop};
}
