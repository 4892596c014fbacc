import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {isEmptyDraft} from '../../../../../domain/sealing/drafts';
import {formIn} from '../../../../../domain/record/tasks/task';
import {carriedOver} from '../../../../../domain/record/tasks/worksheets';
import {Loaded} from '../../../../components/Loaded';
import {Screen} from '../../../../components/Screen';
import {Skeleton} from '../../../../components/Skeleton';
import {useDraft} from '../../../../hooks/useDraft';
import {useFormat} from '../../../../hooks/useFormat';
import type {ScreenProps} from '../../../../types/routes';
import {WithThread} from '../../../sealing/items/WithThread';
import {TaskGone} from '../TaskGone';
import {DoTask} from './DoTask';
import {answerDraftNameOf, type AnswerDraft} from './useAnswerDrafts';
import {useWeek} from './useWeek';

function Task({thread, taskId}: {thread: Thread; taskId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {query, tasks, week, sent, isOutdated} = useWeek(thread);
  const [draft, setDraft, submit] = useDraft<AnswerDraft>(
    answerDraftNameOf(thread.id, taskId),
  );
  /** What is being sent stays on screen, though its draft has gone. */
  const [leaving, setLeaving] = useState<AnswerDraft>();
  const version = tasks.find(({content}) => content.taskId === taskId);
  const begun = isEmptyDraft(draft) ? undefined : draft;
  const language = begun?.language ?? format.language;
  const last = sent.opened.find(({content}) => content.taskId === taskId);
  // The answers stay when the therapist changes an instruction's words.
  const latest = version && {
    taskId,
    versionId: version.id,
    taskKind: version.content.kind,
    form: formIn(version.content, language),
    language,
    answers: draft?.answers ?? (last ? carriedOver(last.content) : {}),
  };
  const answer = leaving ?? latest ?? begun;
  const name = thread.therapistName;

  if (draft === undefined || !answer) {
    return (
      <Screen title={t('tasks.one')}>
        {draft === undefined ? (
          <Skeleton />
        ) : (
          <Loaded query={query}>{() => <TaskGone />}</Loaded>
        )}
      </Screen>
    );
  }

  function obstacle() {
    if (!isOpen(thread)) {
      return t('tasks.closed');
    }
    return isOutdated(version) ? t('tasks.newKey', {name}) : undefined;
  }

  // A draft can outlive its round, or an answer sent from another phone.
  function remark() {
    const listed = week.find(({task}) => task.taskId === taskId);
    if (!listed) {
      return t('tasks.over');
    }
    return listed.progress.isDone ? t('tasks.alreadyDone') : undefined;
  }

  return (
    <DoTask
      thread={thread}
      answer={answer}
      task={version?.content}
      remark={leaving || query.data === undefined ? undefined : remark()}
      obstacle={obstacle()}
      onChange={answers => setDraft({...answer, answers})}
      onDiscard={begun ? () => setDraft(null) : undefined}
      onSend={async content => {
        let answerId = '';
        setLeaving(answer);
        await submit(id => sent.add(content, (answerId = id))).catch(
          failure => {
            setLeaving(undefined);
            throw failure;
          },
        );
        return answerId;
      }}
    />
  );
}

export function TaskScreen({route}: ScreenProps<'Task'>) {
  const {t} = useTranslation();
  const {threadId, taskId} = route.params;

  return (
    <WithThread threadId={threadId} title={t('tasks.one')}>
      {thread => <Task key={taskId} thread={thread} taskId={taskId} />}
    </WithThread>
  );
}
