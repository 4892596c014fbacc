import fc from 'fast-check';
import {UNMEASURED, judgeQuality} from '../../domain/call/quality';
import {MINUTE} from '../../domain/time';
import {keepCheckingIn} from '../../src/services/call/checkIns';
import {LocalMedia} from '../../src/services/call/localMedia';
import {observable} from '../../src/services/observable';
import {fakeHardware} from '../support/webrtc';

describe('microphone and camera', () => {
  test('hanging up releases both, whatever was tapped just before', () => {
    const tap = fc.tuple(
      fc.constantFrom(
        'open',
        'setCamera',
        'flipCamera',
        'setAudioOnly',
        'setSuspended',
      ),
      fc.boolean(),
      fc.nat(12),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(tap), async taps => {
        const hardware = fakeHardware();
        const media = new LocalMedia(hardware);
        const underWay = [media.open()];
        for (const [control, on, pause] of taps) {
          underWay.push(media[control](on));
          for (let turn = 0; turn < pause; turn++) {
            await null;
          }
          expect(hardware.open.size).toBeLessThanOrEqual(2);
        }
        media.close();
        await Promise.all(underWay);
        expect(hardware.open.size).toBe(0);
      }),
      {seed: 1},
    );
  });

  test('flipping opens the other camera, and muting silences the track', async () => {
    const hardware = fakeHardware();
    const media = new LocalMedia(hardware);
    await media.open();
    await media.flipCamera();
    media.setMuted(true);

    expect([...hardware.open]).toMatchObject([
      {kind: 'audio', enabled: false},
      {kind: 'video', facingMode: 'environment'},
    ]);
  });

  test.each(['setAudioOnly', 'setSuspended'])(
    'after %s the camera comes back only if it was on',
    async pause => {
      const media = new LocalMedia(fakeHardware());
      await media.open();
      for (const wasOn of [true, false]) {
        await media.setCamera(wasOn);
        await media[pause](true);
        expect(media.state.get().camera).toBeNull();
        await media[pause](false);
        expect(media.state.get().camera !== null).toBe(wasOn);
      }
    },
  );
});

test('a connection is poor after three bad readings, and fine after three good ones', () => {
  let quality = UNMEASURED;
  const totals = {packetsReceived: 0, packetsLost: 0};
  const verdicts = [0, 30, 0, 30, 30, 30, 0, 0, 0].map(lost => {
    totals.packetsLost += lost;
    totals.packetsReceived += 100 - lost;
    quality = judgeQuality(quality, {
      ...totals,
      sentLoss: 0,
      roundTripSeconds: 0.1,
    });
    return Number(quality.poor);
  });
  expect(verdicts).toEqual([0, 0, 0, 0, 0, 1, 1, 1, 0]);
});

describe('check-ins', () => {
  beforeEach(() => jest.useFakeTimers({now: 0}));
  afterEach(() => jest.useRealTimers());

  function openRoom(startAt, checkIn) {
    const meeting = {state: observable({phase: 'waiting'})};
    keepCheckingIn({meeting, startAt, serverNow: Date.now, checkIn});
    return meeting;
  }

  test('a room that opened early checks in at the start, and whenever the call connects', async () => {
    const checkIn = jest.fn().mockResolvedValue(null);
    const meeting = openRoom(9 * MINUTE, checkIn);

    await jest.advanceTimersByTimeAsync(9 * MINUTE - 1);
    expect(checkIn).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    for (const phase of [
      'connecting',
      'connected',
      'reconnecting',
      'connected',
    ]) {
      meeting.state.set({phase});
    }
    await jest.advanceTimersByTimeAsync(MINUTE);

    expect(checkIn.mock.calls.flat()).toEqual([false, true, true]);
  });

  test('one that fails is sent until it arrives', async () => {
    const checkIn = jest
      .fn()
      .mockRejectedValueOnce(new Error('offline'))
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue(null);
    openRoom(0, checkIn);

    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(checkIn).toHaveBeenCalledTimes(3);
  });
});
