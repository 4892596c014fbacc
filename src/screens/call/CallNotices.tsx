import Headphones from 'lucide-react-native/icons/headphones';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND} from '../../../domain/core/time';
import {Banner} from '../../components/Banner';
import {useServices} from '../../context/ServicesContext';
import type {LocalMedia} from '../../services/call/localMedia';
import type {Room} from '../../services/call/room';
import {showFailure} from '../../utils/toast';
import {useObservable} from '../../hooks/useObservable';

const READING_TIME = 10 * SECOND;

interface CallNoticesProps {
  name: string;
  room: Room;
  media: LocalMedia;
}

/** The one thing most worth saying about the picture and the connection. */
export function CallNotices({name, room, media}: CallNoticesProps) {
  const {t} = useTranslation();
  const {callDevice} = useServices();
  const state = useObservable(room.state);
  const {audioOnly, obstacles} = useObservable(media.state);
  // Whoever joined without a camera has been told why, and is told again only on trying it.
  const [explained, setExplained] = useState(obstacles);
  useEffect(() => {
    const timer = setTimeout(() => setExplained(obstacles), READING_TIME);
    return () => clearTimeout(timer);
  }, [obstacles]);

  if (audioOnly) {
    return (
      <Banner
        icon={Headphones}
        text={t('call.audioOnly.yours')}
        action={{
          label: t('call.audioOnly.stop'),
          onPress: () => media.setAudioOnly(false),
        }}
      />
    );
  }
  if (state.other?.audioOnly) {
    return (
      <Banner icon={Headphones} text={t('call.audioOnly.theirs', {name})} />
    );
  }
  if (state.poor && state.phase === 'connected') {
    return (
      <Banner
        tone="warning"
        text={t('call.poorConnection')}
        action={{
          label: t('call.audioOnly.start'),
          onPress: () => media.setAudioOnly(true),
        }}
      />
    );
  }
  if (obstacles.camera && obstacles !== explained) {
    const openSettings = {
      label: t('call.openSettings'),
      onPress: () => callDevice.openSettings().catch(showFailure),
    };
    return (
      <Banner
        tone="warning"
        icon={VideoOff}
        text={t(`call.${obstacles.camera}.camera.title`)}
        action={obstacles.camera === 'denied' ? openSettings : undefined}
      />
    );
  }
  return null;
}
