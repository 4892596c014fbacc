import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ofKind, type Entry} from '../../../domain/record/entry';
import {timelineOf} from '../../../domain/record/timeline';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {useRecord} from '../../hooks/useRecord';
import {RecordCourses} from './RecordCourses';
import {Subjects} from './Subjects';
import {EntryCard} from './entries/EntryCard';
import {LastPlan} from './entries/LastPlan';

interface RecordSummaryProps {
  patientId: string;
  onOpen(entry: Entry): void;
  /** Stands between the last note and the diagnoses. */
  children?: ReactNode;
}

/** The scales, the last note and plan, the diagnoses and the goals. */
export function RecordSummary({
  patientId,
  onOpen,
  children,
}: RecordSummaryProps) {
  const {t} = useTranslation();
  const {query, entries, summary, isAllOpen} = useRecord(patientId);
  const {lastNote, plan, diagnoses, goals} = summary;
  const row =
    lastNote && timelineOf([lastNote, ...ofKind(entries, 'addendum')])[0];

  return (
    <>
      <Loaded query={query} skeletonRows={1} />
      <RecordCourses patientId={patientId} onOpen={onOpen} />
      {row && <EntryCard patientId={patientId} row={row} onOpen={onOpen} />}
      {!row && isAllOpen && (
        <ListRow
          icon={NotebookPen}
          title={t('record.none')}
          subtitle={t('record.private')}
        />
      )}
      {plan && plan.note !== lastNote && <LastPlan plan={plan} />}
      {children}
      {query.data && (
        <>
          <Subjects
            patientId={patientId}
            kind="diagnosis"
            entries={diagnoses}
          />
          <Subjects patientId={patientId} kind="goal" entries={goals} />
        </>
      )}
    </>
  );
}
