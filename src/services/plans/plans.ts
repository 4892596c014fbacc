import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  query,
  where,
} from 'firebase/firestore';
import type {Side} from '../../../domain/booking/booking';
import type {Thread} from '../../../domain/messages/thread';
import {MOST_OPEN_PLANS} from '../../../domain/plans/calls';
import {OPEN_STATUSES, type CarePlan} from '../../../domain/plans/plan';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {withOfflineCache} from '../sealing/offlineCache';
import type {Vault} from '../sealing/vault';
import {watchDocument, watchQuery} from '../core/watch';

const CACHE = 'carePlans';

export const watchOpenPlans = (services: Services, as: Side) =>
  withOfflineCache(
    services,
    CACHE,
    watchQuery<CarePlan>(
      query(
        collection(services.backend.db, 'carePlans'),
        where(`${as}Id`, '==', currentUserId(services.backend)),
        where('status', 'in', OPEN_STATUSES),
        limit(MOST_OPEN_PLANS),
      ),
    ),
  );

/** Renews one pair's share of the plans that the phone keeps. */
export async function pullOpenPlans({db, storage}: Vault, thread: Thread) {
  const {docs} = await getDocsFromServer(
    query(
      collection(db, 'carePlans'),
      where('therapistId', '==', thread.therapistId),
      where('patientId', '==', thread.patientId),
      where('status', 'in', OPEN_STATUSES),
    ),
  );
  const before = await storage.read<CarePlan[]>(`cache/${CACHE}`);
  const others = before?.filter(({threadId}) => threadId !== thread.id) ?? [];
  if (docs.length > 0 || others.length !== before?.length) {
    await storage.cache(`cache/${CACHE}`, [
      ...others,
      ...docs.map(plan => plan.data()),
    ]);
  }
}

export const watchPlan = ({backend}: Services, id: string) =>
  watchDocument<CarePlan>(doc(backend.db, 'carePlans', id));
