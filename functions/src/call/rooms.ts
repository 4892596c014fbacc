import {rooms, signalsIn} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';

const closedRooms = ({db, now}: Context) =>
  rooms(db).where('closesAt', '<=', now()).orderBy('closesAt');

export const clearRooms: Job = {
  name: 'clearRooms',
  schedule: 'every 15 minutes',
  backlog: context => countAll(closedRooms(context)),
  run: context =>
    forEachDocument(closedRooms(context), async ({ref}) => {
      // The room is deleted last, so that the next run finds it if this one
      // is interrupted.
      await context.db.recursiveDelete(signalsIn(ref));
      await ref.delete();
    }),
};
