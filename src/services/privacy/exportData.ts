import type {z} from 'zod';
import {replacingFiles, type SealedFile} from '../../../domain/core/files/file';
import {
  EXPORT_SECTIONS,
  exportText,
  readExportPageCall,
  THREAD_SECTIONS,
  type ExportedDocument,
} from '../../../domain/privacy/export';
import type {CollectionName} from '../../../domain/privacy/inventory';
import {scoreIn} from '../../../domain/record/scales/score';
import {isSealed, type SealedName} from '../../../domain/sealing/collections';
import {isPairList, listIn} from '../../../domain/sealing/lists';
import {openItem, storedItemOf} from '../../../domain/sealing/storedItem';
import type {Thread} from '../../../domain/messages/thread';
import type {CredentialDocument} from '../../../domain/verification/documents';
import {callServer} from '../core/backend';
import {annexNameOf} from '../sealing/files/annexes';
import {downloadDocument} from '../verification/profileFiles';
import type {Services} from '../core/services';
import {allPairKeys} from '../sealing/pair';
import {fetchPeerKeys} from '../sealing/peers';
import {vaultOf} from '../sealing/vault';
import {serverNow} from '../core/clock';

interface DataExport {
  text: string;
  /** The files that its items carry. The text names each as an archive does. */
  files: SealedFile[];
  /** Items that no key on this phone opens. They are in the file, still sealed. */
  unreadable: number;
  notesUpTo: number;
}

type Source = z.input<typeof readExportPageCall.input>['source'];

async function readAll(
  services: Services,
  source: Source,
  after: string | null = null,
): Promise<ExportedDocument[]> {
  const {documents, next} = await callServer(
    services.backend,
    readExportPageCall,
    {source, after},
  );
  return next
    ? documents.concat(await readAll(services, source, next))
    : documents;
}

/** What was written on this phone and has not reached the server. */
async function readUnsent(
  services: Services,
  noteFile: (file: SealedFile) => unknown,
) {
  const {queue, storage} = vaultOf(services);
  const names = await storage.namesIn('drafts');
  return {
    unsent: queue.changes.get().map(({list, at, content}) => ({
      ...list,
      at,
      content: replacingFiles(content, noteFile),
    })),
    drafts: await Promise.all(
      names.map(async name => ({
        name,
        content: replacingFiles(await storage.read(name), noteFile),
      })),
    ),
  };
}

/**
 * All that is the signed-in person's, unsealed here. Any failure fails the
 * whole, so a file is never partial. It is built in memory, and five full-size
 * credential files make it about 70 MB.
 */
export async function gatherExport(
  services: Services,
  onProgress: (share: number) => void,
): Promise<DataExport> {
  const vault = vaultOf(services);
  const {userId, keyring} = vault;
  const peerKeys = new Map<string, string[]>();
  const files: SealedFile[] = [];
  let unreadable = 0;

  /** A file goes beside the text, which has its name there in place of its key. */
  function noteFile(file: SealedFile) {
    files.push(file);
    const {name, type, size} = file;
    return {name, type, size, savedAs: annexNameOf(file)};
  }

  async function keysWith(peerId: string) {
    const keys = peerKeys.get(peerId) ?? (await fetchPeerKeys(vault, peerId));
    peerKeys.set(peerId, keys);
    return allPairKeys(keyring, keys);
  }

  /** A document names the people it belongs to, unless its thread does. */
  async function unsealed(
    collection: SealedName,
    document: ExportedDocument,
    parties = document,
  ) {
    const list = listIn(
      collection,
      parties as ExportedDocument & Thread,
      userId,
    );
    const keys = isPairList(list)
      ? await keysWith(list.peerId)
      : keyring.held();
    const {content} = openItem(keys, list, storedItemOf(collection, document));
    if (!content) {
      unreadable++;
      return {...document, content};
    }
    return {
      ...document,
      content: replacingFiles(content, noteFile),
      score: scoreIn(content),
      sealed: undefined,
      revisions: undefined,
    };
  }

  async function withParts(thread: ExportedDocument) {
    const parts: Record<string, ExportedDocument[]> = {};
    for (const section of THREAD_SECTIONS) {
      const part: ExportedDocument[] = (parts[section] = []);
      for (const found of await readAll(services, {
        section,
        threadId: thread.id,
      })) {
        part.push(
          isSealed(section) ? await unsealed(section, found, thread) : found,
        );
      }
    }
    return {...thread, ...parts};
  }

  /** An upload that broke, or a file that is being discarded, has nothing whole to give. */
  const withBytes = async (file: ExportedDocument) => ({
    ...file,
    base64: file.discardAt
      ? null
      : await downloadDocument(
          services,
          userId,
          file.document as CredentialDocument,
          () => {},
        ),
  });

  async function complete(section: CollectionName, document: ExportedDocument) {
    switch (section) {
      case 'threads':
        return withParts(document);
      case 'credentialFiles':
        return withBytes(document);
      default:
        return isSealed(section) ? unsealed(section, document) : document;
    }
  }

  // First, so that a change which is sent meanwhile is in one place or both, never in neither.
  const onThisPhone = await readUnsent(services, noteFile);
  const data: Record<string, ExportedDocument[]> = {};
  for (const [index, section] of EXPORT_SECTIONS.entries()) {
    onProgress(index / EXPORT_SECTIONS.length);
    const stored = await readAll(services, {section});
    const done: ExportedDocument[] = [];
    for (const document of stored) {
      done.push(await complete(section, document));
      onProgress(
        (index + done.length / stored.length) / EXPORT_SECTIONS.length,
      );
    }
    if (done.length > 0) {
      data[section] = done;
    }
  }

  // A phone that still waits for its code has not really exported the notes, so their author cannot leave yet.
  const notes =
    keyring.state.get().status === 'ready' ? (data.clinicalNotes ?? []) : [];
  return {
    text: exportText({
      format: 'amaina-export/1',
      exportedAt: serverNow(),
      ...data,
      onThisPhone,
    }),
    files,
    unreadable,
    notesUpTo: notes.reduce(
      (latest, {updatedAt}) => Math.max(latest, Number(updatedAt)),
      0,
    ),
  };
}
