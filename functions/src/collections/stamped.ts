import {FieldValue} from 'firebase-admin/firestore';

/** For every write of a thread. Phones fetch only the threads whose `changedAt` has moved. */
export const stamped = <Fields extends object>(fields: Fields): Fields => ({
  ...fields,
  changedAt: FieldValue.serverTimestamp(),
});
