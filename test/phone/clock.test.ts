import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {HOUR, MINUTE, SECOND} from '../../domain/core/time';
import {useNow} from '../../src/hooks/useNow';

const NOON = Date.UTC(2027, 0, 7, 12);

jest.useFakeTimers({now: NOON + 10 * SECOND});

test('a screen’s clock moves on the minute and after a sleep, and redraws nothing in between', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  const wakeAt = time =>
    act(async () => {
      jest.setSystemTime(time);
      listening.mock.lastCall[1]('active');
    });
  const drawn = [];
  renderHook(() => drawn.push(useNow() - NOON));

  await wakeAt(NOON + 20 * SECOND);
  await act(() => jest.advanceTimersByTimeAsync(40 * SECOND));
  await wakeAt(NOON + HOUR + SECOND);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));

  expect(drawn).toEqual([10 * SECOND, MINUTE, HOUR + SECOND, HOUR + MINUTE]);
});
