import {doc, runTransaction} from 'firebase/firestore';
import {
  availabilitySchema,
  type Availability,
} from '../../domain/scheduling/availability';
import {listBusyTimeCall} from '../../domain/scheduling/busyTime';
import {callServer, currentUserId, type Backend} from './backend';
import type {Services} from './services';
import {watchDocument} from './watch';

const ownAvailability = (backend: Backend) =>
  doc(backend.db, 'availability', currentUserId(backend));

export const watchAvailability = ({backend}: Services) =>
  watchDocument<Availability>(ownAvailability(backend));

/** A transaction fails with no connection, where a plain write would wait and look saved. */
export const saveAvailability = (
  {backend}: Services,
  change: Partial<Availability> & Pick<Availability, 'timezone'>,
): Promise<void> =>
  runTransaction(
    backend.db,
    async transaction => {
      const stored = await transaction.get(ownAvailability(backend));
      transaction.set(
        stored.ref,
        availabilitySchema.parse({
          rules: [],
          exceptions: [],
          ...stored.data(),
          ...change,
        }),
      );
    },
    {maxAttempts: 2},
  );

export const saveTimezone = (services: Services, timezone: string) =>
  saveAvailability(services, {timezone});

/** No client can listen to a schedule, so `_version` names what the caller knows and a new one asks again. */
export const listBusyTime = async ({backend}: Services, _version: string) =>
  (await callServer(backend, listBusyTimeCall, {})).busy;
