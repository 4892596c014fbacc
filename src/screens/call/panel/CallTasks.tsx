import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../domain/messages/thread';
import {Button} from '../../../components/Button';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {useRecord} from '../../../hooks/useRecord';
import {useThread} from '../../../hooks/useThreads';
import {RecordGaps} from '../../record/RecordNotices';
import {EntryCard} from '../../record/entries/EntryCard';
import {EntryView} from '../../record/entries/EntryView';
import {useTimeline} from '../../record/entries/useTimeline';
import {AssignedTasks} from '../../record/tasks/therapist/AssignedTasks';
import {useAssigning} from '../../record/tasks/therapist/useAssigning';
import {PanelPage} from './PanelPage';

/** The rest are in the record, one tab away. */
const ANSWERS_SHOWN = 10;

interface AssignProps {
  thread: Thread;
  taskId?: string;
  onBack(): void;
}

function Assign({thread, taskId, onBack}: AssignProps) {
  const {t} = useTranslation();
  const {body, action, isPicking} = useAssigning(thread, taskId, onBack);

  return (
    <PanelPage
      key={String(isPicking)}
      back={{label: t('assigning.back'), onPress: onBack}}>
      {body}
      {action}
    </PanelPage>
  );
}

function Tasks({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const {patientId} = thread;
  const [open, setOpen] = useState<{taskId?: string} | {entryId: string}>();
  const answers = useTimeline(useRecord(patientId).entries).rows.filter(
    ({entry}) => entry.content.kind === 'answer',
  );
  const close = () => setOpen(undefined);

  if (open && 'entryId' in open) {
    const row = answers.find(({id}) => id === open.entryId);
    return (
      <PanelPage
        key={open.entryId}
        back={{label: t('assigning.back'), onPress: close}}>
        {row && <EntryView patientId={patientId} row={row} />}
      </PanelPage>
    );
  }
  if (open) {
    return <Assign thread={thread} {...open} onBack={close} />;
  }
  return (
    <PanelPage>
      {isOpen(thread) && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('assigning.assign')}
          onPress={() => setOpen({})}
        />
      )}
      <RecordGaps patientId={patientId} />
      <AssignedTasks thread={thread} onChange={taskId => setOpen({taskId})} />
      {answers.length > 0 && <Section title={t('assigning.answers')} />}
      {answers.slice(0, ANSWERS_SHOWN).map(row => (
        <EntryCard
          key={row.id}
          patientId={patientId}
          row={row}
          onOpen={({id}) => setOpen({entryId: id})}
        />
      ))}
    </PanelPage>
  );
}

/** The patient's tasks and latest answers. Assigning and reading happen in their place, so the video stays. */
export function CallTasks({threadId}: {threadId: string}) {
  const query = useThread(threadId);

  return query.data ? (
    <Tasks thread={query.data} />
  ) : (
    <PanelPage>
      <Loaded query={query} skeletonRows={1} />
    </PanelPage>
  );
}
