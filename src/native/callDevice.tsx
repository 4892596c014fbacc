import {useEffect, useState} from 'react';
import {AppState, Platform, StyleSheet} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  request,
} from 'react-native-permissions';
import {
  MediaStream,
  RTCPeerConnection,
  RTCView,
  mediaDevices,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type {CallDevice, VideoViewProps} from '../services/device/callDevice';
import {enterCallMode, playTone, ring, routeSoundAsInCall} from './callMode';

const {ANDROID, IOS} = PERMISSIONS;
const onAndroid = Platform.OS === 'android';
const MICROPHONE = onAndroid ? ANDROID.RECORD_AUDIO : IOS.MICROPHONE;
const CAMERA = onAndroid ? ANDROID.CAMERA : IOS.CAMERA;

function VideoView({track, mirrored}: VideoViewProps) {
  const nativeTrack = track as MediaStreamTrack;
  const [streamUrl, setStreamUrl] = useState<string>();

  useEffect(() => {
    const stream = new MediaStream([nativeTrack]);
    setStreamUrl(stream.toURL());
    // The track belongs to the call, which releases it.
    return () => stream.release(false);
  }, [nativeTrack]);

  return (
    <RTCView
      streamURL={streamUrl}
      mirror={mirrored}
      objectFit="cover"
      // Android stacks video surfaces by this number, and the self-view lies on top.
      zOrder={nativeTrack.remote ? 0 : 1}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const callDevice: CallDevice = {
  async capture(wanted) {
    const isAudio = 'audio' in wanted;
    const answer = await request(isAudio ? MICROPHONE : CAMERA);
    if (answer === RESULTS.DENIED || answer === RESULTS.BLOCKED) {
      return null;
    }
    if (isAudio && onAndroid) {
      // Only a Bluetooth headset needs it, so a refusal stops nothing.
      await request(ANDROID.BLUETOOTH_CONNECT);
    }
    const stream = await mediaDevices.getUserMedia(wanted);
    const [track] = stream.getTracks();
    return track ? {track, release: () => stream.release()} : null;
  },

  openSettings: () => openSettings('application'),

  connect: settings => new RTCPeerConnection(settings),

  enterCallMode,
  routeSoundAsInCall,
  playTone,
  ring,

  watchCameraSuspended(onChange) {
    const watching = AppState.addEventListener('change', state =>
      onChange(state === 'background'),
    );
    return () => watching.remove();
  },

  VideoView,
};
