import fc from 'fast-check';
import {MINUTE, SECOND} from '../../domain/time';
import {Link} from '../../src/services/call/link';
import {LocalMedia} from '../../src/services/call/localMedia';
import {Meeting} from '../../src/services/call/meeting';
import {FakeConnection, candidatesOf, fakeHardware} from '../support/webrtc';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const pass = (time = 0) => jest.advanceTimersByTimeAsync(time);

function newLink(offers) {
  const connection = new FakeConnection();
  const link = new Link({
    connection,
    offers,
    outgoing: {audio: null, video: null},
    send() {},
    onConnected() {},
    onFailure(failure) {
      throw failure;
    },
  });
  return {connection, link};
}

/** A room whose signals wait in each listener's inbox until the test delivers them. */
function newRoom() {
  const present = new Set();
  const deliver = async (person, pick = 0) => {
    const [next] = person.inbox.splice(pick % person.inbox.length, 1);
    if (next && present.has(person)) {
      person.listener.onSignal(...next);
    }
    await pass();
  };

  return {
    deliver,
    kill: person => present.delete(person),
    join(side) {
      const person = {side, inbox: [], interruptions: []};
      person.meeting = new Meeting({
        offers: side === 'therapist',
        media: new LocalMedia(fakeHardware()),
        connect: () => (person.connection = new FakeConnection()),
        onInterrupted: ({reason}) => person.interruptions.push(reason),
        signalling: {
          async send(signal) {
            for (const each of present.has(person) ? present : []) {
              each.inbox.push([signal, each.side === side ? 'self' : 'other']);
            }
          },
          listen(listener) {
            present.add(Object.assign(person, {listener}));
            return () => {};
          },
        },
      });
      person.listener.onReady();
      return person;
    },
    async settle() {
      const next = () => [...present].find(({inbox}) => inbox.length > 0);
      for (let person = next(); person; person = next()) {
        await deliver(person);
      }
    },
  };
}

function expectPaired(...pair) {
  pair.forEach(({connection, interruptions}, index) => {
    const {local} = pair[1 - index].connection;
    expect(interruptions).toEqual([]);
    expect(connection.connectionState).not.toBe('closed');
    expect(connection.remote).toBe(local);
    expect([...connection.added].sort()).toEqual(candidatesOf(local));
  });
}

test('three ICE candidates that arrive before the offer are each added once, after the remote description', async () => {
  const {connection, link} = newLink(false);

  for (const candidate of candidatesOf('offer')) {
    link.receive({type: 'candidate', round: 1, candidate: {candidate}});
  }
  await pass();
  expect(connection.added).toEqual([]);

  link.receive({type: 'offer', round: 1, sdp: 'offer'});
  link.receive({type: 'offer', round: 1, sdp: 'offer'});
  await pass();
  expect(connection.added).toEqual(candidatesOf('offer'));
});

test('a drop restarts ICE, again if that fails, but not for a blip or while the other is away', async () => {
  const {connection, link} = newLink(true);
  link.receive({type: 'answer', round: 1, sdp: 'first'});
  await pass();
  connection.becomes('connected');

  connection.becomes('disconnected');
  await pass(SECOND);
  connection.becomes('connected');
  await pass(MINUTE);
  expect(connection.offers).toEqual([{iceRestart: false}]);

  connection.becomes('disconnected');
  await pass(MINUTE);
  connection.becomes('failed');
  await pass(10 * MINUTE);
  expect(connection.offers.slice(1)).toEqual([{iceRestart: true}]);

  link.receive({type: 'answer', round: 2, sdp: 'second'});
  await pass(10 * SECOND);
  expect(connection.offers).toHaveLength(3);
});

test('two people pair up whoever comes first, however often an app is killed and in whatever order signals arrive', () => {
  const step = fc.record({
    side: fc.constantFrom('patient', 'therapist'),
    action: fc.nat(9),
    pick: fc.nat(20),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(step, {maxLength: 60, size: 'max'}),
      async steps => {
        const room = newRoom();
        const people = {};
        for (const {side, action, pick} of steps) {
          if (!people[side] || action === 0) {
            room.kill(people[side]);
            people[side] = room.join(side);
          } else {
            // Firestore never puts one visit's signals ahead of an earlier visit's.
            const {inbox} = people[side];
            const later = inbox.findIndex(
              ([{from}]) => from !== inbox[0][0].from,
            );
            await room.deliver(people[side], later < 0 ? pick : pick % later);
          }
        }
        people.patient ??= room.join('patient');
        people.therapist ??= room.join('therapist');
        await room.settle();
        expectPaired(people.patient, people.therapist);
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

test('a call moves to the device that joined last, and the first is told', async () => {
  const room = newRoom();
  const [therapist, phone] = [room.join('therapist'), room.join('patient')];
  await room.settle();

  const tablet = room.join('patient');
  await room.settle();

  expect(phone.interruptions).toEqual(['movedElsewhere']);
  expect(phone.connection.connectionState).toBe('closed');
  expectPaired(therapist, tablet);
});

test('a closed room ends a wait, but not a connected call', async () => {
  const room = newRoom();
  const [talking, connecting] = [room.join('therapist'), room.join('patient')];
  await room.settle();
  talking.connection.becomes('connected');

  talking.listener.onFailure(new Error('permission-denied'));
  connecting.listener.onFailure(new Error('permission-denied'));

  expect(talking.interruptions).toEqual([]);
  expect(connecting.interruptions).toEqual(['failed']);
});
