import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../../domain/messages/thread';
import {Screen} from '../../../../components/Screen';
import {useThisScreen} from '../../../../hooks/useThisScreen';
import type {ScreenProps} from '../../../../types/routes';
import {WithThread} from '../../../sealing/items/WithThread';
import {useAssigning} from './useAssigning';

interface AssignTaskProps {
  thread: Thread;
  taskId?: string;
  title: string;
}

function AssignTask({thread, taskId, title}: AssignTaskProps) {
  const {body, action, isPicking} = useAssigning(
    thread,
    taskId,
    useThisScreen().close,
  );

  return (
    // A new key scrolls to the top.
    <Screen key={String(isPicking)} title={title} footer={action}>
      {body}
    </Screen>
  );
}

export function AssignTaskScreen({route}: ScreenProps<'AssignTask'>) {
  const {t} = useTranslation();
  const {threadId, taskId} = route.params;
  const title = t(taskId ? 'assigning.changeTitle' : 'assigning.title');

  return (
    <WithThread threadId={threadId} title={title}>
      {thread => <AssignTask thread={thread} taskId={taskId} title={title} />}
    </WithThread>
  );
}
