import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {pathNameOf, type SealedFile} from '../../../../domain/core/files/file';
import {FILE_TYPES} from '../../../../domain/core/files/fileType';
import {useServices} from '../../../context/ServicesContext';
import {useVault} from '../../../hooks/useVault';
import type {Pour} from '../../../services/device/files';
import {showFailure} from '../../../utils/toast';
import {useFileWork} from './useFileWork';

/** Hands a file, in the clear, to the phone's viewer or its share sheet. Leaving the screen stops that, and the viewer's copy goes with the component. */
export function useOpenElsewhere(file: SealedFile) {
  const {files: device, shareFile} = useServices();
  const {files} = useVault();
  const {percent, run, stop} = useFileWork();
  const isFocused = useIsFocused();
  const wasViewed = useRef(false);
  const {type} = file;
  const name = pathNameOf(file);

  useEffect(() => (isFocused ? stop : undefined), [isFocused, stop]);
  useEffect(
    () => () => {
      if (wasViewed.current) {
        device.forgetViewed();
      }
    },
    [device],
  );

  const hand = (to: (pour: Pour) => Promise<unknown>) =>
    run(onProgress => to(files.open(file, {onProgress}))).catch(showFailure);

  return {
    percent,
    stop,
    view() {
      wasViewed.current = true;
      return hand(pour => device.view({name, type, pour}));
    },
    save: () =>
      hand(pour =>
        shareFile({name, mimeType: FILE_TYPES[type].mimeType, pour}),
      ),
  };
}
