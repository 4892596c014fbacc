import {Platform, Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import notifee from 'react-native-notify-kit';
import {request} from 'react-native-permissions';
import {mediaDevices} from 'react-native-webrtc';

Platform.OS = 'android';
const {callDevice} = require('../../src/native/callDevice');

function streamOf(...tracks) {
  const stream = {getTracks: () => tracks, release: jest.fn()};
  mediaDevices.getUserMedia.mockResolvedValueOnce(stream);
  return stream;
}

test.each(['denied', 'blocked'])(
  'a camera that is %s is never opened',
  async answer => {
    request.mockResolvedValueOnce(answer);
    expect(await callDevice.capture({video: {}})).toBeNull();
    expect(request.mock.calls).toEqual([['android.permission.CAMERA']]);
    expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
  },
);

test('the microphone opens without Bluetooth, and is released with its stream', async () => {
  request.mockResolvedValueOnce('granted').mockResolvedValueOnce('denied');
  const stream = streamOf('voice');
  const {track, release} = await callDevice.capture({audio: true});
  expect(track).toBe('voice');
  expect(request).toHaveBeenLastCalledWith(
    'android.permission.BLUETOOTH_CONNECT',
  );

  release();
  expect(stream.release).toHaveBeenCalled();
});

test('a stream with no track is no capture', async () => {
  streamOf();
  expect(await callDevice.capture({video: {}})).toBeNull();
});

test('hanging up at once stops the microphone service only after it has started', async () => {
  const stopped = new Promise(resolve =>
    notifee.stopForegroundService.mockImplementationOnce(() =>
      resolve(notifee.displayNotification.mock.lastCall),
    ),
  );
  callDevice.enterCallMode('En sesión')();

  expect(InCallManager.startRingback).not.toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(await stopped).toMatchObject([{android: {asForegroundService: true}}]);
});

test('the speaker’s check sounds where a call would, and starts no service', () => {
  jest.clearAllMocks();
  const restore = callDevice.routeSoundAsInCall();
  callDevice.playTone()();

  expect(InCallManager.start).toHaveBeenCalledWith({media: 'video'});
  // The bundled ringback is silence.
  expect(InCallManager.startRingback).toHaveBeenCalledWith('_DTMF_');
  expect(InCallManager.stopRingback).toHaveBeenCalled();
  expect(InCallManager.stop).not.toHaveBeenCalled();
  restore();
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(notifee.createChannel).not.toHaveBeenCalled();
});

test('a ring is heard and felt, and is withdrawn only after it was shown', async () => {
  const withdrawn = new Promise(resolve =>
    notifee.cancelNotification.mockImplementationOnce(id =>
      resolve([id, ...notifee.displayNotification.mock.lastCall]),
    ),
  );
  callDevice.ring('Te esperan')();

  expect(Vibration.vibrate).toHaveBeenCalled();
  const [id, shown] = await withdrawn;
  expect(shown).toMatchObject({
    id,
    title: 'Te esperan',
    ios: {sound: 'default'},
  });
});
