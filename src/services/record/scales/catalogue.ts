import {collection, limit, query} from 'firebase/firestore';
import {MOST_SCALES, type Scale} from '../../../../domain/record/scales/scale';
import type {Services} from '../../core/services';
import {watchQuery} from '../../core/watch';
import {withOfflineCache} from '../../sealing/offlineCache';

/** Always all of them, so that no request tells which one is given. */
export const watchScales = (services: Services) =>
  withOfflineCache(
    services,
    'scales',
    watchQuery<Scale>(
      query(collection(services.backend.db, 'scales'), limit(MOST_SCALES)),
    ),
  );
