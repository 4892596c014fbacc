import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import {
  STARTING_INTAKE_OFFER,
  intakeOfferIn,
  type IntakeOffer,
  type StoredIntakeOffer,
} from '../../../../domain/record/intake/offer';
import type {Thread} from '../../../../domain/messages/thread';
import type {Services} from '../../core/services';
import {watchQuery} from '../../core/watch';
import {withOfflineCache} from '../../sealing/offlineCache';
import {vaultOf} from '../../sealing/vault';
import {millisOf} from '../../sealing/sync/fetching';

const offersOf = (db: Firestore, therapistId: string) =>
  query(
    collection(db, 'intakeOffers'),
    where('therapistId', '==', therapistId),
  );

const latestOfferOf = (db: Firestore, therapistId: string) =>
  query(offersOf(db, therapistId), orderBy('version', 'desc'), limit(1));

export const watchIntakeOffer = (services: Services, therapistId: string) =>
  withOfflineCache<IntakeOffer>(
    services,
    `intakeOffers/${therapistId}`,
    (onValue, onFailure) =>
      watchQuery<StoredIntakeOffer>(
        latestOfferOf(services.backend.db, therapistId),
      )(
        ([stored]) =>
          onValue(stored ? intakeOfferIn(stored) : STARTING_INTAKE_OFFER),
        onFailure,
      ),
  );

/** Adds a version. A transaction, because it fails when offline. */
export async function publishIntakeOffer(
  services: Services,
  {consent, questions}: Omit<IntakeOffer, 'version'>,
): Promise<void> {
  const {db, userId} = vaultOf(services);
  const [latest] = (await getDocsFromServer(latestOfferOf(db, userId))).docs;
  const version = (latest?.get('version') ?? 0) + 1;
  await runTransaction(db, async transaction =>
    transaction.set(doc(db, 'intakeOffers', `${userId}_${version}`), {
      therapistId: userId,
      version,
      consent,
      questions: JSON.stringify(questions),
      publishedAt: serverTimestamp(),
    }),
  );
}

/** That version, unless there is none or it was replaced before the two met. */
export async function fetchIntakeOfferMadeIn(
  db: Firestore,
  {therapistId, createdAt}: Thread,
  version: number,
): Promise<IntakeOffer | undefined> {
  const {docs} = await getDocsFromServer(
    query(
      offersOf(db, therapistId),
      where('version', 'in', [version, version + 1]),
    ),
  );
  const [stored, next] = [version, version + 1].map(wanted =>
    docs.find(found => found.get('version') === wanted),
  );
  if (next && millisOf(next.get('publishedAt')) < createdAt) {
    return undefined;
  }
  return version === STARTING_INTAKE_OFFER.version
    ? STARTING_INTAKE_OFFER
    : stored && intakeOfferIn(stored.data() as StoredIntakeOffer);
}
