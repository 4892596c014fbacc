import Check from 'lucide-react-native/icons/check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SealedFile} from '../../../domain/core/files/file';
import {filedIdOf} from '../../../domain/record/intake/copies';
import type {Thread} from '../../../domain/messages/thread';
import type {EntryContent} from '../../../domain/record/entry';
import type {Item} from '../../../domain/sealing/changes';
import {notesOn} from '../../../domain/sealing/lists';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useKeys} from '../../hooks/useKeys';
import {useObservable} from '../../hooks/useObservable';
import {useSealedItem} from '../../hooks/useSealedItem';
import {useVault} from '../../hooks/useVault';
import {FileFooter} from '../sealing/files/FileFooter';
import {useFileCopy} from '../sealing/files/useFileCopy';

interface FileInRecordProps {
  thread: Thread;
  message: Item;
  file: SealedFile;
}

/** Files a copy under the therapist's key. Its id follows from the message's, so two phones make one entry. */
export function FileInRecord({thread, message, file}: FileInRecordProps) {
  const {t} = useTranslation();
  const {queue, files} = useVault();
  const isGone = useObservable(files.gone).includes(file.id);
  const canWrite = useKeys().status === 'ready';
  const {copy, stop, busy, progress} = useFileCopy();
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const list = notesOn(thread.patientId);
  const id = filedIdOf(thread.id, message.id);
  const filed = useSealedItem(list, id);

  async function save() {
    setFailure(undefined);
    const own = await copy(file);
    if (own) {
      const content: EntryContent = {
        kind: 'file',
        file: own,
        sentAt: message.at,
        sentBy: message.authorId === thread.patientId ? 'patient' : 'therapist',
      };
      await queue.add({id, list, at: message.at, content});
      setAsking(false);
    }
  }

  if (filed) {
    return (
      <FileFooter
        icon={Check}
        label={t(`files.record.${filed.state === 'sent' ? 'filed' : 'unsent'}`)}
      />
    );
  }
  return (
    <>
      {!isGone && (
        <FileFooter
          icon={FolderPlus}
          label={t('files.record.action')}
          disabled={filed === undefined || !canWrite}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        visible={asking}
        title={t('files.record.title')}
        text={t('files.record.text', {name: thread.patientName})}
        confirm={{
          label: t('files.record.confirm'),
          disabled: busy,
          onPress: () => save().catch(setFailure),
        }}
        failure={failure}
        onClose={() => {
          stop();
          setAsking(false);
        }}>
        {progress}
      </ConfirmSheet>
    </>
  );
}
