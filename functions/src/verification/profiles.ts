import type {Transaction} from 'firebase-admin/firestore';
import {fold} from '../../../domain/core/text';
import {nameKeysOf} from '../../../domain/core/search';
import {
  licenseKeyOf,
  profileFrom,
  publicListing,
  type TherapistProfile,
} from '../../../domain/verification/profile';
import {listings, profiles} from '../collections';
import type {Context} from '../core/context';
import {fileOf} from './files';

export async function readProfile(
  {db}: Context,
  therapistId: string,
  transaction?: Transaction,
): Promise<TherapistProfile> {
  const reference = profiles(db).doc(therapistId);
  const stored = await (transaction?.get(reference) ?? reference.get());
  return profileFrom(therapistId, stored.data());
}

const documentsInUse = ({documents, submitted, approved}: TherapistProfile) =>
  new Set(
    [
      ...documents,
      ...(submitted?.documents ?? []),
      ...(approved?.documents ?? []),
    ].map(({id}) => id),
  );

export function writeListing(
  {db}: Context,
  transaction: Transaction,
  profile: TherapistProfile,
): void {
  const reference = listings(db).doc(profile.id);
  const listing = publicListing(profile);
  if (listing) {
    transaction.set(reference, listing);
  } else {
    transaction.delete(reference);
  }
}

/**
 * Writes a profile that this transaction read, and discards the files that it no longer
 * uses. A new revision takes its listing with it, and leaves the rest to `applyRevision`.
 */
export function writeProfile(
  context: Context,
  transaction: Transaction,
  before: TherapistProfile,
  after: TherapistProfile,
): void {
  const {db, now} = context;
  const isRevised = after.revision !== before.revision;
  const claims = [after.approved, after.submitted].filter(
    claim => claim !== null,
  );
  const names = claims.map(({name}) => name).join(' ');
  transaction.set(profiles(db).doc(after.id), {
    ...after,
    licenseKeys: claims.map(licenseKeyOf),
    nameKeys: nameKeysOf(names),
    sortName: fold(claims[0]?.name ?? ''),
    ...(isRevised && {unsettled: true}),
  });
  if (isRevised) {
    writeListing(context, transaction, after);
  }
  const kept = documentsInUse(after);
  for (const id of documentsInUse(before)) {
    if (!kept.has(id)) {
      transaction.update(fileOf(db, after.id, id), {discardAt: now()});
    }
  }
}
