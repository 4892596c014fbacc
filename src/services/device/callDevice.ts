import type {ComponentType} from 'react';
import type {IceSettings} from '../../../domain/call/room';
import type {IceCandidate} from '../../../domain/call/signal';

export interface Track {
  readonly kind: string;
  enabled: boolean;
}

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

interface Transceiver {
  direction: string;
  readonly sender: {replaceTrack(track: Track | null): Promise<void>};
  readonly receiver: {readonly track: Track | null};
}

/** The fields of WebRTC's statistics that the app reads. */
export interface Statistic {
  type: string;
  packetsReceived?: number;
  packetsLost?: number;
  fractionLost?: number;
  roundTripTime?: number;
  kind?: string;
  totalAudioEnergy?: number;
  totalSamplesDuration?: number;
}

/** The part of `RTCPeerConnection` that react-native-webrtc and browsers share. */
export interface Connection {
  readonly connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: {candidate: IceCandidate | null}) => void,
  ): void;
  addTransceiver(
    kind: 'audio' | 'video',
    options: {direction: 'sendrecv'},
  ): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(options: {iceRestart: boolean}): Promise<{sdp?: string}>;
  createAnswer(): Promise<{sdp?: string}>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<{forEach(visit: (entry: Statistic) => void): void}>;
  close(): void;
}

export type Facing = 'user' | 'environment';

type CaptureRequest =
  | {audio: true}
  | {
      video: {
        facingMode: Facing;
        width: number;
        height: number;
        frameRate: number;
      };
    };

export interface Capture {
  track: Track;
  /** Gives the camera or microphone back to the system. */
  release(): void;
}

export interface VideoViewProps {
  track: Track;
  mirrored?: boolean;
}

/** All that a call needs from the device. */
export interface CallDevice {
  /** Asks for permission first, and answers null without it. It throws when the hardware is busy or missing. */
  capture(request: CaptureRequest): Promise<Capture | null>;
  /** Opens the place where a denied permission can be granted. */
  openSettings(): Promise<unknown>;
  /** The connection plays the sound that it receives. */
  connect(settings: IceSettings & {bundlePolicy?: 'max-bundle'}): Connection;
  /**
   * As `routeSoundAsInCall`, and keeps the app and its microphone running in
   * the background, also while nobody else is there.
   */
  enterCallMode(notice: string): () => void;
  /** Keeps the screen awake, and sends sound to a headset or the speaker. The returned function undoes it. */
  routeSoundAsInCall(): () => void;
  /** Plays a tone until the returned function is first called. */
  playTone(): () => void;
  /** Shows a notification that calls the person back from another app. The returned function removes it. */
  ring(notice: string): () => void;
  /** Reports when the system takes the camera from an app in the background, and when it gives it back. */
  watchCameraSuspended(onChange: (suspended: boolean) => void): () => void;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
