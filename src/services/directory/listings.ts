import {doc} from 'firebase/firestore';
import type {Listing} from '../../../domain/directory/listing';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';

export const watchListing = ({backend}: Services, therapistId: string) =>
  watchDocument<Listing>(doc(backend.db, 'therapistListings', therapistId));
