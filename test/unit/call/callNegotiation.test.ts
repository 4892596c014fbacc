import fc from 'fast-check';
import {MINUTE, SECOND} from '../../../domain/core/time';
import {signalsAfter} from '../../../src/services/call/arrival';
import {PeerConnection} from '../../../src/services/call/peerConnection';
import {expectPaired, newRoom, pass} from '../../support/signalling';
import {FakeConnection, candidatesOf} from '../../support/webrtc';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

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
