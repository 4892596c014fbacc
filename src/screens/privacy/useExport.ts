import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SealedFile} from '../../../domain/core/files/file';
import {useServices} from '../../context/ServicesContext';
import type {NamedContent} from '../../services/device/files';
import {zipOf} from '../../services/core/documents/zip';
import {annexesOf} from '../../services/sealing/files/annexes';
import {gatherExport} from '../../services/privacy/exportData';
import {useRecordExportMutation} from '../../store/privacy';
import {useFormat} from '../../hooks/useFormat';
import {useIsShown} from '../../hooks/useIsShown';
import {useShareFile} from '../../hooks/useShareFile';
import {useOnline} from '../../hooks/useOnline';
import {useSide} from '../../hooks/useUser';
import {useVault} from '../../hooks/useVault';
import {serverNow} from '../../services/core/clock';
import {useArchive} from '../record/documents/useArchive';

type ExportState =
  | {step: 'idle' | 'dismissed'}
  | {step: 'gathering' | 'addingFiles'; percent: number}
  | {step: 'writing'; done: number; total: number}
  | {step: 'shared'; unreadable: number; missing: number; onlyRecords: boolean}
  | {step: 'failed'; failure: unknown};

/** A therapist gets an archive that holds their data, and so does a patient who has photos or PDFs. The file is never put in the store or in state: it lives only until it is shared. */
export function useExport() {
  const {t} = useTranslation();
  const services = useServices();
  const vault = useVault();
  const isShown = useIsShown();
  const format = useFormat();
  const shareFile = useShareFile();
  const online = useOnline();
  const side = useSide();
  const makeArchive = useArchive();
  const [recordExport] = useRecordExportMutation();
  const [state, setState] = useState<ExportState>({step: 'idle'});

  const nameOf = (extension: string) =>
    `amaina-${format.dateOf(serverNow())}.${extension}`;

  async function gather() {
    const show = (share: number) =>
      setState({step: 'gathering', percent: Math.round(100 * share)});
    show(0);
    if (online) {
      const {text, ...counts} = await gatherExport(services, show);
      const name = nameOf('json');
      return {...counts, file: {name, mimeType: 'application/json', text}};
    }
  }

  function archiveOf(entries: NamedContent[], files: SealedFile[]) {
    let shown: number | undefined;
    const annexes = annexesOf(vault.files, files, {
      folder: t('files.export.folder'),
      missingList: t('files.export.missingList'),
      online,
      onProgress(share) {
        const percent = Math.floor(100 * share);
        if (!isShown()) {
          throw new Error('The screen was closed');
        }
        if (percent !== shown) {
          setState({step: 'addingFiles', percent: (shown = percent)});
        }
      },
    });
    const pour = zipOf([...entries, ...annexes.entries], serverNow());
    return {
      file: {name: nameOf('zip'), mimeType: 'application/zip', pour},
      missing: annexes.missing,
    };
  }

  async function run(): Promise<ExportState> {
    const data = await gather();
    const records =
      side === 'therapist'
        ? await makeArchive((done, total) =>
            setState({step: 'writing', done, total}),
          )
        : {entries: [], files: [], unreadable: 0};
    if (!records) {
      return {step: 'dismissed'};
    }
    const entries = [...records.entries, ...(data ? [data.file] : [])];
    const files = [...(data?.files ?? []), ...records.files];
    const {file, missing} =
      data && side === 'patient' && files.length === 0
        ? {file: data.file, missing: []}
        : archiveOf(entries, files);
    if (entries.length === 0 || !(await shareFile(file))) {
      return {step: 'dismissed'};
    }
    if (data) {
      await recordExport({notesUpTo: data.notesUpTo}).unwrap();
    }
    const {unreadable} = data ?? records;
    return {
      step: 'shared',
      unreadable,
      missing: missing.length,
      onlyRecords: !data,
    };
  }

  return {
    state,
    start: () =>
      run().then(setState, failure => setState({step: 'failed', failure})),
  };
}
