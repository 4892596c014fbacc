import {useEffect, useRef} from 'react';

/** Returns a function that says whether the component is still mounted and `shown` is still true. */
export function useIsShown(shown = true): () => boolean {
  const latest = useRef(false);
  useEffect(() => {
    latest.current = shown;
    return () => {
      latest.current = false;
    };
  }, [shown]);

  return () => latest.current;
}
