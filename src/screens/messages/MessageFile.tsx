import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import type {SealedFile} from '../../../domain/core/files/file';
import type {Thread} from '../../../domain/messages/thread';
import type {Item} from '../../../domain/sealing/changes';
import {useUser} from '../../hooks/useUser';
import {useVault} from '../../hooks/useVault';
import {showFailure} from '../../utils/toast';
import {FileFooter} from '../sealing/files/FileFooter';
import {FileView, useUploadPercent} from '../sealing/files/FileView';
import {FileInRecord} from './FileInRecord';

interface MessageFileProps {
  thread: Thread;
  message: Item;
  file: SealedFile;
}

/** A message's file, which its sender can take back until it has all gone up, and a therapist can file. */
export function MessageFile({thread, message, file}: MessageFileProps) {
  const {t} = useTranslation();
  const {role} = useUser();
  const {queue, files} = useVault();
  const canCancel = useUploadPercent(file) !== 100;

  const cancel = () =>
    queue
      .discard(message.id)
      .then(() => files.forget(file))
      .catch(showFailure);

  return (
    <FileView file={file}>
      {message.state === 'queued' && (
        <FileFooter
          icon={X}
          label={t('files.cancelSending')}
          disabled={!canCancel}
          onPress={cancel}
        />
      )}
      {message.state === 'sent' && role === 'therapist' && (
        <FileInRecord thread={thread} message={message} file={file} />
      )}
    </FileView>
  );
}
