import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {isEmptyDraft} from '../../../../../domain/sealing/drafts';
import {TASK_LIBRARY} from '../../../../../domain/sealing/lists';
import {
  assignmentFrom,
  problemWith,
  taskOf,
  writtenIn,
  type Assignment,
} from '../../../../../domain/record/tasks/assignment';
import {TASK_LIMITS} from '../../../../../domain/record/tasks/library';
import {
  MOST_WEEKS,
  usualEndOf,
} from '../../../../../domain/record/tasks/rounds';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {Field} from '../../../../components/Field';
import {Loaded} from '../../../../components/Loaded';
import {Skeleton} from '../../../../components/Skeleton';
import {useDraft} from '../../../../hooks/useDraft';
import {useFormat} from '../../../../hooks/useFormat';
import {useVault} from '../../../../hooks/useVault';
import {serverNow} from '../../../../services/core/clock';
import {draftsOf} from '../../../../services/sealing/drafts';
import {firstNameOf} from '../../../../utils/firstName';
import {showFailure, showSuccess} from '../../../../utils/toast';
import {useFileCopy} from '../../../sealing/files/useFileCopy';
import {TaskGone} from '../TaskGone';
import {useTasks} from '../useTasks';
import {AssignmentFields} from './AssignmentFields';
import {TaskPicker} from './TaskPicker';

/** A choice with nothing typed is not worth coming back to. */
function useDropIfEmpty(name: string) {
  const drafts = draftsOf(useVault());
  useEffect(
    () => () => {
      if (drafts.get(name) && isEmptyDraft(drafts.get(name))) {
        drafts.set(name, null).catch(showFailure);
      }
    },
    [drafts, name],
  );
}

/** Assigns a task, or changes the one that is named. Its `body` and `action` go in a screen or in the call's panel. */
export function useAssigning(
  thread: Thread,
  changedId: string | undefined,
  onDone: () => void,
) {
  const {t} = useTranslation();
  const {language, dateOf} = useFormat();
  const {queue} = useVault();
  const {query, tasks, today, add} = useTasks(thread);
  const {copy, progress} = useFileCopy();
  const draftName = `assignments/${thread.id}/${changedId ?? 'new'}`;
  const [draft, setDraft, submit] = useDraft<Assignment>(draftName);
  const [newId] = useState(() => uuid());
  const [tried, setTried] = useState(false);
  /** What is being saved stays on screen, though its draft has gone. */
  const [saving, setSaving] = useState<Assignment>();
  useDropIfEmpty(draftName);
  const before = tasks.find(
    ({content}) => content.taskId === changedId,
  )?.content;
  const assignment = saving ?? draft ?? (before && assignmentFrom(before));
  const name = firstNameOf(thread.patientName);

  if (draft === undefined) {
    return {body: <Skeleton />};
  }
  if (changedId && !before) {
    return {body: <Loaded query={query}>{() => <TaskGone />}</Loaded>};
  }
  const closed = !isOpen(thread) && (
    <Banner tone="neutral" text={t('assigning.closed', {name})} />
  );
  if (!assignment) {
    return {isPicking: true, body: closed || <TaskPicker onPick={setDraft} />};
  }

  const nextSessionOn = thread.nextSessionAt
    ? dateOf(thread.nextSessionAt)
    : undefined;
  const endsOn =
    assignment.endsOn ?? usualEndOf(assignment.repeat, today, nextSessionOn);
  const occasion = {
    taskId: changedId ?? newId,
    today,
    endsOn,
    language,
    before,
  };
  const problem = tried ? problemWith(assignment, occasion) : undefined;
  const error =
    problem &&
    t(`assigning.problems.${problem}`, {...TASK_LIMITS, weeks: MOST_WEEKS});

  async function save(chosen: Assignment) {
    setSaving(chosen);
    try {
      // A file belongs to one audience, so the library takes a copy.
      const file =
        chosen.keeps && chosen.file ? await copy(chosen.file) : undefined;
      const kept =
        chosen.keeps &&
        (file || !chosen.file) &&
        writtenIn({...chosen, file}).item;
      await submit(id => add(taskOf(chosen, occasion), id));
      if (kept) {
        await queue
          .add({list: TASK_LIBRARY, at: serverNow(), content: kept})
          .catch(showFailure);
      }
      showSuccess(t(before ? 'assigning.changed' : 'assigning.saved'));
      onDone();
    } catch (failure) {
      showFailure(failure);
      setSaving(undefined);
    }
  }

  return {
    body: (
      <>
        {closed}
        <AssignmentFields
          assignment={assignment}
          name={name}
          today={today}
          endsOn={endsOn}
          errors={problem ? {[problem]: error} : {}}
          onChange={changed => setDraft({...assignment, ...changed})}
          onDiscard={() => {
            setDraft(null);
            setTried(false);
          }}
          discardLabel={
            before ? draft && t('assigning.undo') : t('assigning.another')
          }
        />
      </>
    ),
    action: !closed && (
      <>
        {progress}
        {error ? (
          <Field error={problem === 'size' ? error : 'assigning.check'} />
        ) : null}
        <Button
          label={before ? t('common.save') : t('assigning.assignTo', {name})}
          busy={saving !== undefined}
          onPress={() =>
            problemWith(assignment, occasion)
              ? setTried(true)
              : save(assignment)
          }
        />
      </>
    ),
  };
}
