import {useTranslation} from 'react-i18next';
import {DAY} from '../../../../../domain/core/time';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import type {OpenedItem} from '../../../../../domain/sealing/changes';
import type {TaskAnswer} from '../../../../../domain/record/tasks/task';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {NextPage} from '../../../../components/ListScreen';
import {Loaded} from '../../../../components/Loaded';
import {PageTitle} from '../../../../components/PageTitle';
import {Screen} from '../../../../components/Screen';
import {useFormat} from '../../../../hooks/useFormat';
import {useBackTo} from '../../../../hooks/useSealedList';
import {useThisScreen} from '../../../../hooks/useThisScreen';
import type {ScreenProps} from '../../../../types/routes';
import {firstNameOf} from '../../../../utils/firstName';
import {FilledFormView} from '../../../../components/forms/FilledFormView';
import {ScaleResult} from '../../scales/ScaleResult';
import {RefusedChange} from '../../../sealing/items/RefusedChange';
import {WithThread} from '../../../sealing/items/WithThread';
import {TaskGone} from '../TaskGone';
import {TaskBrief} from './TaskBrief';
import {useWeek} from './useWeek';

/** How far before a scale's answer its course is drawn from. */
const COURSE_SPAN = 365 * DAY;

type Sent = OpenedItem<TaskAnswer>;

const sentFormOf = ({at, content}: Sent) => ({...content, sentAt: at});

function neededFrom(item: Sent | undefined) {
  if (!item) {
    return -Infinity;
  }
  return item.content.taskKind === 'scale' ? item.at - COURSE_SPAN : Infinity;
}

function Answer({thread, answerId}: {thread: Thread; answerId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const screen = useThisScreen();
  const {sent, tasks, week} = useWeek(thread);
  const item = sent.opened.find(({id}) => id === answerId);
  const isAllRead = useBackTo(sent, neededFrom(item));
  const name = firstNameOf(thread.therapistName);

  if (!item) {
    return (
      <Screen title={t('tasks.one')}>
        <Loaded query={sent.query}>
          {() => (isAllRead ? <TaskGone /> : <NextPage />)}
        </Loaded>
      </Screen>
    );
  }
  const {taskId, taskKind, form, answers} = item.content;
  const isScale = taskKind === 'scale';
  const isRefused = item.state === 'refused';
  const canRepeat = !isScale && week.some(({task}) => task.taskId === taskId);

  return (
    <Screen
      title={t('tasks.one')}
      footer={
        canRepeat ? (
          <Button
            variant="outline"
            label={t('tasks.again')}
            onPress={() =>
              screen.replaceWith('Task', {threadId: thread.id, taskId})
            }
          />
        ) : (
          <Button
            variant="outline"
            label={t('common.close')}
            onPress={screen.close}
          />
        )
      }>
      <PageTitle>{form.title}</PageTitle>
      {item.state === 'queued' && (
        <Banner tone="neutral" text={t('intake.queued', {name})} />
      )}
      {item.state === 'sent' && (
        <Banner
          tone="success"
          text={t('intake.sent.intake', {
            name,
            ...format.moment(item.at, 'withYear'),
          })}
        />
      )}
      {isRefused && !isOpen(thread) && (
        <Banner tone="neutral" text={t('tasks.closed')} />
      )}
      <RefusedChange item={item} />
      {isScale ? (
        <ScaleResult
          filled={sentFormOf(item)}
          sent={sent.opened.map(sentFormOf)}
          isRefused={isRefused}
        />
      ) : (
        <TaskBrief
          form={form}
          task={tasks.find(({content}) => content.taskId === taskId)?.content}
          name={name}
        />
      )}
      {Object.keys(answers).length > 0 && (
        <Card>
          <FilledFormView
            filled={{form: {...form, text: isScale ? form.text : ''}, answers}}
          />
        </Card>
      )}
    </Screen>
  );
}

export function TaskAnswerScreen({route}: ScreenProps<'TaskAnswer'>) {
  const {t} = useTranslation();
  const {threadId, answerId} = route.params;

  return (
    <WithThread toRead threadId={threadId} title={t('tasks.one')}>
      {thread => <Answer thread={thread} answerId={answerId} />}
    </WithThread>
  );
}
