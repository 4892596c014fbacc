import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {isFinal} from '../../../../domain/record/entry';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {useRecord} from '../../../hooks/useRecord';
import type {Routes, ScreenProps} from '../../../types/routes';
import {useMarkArrivalRead} from '../intake/therapist/useArrivals';
import {AddendumButton} from './AddendumButton';
import {EntryView} from './EntryView';
import {PatientLine} from './PatientLine';
import {useTimeline} from './useTimeline';

/** An entry that can no longer change, and the way to add to it. */
export function RecordEntry({patientId, entryId}: Routes['RecordEntry']) {
  const {t} = useTranslation();
  const {entries, isOpening} = useRecord(patientId);
  const row = useTimeline(entries).rows.find(({id}) => id === entryId);
  const takesAddenda =
    row && isFinal(row.entry.content) && row.entry.content.kind !== 'addendum';
  useMarkArrivalRead(patientId, entryId);

  return (
    <Screen
      title={t('record.title')}
      footer={
        takesAddenda && (
          <AddendumButton patientId={patientId} entry={row.entry} />
        )
      }>
      <PatientLine patientId={patientId} />
      {row && <EntryView patientId={patientId} row={row} />}
      {!row && isOpening && <Skeleton />}
      {!row && !isOpening && (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('sealing.gone')}
          text={t('sealing.goneText')}
        />
      )}
    </Screen>
  );
}

export const RecordEntryScreen = ({route}: ScreenProps<'RecordEntry'>) => (
  <RecordEntry {...route.params} />
);
