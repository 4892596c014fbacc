import {startTransition, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '../../domain/core/time';
import {clockOffset, serverNow} from '../services/core/clock';

/** The server's time, renewed on each whole `step`, also after the app slept or the clock was set. */
export function useNow(step = MINUTE): number {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      const time = serverNow();
      if (Math.floor(time / step) !== Math.floor(now / step)) {
        // Every mounted screen redraws at once, which must not hold up a tap or a key.
        startTransition(() => setNow(time));
      }
      clearTimeout(timer);
      timer = setTimeout(tick, step - (time % step));
    };
    const stopWatching = clockOffset.watch(tick);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
      waking.remove();
    };
  }, [step, now]);

  return now;
}
