import {rooms, signalsIn} from '../collections';
import type {Job} from '../core/area';
import {forEachDocument} from '../core/paging';

export const clearRooms: Job = {
  name: 'clearRooms',
  schedule: 'every 15 minutes',
  run: ({db, now}) =>
    forEachDocument(
      rooms(db).where('closesAt', '<=', now()).orderBy('closesAt'),
      async ({ref}) => {
        // The room is deleted last, so that the next run finds it if this one
        // is interrupted.
        await db.recursiveDelete(signalsIn(ref));
        await ref.delete();
      },
    ),
};
