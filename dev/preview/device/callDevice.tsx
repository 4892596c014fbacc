import {useEffect, useRef, type CSSProperties} from 'react';
import type {
  CallDevice,
  VideoViewProps,
} from '../../../src/services/device/callDevice';
import {systemDialog} from './systemDialog';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const MIRRORED: CSSProperties = {...FILL, transform: 'scaleX(-1)'};

function VideoView({track, mirrored}: VideoViewProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    video.current!.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={mirrored ? MIRRORED : FILL}
    />
  );
}

export const callDevice: CallDevice = {
  async capture(wanted) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(wanted);
      const track = stream.getTracks()[0]!;
      return {track, release: () => track.stop()};
    } catch (failure) {
      if ((failure as DOMException).name === 'NotAllowedError') {
        return null;
      }
      throw failure;
    }
  },

  openSettings: () =>
    systemDialog('Settings', close => (
      <>
        <p>
          A phone opens its settings here. In a browser, allow the camera and
          the microphone from the icon in the address bar.
        </p>
        <button onClick={() => close(null)}>Close</button>
      </>
    )),

  connect(settings) {
    const connection = new RTCPeerConnection(settings);
    const speaker = Object.assign(new Audio(), {autoplay: true});
    connection.addEventListener('track', ({track}) => {
      if (track.kind === 'audio') {
        speaker.srcObject = new MediaStream([track]);
      }
    });
    return connection;
  },

  playTone() {
    const audio = new AudioContext();
    const tone = new OscillatorNode(audio);
    tone.connect(new GainNode(audio, {gain: 0.1})).connect(audio.destination);
    tone.onended = () => audio.close();
    tone.start();
    return () => tone.stop();
  },

  // A browser stays awake during a call, picks its own speaker, and lets a hidden tab keep the camera.
  enterCallMode: () => () => {},
  routeSoundAsInCall: () => () => {},
  ring: () => () => {},
  watchCameraSuspended: () => () => {},

  VideoView,
};
