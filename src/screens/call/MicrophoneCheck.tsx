import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND} from '../../../domain/core/time';
import {Progress} from '../../components/Progress';
import {useServices} from '../../context/ServicesContext';
import type {Track} from '../../services/device/callDevice';
import {watchMicrophone} from '../../services/call/meters';

/** Above the hum of a quiet room. */
const VOICE_LEVEL = 0.3;
const SILENCE_TIMEOUT = 10 * SECOND;

export function MicrophoneCheck({
  track,
  muted,
}: {
  track: Track;
  muted: boolean;
}) {
  const {t} = useTranslation();
  const {callDevice} = useServices();
  const [level, setLevel] = useState(0);
  const [verdict, setVerdict] = useState<'listening' | 'heard' | 'silent'>(
    'listening',
  );

  useEffect(() => {
    const waiting = setTimeout(() => setVerdict('silent'), SILENCE_TIMEOUT);
    const stop = watchMicrophone(callDevice, track, next => {
      setLevel(next);
      if (next > VOICE_LEVEL) {
        clearTimeout(waiting);
        setVerdict('heard');
      }
    });
    return () => {
      clearTimeout(waiting);
      stop();
    };
  }, [callDevice, track]);

  return (
    <Progress
      label={t(`call.microphone.${muted ? 'muted' : verdict}`)}
      done={muted ? 0 : Math.round(100 * level)}
      total={100}
    />
  );
}
