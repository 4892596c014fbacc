import {useEffect, useState, useSyncExternalStore} from 'react';
import {useServices} from '../../context/ServicesContext';
import {LocalMedia} from '../../services/call/localMedia';

/** Holds the microphone and camera for as long as the component is mounted. */
export function useLocalMedia(): LocalMedia {
  const {callDevice} = useServices();
  const [media] = useState(() => new LocalMedia(callDevice));

  useEffect(() => {
    media.open();
    const stopWatching = callDevice.watchCameraSuspended(suspended =>
      media.setSuspended(suspended),
    );
    return () => {
      stopWatching();
      media.close();
    };
  }, [callDevice, media]);

  return media;
}

export const useMediaState = (media: LocalMedia) =>
  useSyncExternalStore(media.state.watch, media.state.get);
