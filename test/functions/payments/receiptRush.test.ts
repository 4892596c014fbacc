import {Firestore} from 'firebase-admin/firestore';
import {HOUR} from '../../../domain/core/time';
import {issueReceiptOnBooking} from '../../../functions/src/payments/charges/receipts';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const pay = payingIn(world);

test('300 payments at once, on four instances, each get one receipt and leave no gap', async () => {
  const {db} = world.context;
  const paid = await pay.payment(
    await pay.book(
      await world.patient(),
      await world.therapist(),
      START + HOUR,
    ),
  );
  const ids = Array.from({length: 300}, (_, place) => `p${place}`);
  const batch = db.batch().delete(db.doc(`payments/${paid.id}`));
  ids.forEach(id => batch.set(db.doc(`payments/${id}`), {...paid, id}));
  await batch.commit();
  const mail = {send: jest.fn()};
  const instances = [1, 2, 3, 4].map(() => ({
    ...world.context,
    mail,
    db: new Firestore({projectId: db.projectId}),
  }));

  // Some events come again, to the same instance or another.
  await Promise.all(
    [...ids, 'p0', 'p1', 'p7', 'p8'].map((id, place) =>
      issueReceiptOnBooking.run(instances[place % 4], id),
    ),
  ).finally(() =>
    Promise.all(instances.map(instance => instance.db.terminate())),
  );

  const numbers = ids.map(
    (_, place) => `AM-2027-${String(place + 1).padStart(6, '0')}`,
  );
  expect(
    (await world.list('payments'))
      .map(({receiptNumber}) => receiptNumber)
      .sort(),
  ).toEqual(numbers);
  expect(
    mail.send.mock.calls.map(([{subject}]) => subject.split(' ').at(-1)).sort(),
  ).toEqual(numbers);
});
