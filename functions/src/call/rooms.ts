import type {Job} from '../core/area';
import {defineCollection} from '../core/collection';
import {forEachDocument} from '../core/paging';

/** The rules read it to tell who may signal, and until when. */
interface Room {
  patientId: string;
  therapistId: string;
  closesAt: number;
}

export const rooms = defineCollection<Room>('rooms');

export const clearRooms: Job = {
  name: 'clearRooms',
  schedule: 'every 15 minutes',
  run: ({db, now}) =>
    forEachDocument(
      rooms(db).where('closesAt', '<=', now()).orderBy('closesAt'),
      async ({ref}) => {
        // The room goes last, so that a run that is cut short finds it again.
        await db.recursiveDelete(ref.collection('signals'));
        await ref.delete();
      },
    ),
};
