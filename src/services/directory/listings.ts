import {doc} from 'firebase/firestore';
import type {z} from 'zod';
import {
  browseAsVisitorCall,
  browseTherapistsCall,
} from '../../../domain/directory/browse';
import type {Listing} from '../../../domain/directory/listing';
import {callServer, signedInId} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';

export const watchListing = ({backend}: Services, therapistId: string) =>
  watchDocument<Listing>(doc(backend.db, 'therapistListings', therapistId));

export const browseTherapists = (
  {backend}: Services,
  {currency, ...input}: z.input<typeof browseAsVisitorCall.input>,
) =>
  signedInId(backend)
    ? callServer(backend, browseTherapistsCall, input)
    : callServer(backend, browseAsVisitorCall, {...input, currency});
