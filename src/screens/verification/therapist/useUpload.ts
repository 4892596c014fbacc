import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useServices} from '../../../context/ServicesContext';
import {refusalCodeOf} from '../../../services/core/backend';
import {uploadDocument} from '../../../services/verification/profileFiles';
import type {PickedFile} from '../../../services/device/files';
import {showFailureOf} from '../../../utils/toast';
import {useIsShown} from '../../../hooks/useIsShown';

interface Upload {
  /** Missing when the picker itself refused the file. */
  name?: string;
  share?: number;
  failure?: unknown;
  /** Missing when the same file could only be refused again. */
  retry?(): void;
}

const FAULTS_OF_THE_FILE = [
  'documentType',
  'documentTooLarge',
  'documentUnreadable',
];

export type Uploader = ReturnType<typeof useUpload>;

/** Picks and uploads one document at a time. With its field hidden, a failure also comes as a toast. */
export function useUpload(visible: boolean) {
  const {t} = useTranslation();
  const isShown = useIsShown(visible);
  const services = useServices();
  const [upload, setUpload] = useState<Upload>({});

  // A retry keeps its id, so a file whose last reply was lost is not added twice.
  async function send(documentId: string, file: PickedFile) {
    const {name} = file;
    setUpload({name, share: 0});
    try {
      await uploadDocument(services, documentId, file, share =>
        setUpload({name, share}),
      );
      setUpload({});
    } catch (failure) {
      const isHopeless = FAULTS_OF_THE_FILE.includes(refusalCodeOf(failure));
      setUpload({
        name,
        failure,
        retry: isHopeless ? undefined : () => send(documentId, file),
      });
      if (!isShown()) {
        showFailureOf(t('profile.documents.notUploaded', {name}), failure);
      }
    }
  }

  return {
    ...upload,
    isBusy: upload.share !== undefined,
    pick: () =>
      services.files.pickDocument().then(
        file => file && send(uuid(), file),
        failure => setUpload({failure}),
      ),
  };
}
