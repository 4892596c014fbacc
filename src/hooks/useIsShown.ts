import {useEffect, useRef} from 'react';

/** For slow work to ask, as it ends, whether its component is still mounted and `shown` still holds. */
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
