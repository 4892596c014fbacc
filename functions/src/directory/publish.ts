import type {Listing} from '../../../domain/therapist/listing';
import type {Context} from '../core/context';
import {listings} from './listings';

export async function publishListing(
  {db}: Context,
  listing: Listing,
): Promise<void> {
  await listings(db).doc(listing.id).set(listing);
}
