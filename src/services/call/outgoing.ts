import type {Presence} from '../../../domain/call/signal';
import type {LocalMedia} from './localMedia';
import type {Outgoing} from './peerConnection';

export function presenceOf(media: LocalMedia): Presence {
  const {muted, camera, audioOnly} = media.state.get();
  return {muted, cameraOn: camera !== null, audioOnly};
}

/** The tracks to send. Someone who chose audio only is sent no video. */
export function outgoingOf(
  media: LocalMedia,
  other: Presence | null,
): Outgoing {
  const {microphone, camera} = media.state.get();
  return {
    audio: microphone?.track ?? null,
    video: other?.audioOnly ? null : (camera?.track ?? null),
  };
}
