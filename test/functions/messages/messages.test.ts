import {triggers} from '../../../functions/src/areas';
import {updateLastMessage} from '../../../functions/src/messages/lastMessage';
import {countReads} from '../../support/reads';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();

test('each side’s mark lasts until they have read the other’s last message, in whatever order triggers come', async () => {
  const [patient, therapist] = [await world.patient(), await world.therapist()];
  await world.session(patient, therapist, START);
  const threadId = `${therapist.id}_${patient.id}`;
  const threadAfter = async (path, data) => {
    await world.context.db.doc(`threads/${threadId}/${path}`).set(data);
    const [part, id] = path.split('/');
    await updateLastMessage.run(world.context, id, {threadId, part});
    return world.read(`threads/${threadId}`);
  };
  const sent = (sender, at) =>
    threadAfter(`messages/${at}`, {senderId: sender.id, sentAt: new Date(at)});
  const read = readUpTo =>
    threadAfter(`readMarkers/${therapist.id}`, {readUpTo});
  const unread = {
    lastMessageAt: 2000,
    lastSenderId: patient.id,
    unread: {[therapist.id]: 2000},
  };

  expect(await sent(patient, 2000)).toMatchObject(unread);
  expect(await sent(therapist, 1000)).toMatchObject(unread);
  expect(await read(1999)).toMatchObject(unread);
  expect((await sent(therapist, 3000)).unread).toEqual({
    [therapist.id]: 2000,
    [patient.id]: 3000,
  });
  expect((await read(2000)).unread).toEqual({[patient.id]: 3000});
});

test.each([
  ['submissions', 0],
  ['taskAnswers', 0],
  // The thread and the task, for its notice.
  ['tasks', 2],
])('a write in %s sets off no work on messages', async (part, expected) => {
  const [patient, therapist] = [await world.patient(), await world.therapist()];
  await world.session(patient, therapist, START);
  const threadId = `${therapist.id}_${patient.id}`;

  const {reads} = await countReads(() =>
    Promise.all(
      triggers
        .filter(({collection}) => collection.startsWith('threads/'))
        .map(({run}) => run(world.context, 'one', {threadId, part})),
    ),
  );

  expect(reads).toBe(expected);
  expect((await world.read(`threads/${threadId}`)).activity[part]).toBe(1);
});
