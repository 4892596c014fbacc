import fc from 'fast-check';
import {UNMEASURED, judgeQuality} from '../../../domain/call/quality';
import {MINUTE, SECOND} from '../../../domain/core/time';
import {startCheckIns} from '../../../src/services/call/checkIns';
import {LocalMedia} from '../../../src/services/call/localMedia';
import {observable} from '../../../src/services/core/observable';
import {fakeHardware} from '../../support/webrtc';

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

  function openRoom(checkIn = jest.fn().mockResolvedValue(null)) {
    const peerManager = {state: observable({phase: 'waiting'})};
    const onAdvice = jest.fn();
    return {
      onAdvice,
      leave: startCheckIns({
        peerManager,
        checkIn,
        onAdvice,
      }),
      sent: field => checkIn.mock.calls.map(([report]) => report[field]),
      spend(seconds, phase = 'waiting') {
        peerManager.state.set({phase});
        return jest.advanceTimersByTimeAsync(seconds * SECOND);
      },
    };
  }

  test('a room reports its running total each minute, at each change and on leaving, whatever its clock is set to', async () => {
    const {spend, leave, sent} = openRoom();
    await spend(70);
    await spend(90, 'connected');
    jest.setSystemTime(99 * MINUTE);
    await spend(20, 'reconnecting');
    await spend(10, 'connected');
    leave();
    await spend(300, 'connected');

    expect(sent('connectedMs')).toEqual([0, 0, 1, 60e3, 90e3, 90e3, 100e3]);
    expect(new Set(sent('visitId')).size).toBe(1);
  });

  test('the last one is sent until it arrives, and claims no more time', async () => {
    const checkIn = jest.fn().mockResolvedValue(null);
    const {spend, leave, sent} = openRoom(checkIn);
    await spend(30, 'connected');
    checkIn
      .mockRejectedValueOnce(new Error())
      .mockRejectedValueOnce(new Error());
    leave();
    await spend(300, 'connected');

    expect(sent('present').slice(2)).toEqual([true, false, false]);
    expect(sent('connectedMs').slice(2)).toEqual([30e3, 30e3, 30e3]);
  });

  test('one that hangs does not hold up the next', async () => {
    const {spend, sent} = openRoom(jest.fn(() => new Promise(() => {})));
    await spend(120);
    expect(sent('present')).toHaveLength(3);
  });

  test('the server is asked again as soon as a wait is up', async () => {
    const stayUntil = 80 * SECOND;
    const {spend, onAdvice} = openRoom(
      jest.fn(async () => ({
        stayUntil: Date.now() < stayUntil ? stayUntil : null,
      })),
    );
    await spend(79);
    expect(onAdvice).toHaveBeenLastCalledWith({stayUntil});
    await spend(2);
    expect(onAdvice).toHaveBeenLastCalledWith({stayUntil: null});
  });
});
