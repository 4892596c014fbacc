import {startTransition, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '../../domain/core/time';

/** The time, renewed on each whole `step` of the clock, also one that passed while the app slept. */
export function useNow(step = MINUTE): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      const time = Date.now();
      if (Math.floor(time / step) !== Math.floor(now / step)) {
        // Every mounted screen redraws at once, which must not hold up a tap or a key.
        startTransition(() => setNow(time));
      }
      clearTimeout(timer);
      timer = setTimeout(tick, step - (time % step));
    };
    tick();
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [step, now]);

  return now;
}
