import {doc} from 'firebase/firestore';
import type {Listing} from '../../domain/therapist/listing';
import type {Services} from './services';
import {watchDocument} from './watch';

export const watchListing = ({backend}: Services, therapistId: string) =>
  watchDocument<Listing>(doc(backend.db, 'therapistListings', therapistId));
