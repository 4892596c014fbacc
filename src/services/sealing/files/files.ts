import type {Firestore} from 'firebase/firestore';
import type {SealedFile} from '../../../../domain/core/files/file';
import {Refusal} from '../../../../domain/refusal';
import {refusalCodeOf} from '../../core/backend';
import {observable, type Observable} from '../../core/observable';
import type {FileStorage} from '../../device/fileStorage';
import type {PickedBytes} from '../../device/files';
import {downloadChunk, uploadFile} from './documents';
import {openKeptChunks} from './keptChunks';
import {openFile, type Download, type OpenOptions} from './openFile';
import {sealFile, sealPicked, type OnProgress} from './sealFile';

interface Account {
  db: Firestore;
  userId: string;
  online: Observable<boolean>;
  isOpen: Observable<boolean>;
}

/** The signed-in account's sealed files. */
export function openFiles(
  storage: FileStorage,
  {db, userId, online, isOpen}: Account,
) {
  const kept = openKeptChunks(storage, userId, isOpen.get);
  /** The file that is going up, or else the last that did. */
  const uploading = observable<{id: string; share: number} | null>(null);
  /** The ids of the files that the server was found to lack. */
  const gone = observable<string[]>([]);

  const download: Download = async (file, index) => {
    if (!online.get()) {
      throw new Refusal('offline');
    }
    return downloadChunk(db, file, index).catch(failure => {
      if (refusalCodeOf(failure) === 'fileGone') {
        gone.set([...gone.get(), file.id]);
      }
      throw failure;
    });
  };
  const open = (file: SealedFile, options?: OpenOptions) =>
    openFile(kept, download, file, options);

  return {
    uploading,
    gone,
    open,
    forget: kept.forget,
    trim: kept.trim,

    seal: (picked: PickedBytes, onProgress: OnProgress) =>
      sealPicked(kept, picked, onProgress),

    /** For another audience. It is sealed anew, so the server cannot tell who has the same file. */
    copy: (file: SealedFile, onProgress: OnProgress) =>
      sealFile(kept, file, open(file, {onProgress})),

    upload: (
      file: SealedFile,
      threadId: string | null,
      throwIfWithdrawn: () => void,
    ) =>
      uploadFile(db, kept, file, {ownerId: userId, threadId}, share => {
        throwIfWithdrawn();
        uploading.set({id: file.id, share});
      }).catch(failure => {
        uploading.set(null);
        throw failure;
      }),
  };
}

export type Files = ReturnType<typeof openFiles>;
