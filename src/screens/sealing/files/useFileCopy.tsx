import type {SealedFile} from '../../../../domain/core/files/file';
import {useVault} from '../../../hooks/useVault';
import {FileProgress} from './FileProgress';
import {useFileWork} from './useFileWork';

/** Seals a file anew, for another audience. `copy` answers undefined if it was stopped, or its screen closed. */
export function useFileCopy() {
  const {files} = useVault();
  const {percent, run, stop} = useFileWork();

  return {
    copy: (file: SealedFile) => run(onProgress => files.copy(file, onProgress)),
    stop,
    busy: percent !== undefined,
    progress: <FileProgress of="copying" percent={percent} />,
  };
}
