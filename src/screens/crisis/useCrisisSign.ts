import {useEffect, useRef, useState} from 'react';
import {detectCrisis} from '../../../domain/crisis/detectCrisis';

/** Long enough for "me quiero cortar" to become "me quiero cortar el pelo". */
const TYPING_PAUSE = 700;

/**
 * Reads a text at each pause in typing, and as it is sent. A sign stays seen
 * until it is dismissed, and then only a later text can raise another.
 */
export function useCrisisSign(text: string) {
  const [seen, setSeen] = useState(false);
  const latest = useRef('');
  const dismissed = useRef(false);

  useEffect(() => {
    const read = () => {
      if (
        latest.current &&
        !dismissed.current &&
        detectCrisis(latest.current)
      ) {
        setSeen(true);
      }
    };
    if (text === '') {
      read();
      dismissed.current = false;
    }
    latest.current = text;
    const pause = setTimeout(read, TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [text]);

  return {
    seen,
    dismiss() {
      dismissed.current = text !== '';
      setSeen(false);
    },
  };
}
