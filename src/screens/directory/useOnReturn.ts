import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

/** Runs each time a screen comes back into view, but not when it first opens. */
export function useOnReturn(work: () => unknown): void {
  const focused = useIsFocused();
  const wasAway = useRef(false);
  const run = useEffectEvent(work);

  useEffect(() => {
    if (focused && wasAway.current) {
      run();
    }
    wasAway.current = !focused;
  }, [focused]);
}
