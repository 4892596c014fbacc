import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '../../domain/time';

/** The time, renewed on each whole `step` of the clock and whenever the app comes back. */
export function useNow(step = MINUTE): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      const time = Date.now();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(tick, step - (time % step));
    };
    tick();
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [step]);

  return now;
}
