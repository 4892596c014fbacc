import {doc, serverTimestamp, setDoc} from 'firebase/firestore';
import {HOUR} from '../../../domain/core/time';
import {
  RECEIVERS,
  PARTIES,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';

const room = {...PARTIES, closesAt: Date.now() + HOUR};
const signalFrom = senderId => ({
  senderId,
  sealed: '1.0a-0b.c2VhbGVk',
  sentAt: serverTimestamp(),
});

describeAccess({path: 'rooms/room', data: room});

describeAccess({
  path: 'rooms/room/signals/signal',
  data: signalFrom('patient'),
  given: {'rooms/room': room},
  allow: {get: RECEIVERS, list: RECEIVERS, create: ['patient']},
  refused: {
    'an unknown field': {sdp: 'v=0'},
    'a signal in the other’s name': {senderId: 'therapist'},
    'a time of its own': {sentAt: new Date(0)},
    'an oversized signal': {sealed: '1.0a-0b.'.padEnd(57_001, 'x')},
    'a signal in the clear': {sealed: '{"sdp":"v=0"}'},
  },
});

test('a room takes signals only after the server opens it and until it closes or is full', async () => {
  await resetTo({
    'rooms/open': room,
    'rooms/full': {...room, full: true},
    'rooms/closed': {...room, closesAt: Date.now() - 1},
  });
  const canSignalIn = name =>
    isAllowed(
      setDoc(
        doc(clientOf('therapist'), `rooms/${name}/signals/signal`),
        signalFrom('therapist'),
      ),
    );

  expect(await canSignalIn('open')).toBe(true);
  expect(await canSignalIn('closed')).toBe(false);
  expect(await canSignalIn('full')).toBe(false);
  expect(await canSignalIn('unopened')).toBe(false);
});
