import {collection, doc, limit, query, where} from 'firebase/firestore';
import type {Side} from '../../../domain/booking/booking';
import {MOST_OPEN_PLANS} from '../../../domain/plans/calls';
import {OPEN_STATUSES, type CarePlan} from '../../../domain/plans/plan';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {withOfflineCache} from '../sealing/offlineCache';
import {watchDocument, watchQuery} from '../core/watch';

export const watchOpenPlans = (services: Services, as: Side) =>
  withOfflineCache(
    services,
    'carePlans',
    watchQuery<CarePlan>(
      query(
        collection(services.backend.db, 'carePlans'),
        where(`${as}Id`, '==', currentUserId(services.backend)),
        where('status', 'in', OPEN_STATUSES),
        limit(MOST_OPEN_PLANS),
      ),
    ),
  );

export const watchPlan = ({backend}: Services, id: string) =>
  watchDocument<CarePlan>(doc(backend.db, 'carePlans', id));
