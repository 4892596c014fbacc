import type {Signature} from '../../../domain/record/entry';
import type {Services} from '../core/services';
import {withOfflineCache} from '../sealing/offlineCache';
import {watchOwnProfile} from './profile';

/** The name and licence that a verifier last approved. */
export const watchSignature = (services: Services) =>
  withOfflineCache<Signature | null>(
    services,
    'signature',
    (onValue, onFailure) =>
      watchOwnProfile(services)(
        ({approved}) =>
          onValue(
            approved && {
              name: approved.name,
              licenseNumber: approved.licenseNumber,
              licenseCountry: approved.licenseCountry,
            },
          ),
        onFailure,
      ),
  );
