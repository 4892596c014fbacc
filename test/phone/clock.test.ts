import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {HOUR, MINUTE, SECOND} from '../../domain/core/time';
import {useNow} from '../../src/hooks/useNow';
import {callServer} from '../../src/services/core/backend';
import {clockOffset, serverNow} from '../../src/services/core/clock';
import {keepClockSet} from '../../src/services/core/keepClockSet';

jest.mock('../../src/services/core/backend', () => ({callServer: jest.fn()}));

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

describe('a phone an hour fast', () => {
  const pass = time => jest.advanceTimersByTimeAsync(time);
  let trueNow, stored;

  async function start() {
    jest.clearAllTimers();
    clockOffset.set(0);
    keepClockSet({
      backend: {auth: {currentUser: {}, onAuthStateChanged: tell => tell({})}},
      storage: {
        getItem: async key => stored.get(key) ?? null,
        setItem: async (key, value) => stored.set(key, value),
        removeItem: async key => stored.delete(key),
      },
    });
    await pass(0);
  }

  beforeEach(() => {
    const origin = NOON - performance.now();
    trueNow = () => origin + performance.now();
    stored = new Map();
    jest.setSystemTime(NOON + HOUR);
    callServer.mockImplementation(async () => trueNow());
  });

  test('asks once, and still knows the time after a restart offline', async () => {
    await start();
    await pass(HOUR);
    expect(callServer).toHaveBeenCalledTimes(1);

    callServer.mockRejectedValue(new Error('offline'));
    await start();
    expect(serverNow()).toBe(trueNow());
  });

  test('asks again after a request that hangs, and ignores its late answer', async () => {
    callServer.mockImplementationOnce(
      () => new Promise(answer => setTimeout(answer, MINUTE, trueNow())),
    );
    await start();
    await pass(2 * MINUTE);
    expect(serverNow()).toBe(trueNow());
  });

  test('keeps the time when its clock is set in front, offline too, and takes no sleep for that', async () => {
    const turnTo = state => {
      AppState.currentState = state;
      AppState.addEventListener.mock.lastCall[1](state);
    };
    await start();
    callServer.mockRejectedValue(new Error('offline'));
    turnTo('active');
    jest.setSystemTime(Date.now() + HOUR);
    expect(serverNow()).toBe(trueNow());

    turnTo('background');
    expect([...stored.values()]).toEqual([`${-2 * HOUR}`]);
    jest.setSystemTime(Date.now() + 8 * HOUR);
    turnTo('active');
    expect(serverNow()).toBe(trueNow() + 8 * HOUR);
    turnTo('background');
  });

  test('notices its clock being put right', async () => {
    await start();
    jest.setSystemTime(trueNow());
    await pass(30 * SECOND);
    expect([serverNow(), stored.size]).toEqual([trueNow(), 0]);
  });
});
