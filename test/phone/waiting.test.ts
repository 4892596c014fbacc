import InCallManager from 'react-native-incall-manager';
import {MINUTE, SECOND} from '../../domain/core/time';
import {enterCallMode} from '../../src/native/callMode';

jest.useFakeTimers();

test('on iOS audio plays from Join until leaving, and starts again soon after it is cut', () => {
  let playing = null;
  InCallManager.startRingback.mockImplementation(sound => (playing = sound));
  InCallManager.stop.mockImplementation(() => (playing = null));

  const leave = enterCallMode('En sesión');
  expect(playing).toBe('_BUNDLE_');
  playing = null;
  jest.advanceTimersByTime(3 * SECOND);
  expect(playing).toBe('_BUNDLE_');

  leave();
  jest.advanceTimersByTime(MINUTE);
  expect(playing).toBeNull();
});
