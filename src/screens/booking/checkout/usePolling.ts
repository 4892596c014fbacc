import {useEffect} from 'react';
import {MINUTE, SECOND} from '../../../../domain/core/time';
import {useOnline} from '../../../hooks/useOnline';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = MINUTE;

/** While `wanted` and online, asks at once and then ever more rarely, well within a call's hourly limit. */
export function usePolling(ask: () => unknown, wanted: boolean): void {
  const active = useOnline() && wanted;

  useEffect(() => {
    let stopped = !active;
    async function askAndWait(pause: number) {
      if (!stopped) {
        await ask();
        setTimeout(askAndWait, pause, Math.min(pause * 1.5, LONGEST_PAUSE));
      }
    }
    askAndWait(FIRST_PAUSE);
    return () => {
      stopped = true;
    };
  }, [ask, active]);
}
