import {HOUR, MINUTE, SECOND} from '../../../domain/core/time';
import {readPhoneChoices} from '../../../src/services/account/phoneChoices';
import {
  noteActivity,
  stayActive,
  watchIdleness,
} from '../../../src/utils/idleness';

jest.mock('react-native', () => ({
  AppState: {addEventListener: () => ({remove() {}})},
}));

describe('idleness', () => {
  let onIdle;
  let stop;
  beforeEach(() => {
    jest.useFakeTimers();
    onIdle = jest.fn();
    noteActivity();
    stop = watchIdleness(MINUTE, onIdle);
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('is counted from the last activity', () => {
    jest.advanceTimersByTime(59 * SECOND);
    noteActivity();
    jest.advanceTimersByTime(59 * SECOND);
    expect(onIdle).not.toHaveBeenCalled();
    jest.advanceTimersByTime(SECOND);
    expect(onIdle).toHaveBeenCalled();
  });

  test.each([HOUR, -HOUR])(
    'is not cancelled by a touch after the clock has moved %d ms with timers paused',
    moved => {
      jest.setSystemTime(Date.now() + moved);
      noteActivity();
      expect(onIdle).toHaveBeenCalled();
    },
  );

  test('goes on while nothing watches it, as on the crash screen', () => {
    stop();
    jest.advanceTimersByTime(HOUR);
    stop = watchIdleness(MINUTE, onIdle);
    expect(onIdle).toHaveBeenCalled();
  });

  test('does not count during a call, and starts anew after it', () => {
    const hangUp = stayActive();
    jest.advanceTimersByTime(HOUR);
    hangUp();
    jest.advanceTimersByTime(59 * SECOND);
    expect(onIdle).not.toHaveBeenCalled();
    jest.advanceTimersByTime(SECOND);
    expect(onIdle).toHaveBeenCalled();
  });
});

test.each([
  [null, null],
  ['{"lockMinutes":15}', 15],
  ['{"lockMin', 5],
  ['{"lockMinutes":0}', 5],
])('stored choices %s lock after %s minutes', async (stored, lockMinutes) => {
  const storage = {getItem: async () => stored};
  expect(await readPhoneChoices({storage})).toEqual({
    theme: 'system',
    lockMinutes,
  });
});
