import type {SealedFile} from '../../../../domain/core/files/file';
import {ofKind} from '../../../../domain/record/entry';
import {useServices} from '../../../context/ServicesContext';
import {useIsShown} from '../../../hooks/useIsShown';
import {pdfNameOf, usePdf} from '../../../hooks/usePdf';
import type {NamedContent} from '../../../services/device/files';
import {onlyIf, type Contents} from '../../../services/core/documents/document';
import {
  readPatients,
  readRecord,
} from '../../../services/record/clinicalRecord';
import {recordContents} from './recordContents';
import {useWording, type Wording} from './useWording';

const indexOf = (
  rows: string[][],
  locked: number,
  {t, letterhead}: Wording,
): Contents => ({
  ...letterhead,
  title: t('documents.archive.title'),
  subject: '',
  blocks: [
    {kind: 'title', text: t('documents.archive.title')},
    ...onlyIf(locked, {
      kind: 'notice',
      text: t('documents.record.locked', {count: locked}),
    }),
    {
      kind: 'table',
      columns: [
        {title: t('documents.archive.patient'), share: 0.3},
        {title: t('documents.archive.file'), share: 0.39},
        {title: t('documents.record.entries'), share: 0.12, alignRight: true},
        {title: t('documents.columns.state'), share: 0.19},
      ],
      rows,
    },
  ],
});

/** Gives a way to make an archive's entries: every patient's full record and an index, and the files that they list. It stops once its screen is closed. */
export function useArchive() {
  const wording = useWording();
  const {t} = wording;
  const services = useServices();
  const makePdf = usePdf();
  const isShown = useIsShown();

  return async (onProgress: (done: number, total: number) => void) => {
    const entries: NamedContent[] = [];
    const files: SealedFile[] = [];
    const patients = await readPatients(services);
    const rows: string[][] = [];
    let locked = 0;
    for (const [at, patient] of patients.entries()) {
      if (!isShown()) {
        return undefined;
      }
      onProgress(at, patients.length);
      const record = await readRecord(services, patient);
      // The number keeps two patients of one name apart.
      const name = pdfNameOf(`${at + 1}`.padStart(3, '0'), patient.patientName);
      entries.push({
        ...(await makePdf(recordContents(record, 'full', wording))),
        name: `${t('documents.archive.folder')}/${name}`,
      });
      files.push(
        ...ofKind(record.entries, 'file').map(({content}) => content.file),
      );
      locked += record.locked;
      rows.push([
        patient.patientName,
        name,
        `${record.entries.length}`,
        record.locked
          ? t('documents.archive.lacking', {number: record.locked})
          : t('documents.archive.whole'),
      ]);
    }
    onProgress(patients.length, patients.length);
    entries.push(await makePdf(indexOf(rows, locked, wording)));
    return {entries, files, unreadable: locked};
  };
}
