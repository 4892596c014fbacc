import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../../domain/messages/thread';
import {formIn, hasOwnForm} from '../../../../../domain/record/tasks/task';
import {ListRow} from '../../../../components/ListRow';
import {useFileWords} from '../../../../hooks/useFileWords';
import {capitalize, useFormat} from '../../../../hooks/useFormat';
import {lookOf} from '../looks';
import {useTaskWords} from '../useTaskWords';
import {useAnswerDrafts} from './useAnswerDrafts';
import type {TaskWeek} from './useWeek';

type Listed = TaskWeek['week'][number];

/** A row for each of this week's tasks, with the finished ones last. None counts what was missed. */
export function useWeekRows(
  {id: threadId}: Thread,
  {week, sent, today}: TaskWeek,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {language} = useFormat();
  const words = useTaskWords(today);
  const fileWords = useFileWords();
  const drafts = useAnswerDrafts(threadId);

  function toDo({task, progress: {done, target, to}}: Listed) {
    if (task.schedule.repeat === 'daily') {
      return [words.rhythm(task.schedule), t('tasks.whenever')];
    }
    const due = to < today ? t('tasks.whenever') : words.until(to);
    if (target > 1) {
      return [
        done > 0
          ? t('tasks.tally', {done, target})
          : t('tasks.rhythms.once', {count: target}),
        due,
      ];
    }
    if (hasOwnForm(task.kind)) {
      return [words.size(formIn(task, language))];
    }
    return [task.file && fileWords.facts(task.file), due];
  }

  function rowOf(listed: Listed) {
    const {task, progress} = listed;
    const {taskId} = task;
    const isBegun = drafts.some(draft => draft.taskId === taskId);
    const answer =
      progress.isDone && !isBegun
        ? sent.opened.find(({content}) => content.taskId === taskId)
        : undefined;
    const done = answer && [
      answer.state === 'queued'
        ? t('intake.states.queued')
        : words.doneOn(progress.lastDoneOn ?? today),
    ];
    const parts = isBegun ? [t('tasks.begun')] : (done ?? toDo(listed));

    return (
      <ListRow
        key={taskId}
        {...(answer
          ? {icon: Check, tone: 'success'}
          : lookOf(task.kind, task.wordings[0].form.id))}
        title={formIn(task, language).title}
        subtitle={capitalize(parts.filter(Boolean).join(' · '))}
        onPress={() =>
          answer
            ? navigation.navigate('TaskAnswer', {threadId, answerId: answer.id})
            : navigation.navigate('Task', {threadId, taskId})
        }
      />
    );
  }

  return [
    ...week.filter(({progress}) => !progress.isDone),
    ...week.filter(({progress}) => progress.isDone),
  ].map(rowOf);
}
