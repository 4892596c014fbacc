import {doc, runTransaction} from 'firebase/firestore';
import {
  availabilitySchema,
  emptyAvailability,
  withoutPast,
  type Availability,
} from '../../../domain/scheduling/availability';
import {listBusyTimeCall} from '../../../domain/scheduling/busyTime';
import {mergeHours} from '../../../domain/scheduling/mergeHours';
import {
  listSlotsAsVisitorCall,
  listSlotsCall,
} from '../../../domain/scheduling/slots';
import {
  callServer,
  currentUserId,
  signedInId,
  type Backend,
} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';
import {serverNow} from '../core/clock';

const ownAvailability = (backend: Backend) =>
  doc(backend.db, 'availability', currentUserId(backend));

export const watchAvailability = ({backend}: Services) =>
  watchDocument<Availability>(ownAvailability(backend));

interface HoursChange {
  edits: Partial<Availability>;
  /** The hours that were edited, so that a phone with an old copy undoes nothing. By default, the stored ones. */
  base?: Availability;
  /** For a therapist who has no hours yet. */
  firstZone: string;
}

/** A transaction fails with no connection, where a plain write would wait and look saved. */
export const saveAvailability = (
  {backend}: Services,
  {edits, base, firstZone}: HoursChange,
): Promise<void> =>
  runTransaction(
    backend.db,
    async transaction => {
      const stored = await transaction.get(ownAvailability(backend));
      const present = {...emptyAvailability(firstZone), ...stored.data()};
      const before = base ?? present;
      const hours = mergeHours(before, {...before, ...edits}, present);
      transaction.set(
        stored.ref,
        availabilitySchema.parse(withoutPast(hours, serverNow())),
      );
    },
    {maxAttempts: 2},
  );

export const listSlots = ({backend}: Services, input: {therapistId: string}) =>
  callServer(
    backend,
    signedInId(backend) ? listSlotsCall : listSlotsAsVisitorCall,
    input,
  );

/** No client can listen to a schedule, so `_version` names what the caller knows and a new one asks again. */
export const listBusyTime = async ({backend}: Services, _version: string) =>
  (await callServer(backend, listBusyTimeCall, {})).busy;

export const listCalendarBusyTime = async (
  {backend}: Services,
  _lastSyncAt: number,
) => (await callServer(backend, listBusyTimeCall, {})).calendar;
