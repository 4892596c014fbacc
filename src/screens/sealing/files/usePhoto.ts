import {useEffect, useEffectEvent, useState} from 'react';
import type {SealedFile} from '../../../../domain/core/files/file';
import {useOnline} from '../../../hooks/useOnline';
import {useVault} from '../../../hooks/useVault';
import {openPhotos} from '../../../services/sealing/files/photos';
import {perVault} from '../../../services/sealing/vault';
import {useFileWork} from './useFileWork';

const photosOf = perVault(vault => openPhotos(vault.files));

/** A photo's address, which it opens while `wanted`, and again when the connection returns. Key its component by the file. */
export function usePhoto(file: SealedFile, wanted = true) {
  const photos = photosOf(useVault());
  const online = useOnline();
  const {percent, run, stop} = useFileWork();
  const [opened, setOpened] = useState(() => photos.known(file));
  const [failure, setFailure] = useState<unknown>();
  const uri = opened ?? photos.known(file);

  function load() {
    setFailure(undefined);
    run(onProgress => photos.open(file, onProgress)).then(
      found => found && setOpened(found),
      setFailure,
    );
  }

  const isDue = wanted && !opened;
  const loadNow = useEffectEvent(load);
  useEffect(() => {
    if (isDue) {
      loadNow();
      return stop;
    }
  }, [isDue, online, stop]);

  return {uri, percent: uri ? undefined : percent, failure, retry: load};
}
