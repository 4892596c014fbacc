import {useEffect} from 'react';
import {SECOND} from '../../domain/core/time';
import {useLocked} from '../hooks/useLocked';
import {useObservable} from '../hooks/useObservable';
import {i18n} from '../i18n';
import {troubles} from '../services/core/troubles';
import {showDanger} from '../utils/toast';

/** Tells of what the phone could not read or send. One toast replaces another, so it waits a moment and tells of all together. */
export function useTroubles(): void {
  const untold = useObservable(troubles);
  const locked = useLocked();

  useEffect(() => {
    if (untold.length > 0 && !locked) {
      const gathering = setTimeout(() => {
        showDanger(
          untold.map(one => i18n.t(`account.troubles.${one}`)).join(' '),
        );
        troubles.set([]);
      }, SECOND);
      return () => clearTimeout(gathering);
    }
  }, [untold, locked]);
}
