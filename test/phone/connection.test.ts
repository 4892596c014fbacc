import NetInfo from '@react-native-community/netinfo';
import {watchConnection} from '../../src/services/core/connection';

jest.mock('firebase/firestore', () => ({
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
}));

test('a network that keeps the first answer back counts as none, until that comes', () => {
  jest.useFakeTimers();
  const reported = [];
  const setAwaited = watchConnection({backend: {}}, online =>
    reported.push(online),
  );
  const [onNetwork] = NetInfo.addEventListener.mock.lastCall;

  setAwaited(true);
  jest.advanceTimersByTime(9000);
  setAwaited(true);
  expect(reported).toEqual([]);
  jest.advanceTimersByTime(1000);
  expect(reported).toEqual([false]);

  setAwaited(false);
  onNetwork({isConnected: false});
  onNetwork({isConnected: true});
  jest.advanceTimersByTime(60_000);
  expect(reported).toEqual([false, true, false, true]);
  jest.useRealTimers();
});
