import {UNMEASURED, judgeQuality} from '../../../domain/call/quality';
import {SECOND} from '../../../domain/core/time';
import type {CallDevice, Statistic, Track} from '../device/callDevice';
import {PeerConnection} from './peerConnection';

const QUALITY_INTERVAL = 2 * SECOND;
const LEVEL_INTERVAL = SECOND / 5;
/** The meter's floor, in decibels below full scale. */
const SILENCE_DB = 60;

const audioEntry = (entries: Statistic[], type: string) =>
  entries.find(entry => entry.type === type && entry.kind === 'audio');

/** Judges by the sound, which always flows and matters most. */
export function watchQuality(
  connection: PeerConnection,
  onChange: (poor: boolean) => void,
): () => void {
  let quality = UNMEASURED;
  const timer = setInterval(async () => {
    const entries = await connection.statistics();
    const received = audioEntry(entries, 'inbound-rtp');
    const sent = audioEntry(entries, 'remote-inbound-rtp');
    const wasPoor = quality.poor;
    quality = judgeQuality(quality, {
      packetsReceived: received?.packetsReceived ?? 0,
      packetsLost: received?.packetsLost ?? 0,
      sentLoss: sent?.fractionLost ?? 0,
      roundTripSeconds: sent?.roundTripTime ?? 0,
    });
    if (quality.poor !== wasPoor) {
      onChange(quality.poor);
    }
  }, QUALITY_INTERVAL);
  return () => clearInterval(timer);
}

/**
 * Reports how loud a microphone is, from 0 to 1. A phone measures sound only
 * while sending it, so this sends it to a second connection on the same device.
 */
export function watchMicrophone(
  device: CallDevice,
  microphone: Track,
  onLevel: (level: number) => void,
): () => void {
  const end = (
    audio: Track | null,
    other: () => PeerConnection,
  ): PeerConnection =>
    new PeerConnection({
      connection: device.connect({iceServers: [], iceTransportPolicy: 'all'}),
      offers: audio !== null,
      outgoing: {audio, video: null},
      send(message) {
        const echo = listener.incoming('audio');
        if (echo) {
          echo.enabled = false;
        }
        other().receive(message);
      },
      onConnected() {},
      onFailure: () => onLevel(0),
    });
  const speaker: PeerConnection = end(microphone, () => listener);
  const listener: PeerConnection = end(null, () => speaker);

  let last = {energy: 0, seconds: 0};
  const timer = setInterval(async () => {
    const source = audioEntry(await speaker.statistics(), 'media-source');
    const energy = source?.totalAudioEnergy ?? 0;
    const seconds = source?.totalSamplesDuration ?? 0;
    if (seconds > last.seconds) {
      const power = (energy - last.energy) / (seconds - last.seconds);
      last = {energy, seconds};
      onLevel(Math.max(0, 1 + (10 * Math.log10(power)) / SILENCE_DB));
    }
  }, LEVEL_INTERVAL);

  return () => {
    clearInterval(timer);
    speaker.close();
    listener.close();
  };
}
