import {observable} from '../core/observable';
import {createMutex} from '../core/mutex';
import type {CallDevice, Capture, Facing} from '../device/callDevice';

/** Enough for a face, and light on a modest phone and its data plan. */
const PICTURE = {width: 640, height: 480, frameRate: 24};

export type CaptureSource = 'microphone' | 'camera';
export type Obstacle = 'denied' | 'unavailable';

interface MediaState {
  /** False until the system has answered for both devices. */
  asked: boolean;
  microphone: Capture | null;
  camera: Capture | null;
  obstacles: Partial<Record<CaptureSource, Obstacle>>;
  facing: Facing;
  muted: boolean;
  audioOnly: boolean;
}

const CLOSED: MediaState = {
  asked: false,
  microphone: null,
  camera: null,
  obstacles: {},
  facing: 'user',
  muted: false,
  audioOnly: false,
};

/** This person's microphone and camera, from the check before joining until hanging up. */
export class LocalMedia {
  /** Outside the store, because a track is a live object. */
  readonly state = observable(CLOSED);
  private readonly device: Pick<CallDevice, 'capture'>;
  /** Quick taps must not leave a camera open and forgotten. */
  private readonly runExclusive = createMutex();
  private isOpen = false;
  private resumesCamera = false;

  constructor(device: Pick<CallDevice, 'capture'>) {
    this.device = device;
  }

  /** Asks for whichever device is not yet open. */
  open(): Promise<void> {
    this.isOpen = true;
    return this.runExclusive(async () => {
      await this.start('microphone');
      await this.start('camera');
      this.update({asked: this.isOpen});
    });
  }

  close(): void {
    const {microphone, camera} = this.state.get();
    this.isOpen = false;
    this.resumesCamera = false;
    this.update(CLOSED);
    microphone?.release();
    camera?.release();
  }

  setMuted(muted: boolean): void {
    const {microphone} = this.state.get();
    if (microphone) {
      microphone.track.enabled = !muted;
    }
    this.update({muted});
  }

  /** A camera that is off is released, so the phone's indicator goes out. */
  setCamera(on: boolean): Promise<void> {
    return this.runExclusive(async () => {
      if (on) {
        this.update({audioOnly: false});
        await this.start('camera');
      } else {
        this.stopCamera();
      }
    });
  }

  flipCamera(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.state.get().camera) {
        // Most phones cannot open two cameras at once.
        this.stopCamera();
        this.update({
          facing: this.state.get().facing === 'user' ? 'environment' : 'user',
        });
        await this.start('camera');
      }
    });
  }

  /** Leaving audio only brings the camera back only if it was on before. */
  setAudioOnly(audioOnly: boolean): Promise<void> {
    return this.runExclusive(() => {
      this.update({audioOnly});
      return this.pauseCamera(audioOnly);
    });
  }

  setSuspended(suspended: boolean): Promise<void> {
    return this.runExclusive(() =>
      this.pauseCamera(suspended || this.state.get().audioOnly),
    );
  }

  private async pauseCamera(paused: boolean): Promise<void> {
    if (paused && this.state.get().camera) {
      this.stopCamera();
      this.resumesCamera = true;
    } else if (!paused && this.resumesCamera) {
      this.resumesCamera = false;
      await this.start('camera');
    }
  }

  private update(change: Partial<MediaState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private stopCamera(): void {
    const {camera} = this.state.get();
    this.resumesCamera = false;
    this.update({camera: null});
    camera?.release();
  }

  private async start(source: CaptureSource): Promise<void> {
    if (!this.isOpen || this.state.get()[source]) {
      return;
    }
    const outcome = await this.device
      .capture(
        source === 'microphone'
          ? {audio: true}
          : {video: {...PICTURE, facingMode: this.state.get().facing}},
      )
      .then<Capture | Obstacle, Obstacle>(
        capture => capture ?? 'denied',
        () => 'unavailable',
      );
    const [capture, obstacle] =
      typeof outcome === 'string' ? [null, outcome] : [outcome, undefined];
    if (!this.isOpen) {
      capture?.release();
      return;
    }
    if (capture && source === 'microphone') {
      capture.track.enabled = !this.state.get().muted;
    }
    this.update({
      [source]: capture,
      obstacles: {...this.state.get().obstacles, [source]: obstacle},
    });
  }
}
