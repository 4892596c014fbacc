import {otherParty} from '../../../domain/booking/booking';
import {IM_HERE_INTERVAL, sayImHereCall} from '../../../domain/call/imHere';
import {noticeIdOf} from '../../../domain/notices/notice';
import {occasionOf, paramsOf} from '../../../domain/notices/reminders';
import {notifications} from '../collections';
import {handle} from '../core/endpoint';
import {readDocument} from '../core/readDocument';
import {requireOpenRoom} from './requireOpenRoom';

export const sayImHere = handle(
  sayImHereCall,
  async (context, caller, {bookingId}) => {
    const {db, now, push} = context;
    const booking = await requireOpenRoom(context, bookingId, caller.id);
    const key = {
      userId: otherParty(booking, caller.id).id,
      kind: 'awaited',
      occasion: occasionOf(booking),
    } as const;
    const last = (
      await readDocument(notifications(db).doc(noticeIdOf(key)))
    ).data();
    const createdAt = now();
    if (last && createdAt < last.createdAt + IM_HERE_INTERVAL) {
      return {toldAt: last.createdAt};
    }

    const params = paramsOf(booking);
    await push.send({...key, params, createdAt, renews: true});
    return {toldAt: createdAt};
  },
);
