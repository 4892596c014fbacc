import fc from 'fast-check';
import {MINUTE, SECOND} from '../../../domain/core/time';
import {isArrival, signalsAfter} from '../../../src/services/call/arrival';
import {PeerConnection} from '../../../src/services/call/peerConnection';
import {LocalMedia} from '../../../src/services/call/localMedia';
import {PeerManager} from '../../../src/services/call/peerManager';
import {FakeConnection, candidatesOf, fakeHardware} from '../../support/webrtc';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const pass = (time = 0) => jest.advanceTimersByTimeAsync(time);

function newPeer(offers, send = () => {}) {
  const connection = new FakeConnection();
  const peer = new PeerConnection({
    connection,
    offers,
    outgoing: {audio: null, video: null},
    send,
    onConnected() {},
    onFailure(failure) {
      throw failure;
    },
  });
  return {connection, peer};
}

/** A room whose signals are timed, stored and heard only when the test says so. */
function newRoom() {
  const present = new Set();
  const timed = [];

  /** A write gets its time first, and may be stored after one that got a later time. */
  function write(person) {
    if (person.writing) {
      person.writing.stored = true;
      person.writing = null;
    } else if (person.unsent.length > 0) {
      const signal = person.unsent.shift();
      person.writing = {id: `${timed.length}`, side: person.side, signal};
      timed.push(person.writing);
      if (isArrival(signal)) {
        person.pickNew = signalsAfter(person.writing.id);
      }
    }
  }

  async function hear({side, pickNew, listener}) {
    for (const news of pickNew?.(timed.filter(({stored}) => stored)) ?? []) {
      listener.onSignal(news.signal, news.side === side ? 'self' : 'other');
    }
    await pass();
  }

  return {
    write,
    hear,
    signals: () => timed.map(({side, signal}) => `${side} ${signal.body.type}`),
    kill(person) {
      if (person?.writing) {
        write(person);
      }
      present.delete(person);
    },
    async join(side) {
      const person = await this.prepare(side);
      person.peerManager.join();
      return person;
    },
    async prepare(side) {
      const media = new LocalMedia(fakeHardware());
      const person = {side, media, unsent: [], interruptions: []};
      person.peerManager = new PeerManager({
        media,
        connect: () => (person.connection = new FakeConnection()),
        onInterrupted: ({reason}) => person.interruptions.push(reason),
        signalling: {
          send: async signal => person.unsent.push(signal),
          listen(listener) {
            present.add(Object.assign(person, {listener}));
            return () => {};
          },
        },
      });
      person.listener.onReady();
      await pass();
      return person;
    },
    async settle() {
      const isBusy = ({writing, unsent}) => writing || unsent.length > 0;
      do {
        for (const person of present) {
          while (isBusy(person)) {
            write(person);
          }
        }
        for (const person of present) {
          await hear(person);
        }
      } while ([...present].some(isBusy));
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
  const {connection, peer} = newPeer(false);

  for (const candidate of candidatesOf('offer')) {
    peer.receive({type: 'candidate', round: 1, candidate: {candidate}});
  }
  await pass();
  expect(connection.added).toEqual([]);

  peer.receive({type: 'offer', round: 1, sdp: 'offer'});
  peer.receive({type: 'offer', round: 1, sdp: 'offer'});
  await pass();
  expect(connection.added).toEqual(candidatesOf('offer'));
});

test('a candidate that only dials out is not signalled', async () => {
  const send = jest.fn();
  const {connection} = newPeer(false, send);

  for (const candidate of [
    '9 typ host tcptype active',
    '4000 typ host tcptype passive',
    '',
  ]) {
    connection.listeners.icecandidate({candidate: {candidate}});
  }

  expect(send.mock.calls).toMatchObject([
    [{candidate: {candidate: '4000 typ host tcptype passive'}}],
  ]);
});

test('a drop restarts ICE, again if that fails, but not for a blip or while the other is away', async () => {
  const {connection, peer} = newPeer(true);
  peer.receive({type: 'answer', round: 1, sdp: 'first'});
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

  peer.receive({type: 'answer', round: 2, sdp: 'second'});
  await pass(10 * SECOND);
  expect(connection.offers).toHaveLength(3);
});

test('two people pair up whoever comes first, however often an app is killed and however their signals cross', () => {
  const step = fc.record({
    side: fc.constantFrom('patient', 'therapist'),
    action: fc.nat(9),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(step, {maxLength: 60, size: 'max'}),
      async steps => {
        const room = newRoom();
        const people = {};
        for (const {side, action} of steps) {
          if (!people[side] || action === 0) {
            room.kill(people[side]);
            people[side] = await room.join(side);
          } else if (action < 7) {
            room.write(people[side]);
          } else {
            await room.hear(people[side]);
          }
        }
        people.patient ??= await room.join('patient');
        people.therapist ??= await room.join('therapist');
        await room.settle();
        expectPaired(people.patient, people.therapist);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});

test.each([
  ['patient', 'therapist'],
  ['therapist', 'patient'],
])(
  'a waiting %s answers the offer that the %s arrives with, and tells of a mute made meanwhile',
  async (first, second) => {
    const room = newRoom();
    const waiting = await room.join(first);
    waiting.media.setMuted(true);
    await room.settle();
    expect(waiting.peerManager.state.get().phase).toBe('waiting');
    const before = room.signals().length;

    const joining = await room.join(second);
    await room.settle();

    expectPaired(waiting, joining);
    expect(joining.peerManager.state.get().other.muted).toBe(true);
    expect(
      room
        .signals()
        .slice(before)
        .filter(signal => !signal.endsWith('candidate')),
    ).toEqual([
      `${second} offer`,
      `${second} presence`,
      `${first} answer`,
      `${first} presence`,
    ]);
  },
);

test('nothing is sent before Join, which sends the latest offer and presence alone', async () => {
  const room = newRoom();
  const waiting = await room.join('therapist');
  const checking = await room.prepare('patient');
  const turnedBack = await room.prepare('patient');
  checking.media.setMuted(true);
  // The other person's key changes, so the offer is made again.
  checking.listener.onReady();
  turnedBack.peerManager.leave();
  await room.settle();
  expect(room.signals().filter(sent => sent.startsWith('patient'))).toEqual([]);
  expect(turnedBack.connection.connectionState).toBe('closed');

  checking.peerManager.join();

  expect(checking.unsent.map(({body}) => body.type).join(' ')).toBe(
    'offer presence candidate candidate candidate',
  );
  await room.settle();
  expectPaired(waiting, checking);
  expect(waiting.peerManager.state.get().other.muted).toBe(true);
});

test('a failure before Join is told only to someone who then enters', async () => {
  const checking = await newRoom().prepare('patient');

  checking.listener.onFailure(new Error('permission-denied'));
  expect(checking).toMatchObject({
    interruptions: [],
    peerManager: {isOver: true},
  });

  checking.peerManager.join();
  expect(checking).toMatchObject({interruptions: ['failed'], unsent: []});
});

test('a visit goes on hearing once its arrival is too old to be listed', () => {
  const pickNew = signalsAfter('b');
  const look = ids => pickNew([...ids].map(id => ({id}))).map(({id}) => id);

  expect(['a', 'abc', 'abc', 'cde'].map(look)).toEqual([
    [],
    ['c'],
    [],
    ['d', 'e'],
  ]);
});

test('a call moves to the device that joined last, and the first is told', async () => {
  const room = newRoom();
  const [therapist, phone] = [
    await room.join('therapist'),
    await room.join('patient'),
  ];
  await room.settle();

  const tablet = await room.join('patient');
  await room.settle();

  expect(phone.interruptions).toEqual(['movedElsewhere']);
  expect(phone.connection.connectionState).toBe('closed');
  expectPaired(therapist, tablet);
});

test('a closed room ends a wait, but not a connected call', async () => {
  const room = newRoom();
  const [talking, connecting] = [
    await room.join('therapist'),
    await room.join('patient'),
  ];
  await room.settle();
  talking.connection.becomes('connected');

  talking.listener.onFailure(new Error('permission-denied'));
  connecting.listener.onFailure(new Error('permission-denied'));

  expect(talking.interruptions).toEqual([]);
  expect(connecting.interruptions).toEqual(['failed']);
});

describe('letting someone in', () => {
  const phasesOf = (...people) =>
    people.map(({peerManager}) => peerManager.state.get().phase);
  const isLinked = ({connection}) =>
    connection.connectionState !== 'closed' && connection.remote !== null;

  let room, therapist, patient;
  beforeEach(async () => {
    room = newRoom();
    therapist = await room.join('therapist');
    patient = await room.join('patient');
    await room.settle();
    therapist.connection.becomes('connected');
    patient.connection.becomes('connected');
  });

  async function patientReturnsAfter(leaving) {
    leaving();
    await room.settle();
    patient = await room.join('patient');
    await room.settle();
  }
  const hangingUp = () => patient.peerManager.leave();
  const beingKilled = () => room.kill(patient);

  async function therapistDoes(action, value) {
    therapist.peerManager[action](value);
    await pass();
    await room.settle();
  }

  function expectOnHold() {
    expect(phasesOf(therapist, patient)).toEqual(['knocking', 'onHold']);
    expect([therapist, patient].filter(isLinked)).toEqual([]);
  }

  test('whoever hung up must be let back in, each time', async () => {
    for (let time = 0; time < 2; time++) {
      await patientReturnsAfter(hangingUp);
      await patientReturnsAfter(beingKilled);
      await therapistDoes('setVisible', true);
      expectOnHold();
      await therapistDoes('answerKnock', true);
      expectPaired(therapist, patient);
    }
  });

  test('someone turned away is told, and can ask again', async () => {
    await patientReturnsAfter(hangingUp);
    await therapistDoes('answerKnock', false);
    expect(patient.interruptions).toEqual(['declined']);
    expect(phasesOf(therapist)).toEqual(['left']);
    await patientReturnsAfter(() => {});
    expectOnHold();
  });

  test('a call goes on out of sight, but a killed app comes back only once the room is in front', async () => {
    await therapistDoes('setVisible', false);
    expectPaired(therapist, patient);
    await patientReturnsAfter(beingKilled);
    expectOnHold();
    await therapistDoes('setVisible', true);
    expectPaired(therapist, patient);
  });

  test('out of sight a short drop heals, and a long one waits for the room', async () => {
    await therapistDoes('setVisible', false);
    therapist.connection.becomes('disconnected');
    await pass(20 * SECOND);
    therapist.connection.becomes('connected');
    await pass(MINUTE);
    expect(phasesOf(therapist)).toEqual(['connected']);

    therapist.connection.becomes('disconnected');
    await pass(30 * SECOND);
    expect(isLinked(therapist)).toBe(false);
    await therapistDoes('setVisible', true);
    expectPaired(therapist, patient);
  });

  test('no room out of sight is ever linked, and the two pair up once both are in front and willing', () => {
    const step = fc.tuple(fc.constantFrom('patient', 'therapist'), fc.nat(15));
    return fc.assert(
      fc.asyncProperty(
        fc.array(step, {maxLength: 80, size: 'max'}),
        async steps => {
          room = newRoom();
          const people = {
            patient: await room.join('patient'),
            therapist: await room.join('therapist'),
          };
          for (const [side, action] of steps) {
            const person = people[side];
            if (action < 2) {
              if (action === 0) {
                person.peerManager.leave();
                while (person.writing || person.unsent.length > 0) {
                  room.write(person);
                }
              }
              room.kill(person);
              people[side] = await room.join(side);
            } else if (action < 5) {
              person.hidden = !person.hidden;
              person.peerManager.setVisible(!person.hidden);
            } else if (action === 5) {
              person.peerManager.answerKnock(true);
            } else if (action === 6) {
              await room.settle();
            } else if (action < 13) {
              room.write(person);
            } else {
              await room.hear(person);
            }
            await pass();
            expect(
              Object.values(people).filter(
                each => each.hidden && isLinked(each),
              ),
            ).toHaveLength(0);
          }
          for (const action of ['setVisible', 'answerKnock']) {
            Object.values(people).forEach(({peerManager}) =>
              peerManager[action](true),
            );
            await pass();
            await room.settle();
          }
          expectPaired(people.patient, people.therapist);
        },
      ),
      {seed: 1, numRuns: 50},
    );
  });
});
