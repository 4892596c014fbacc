import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {packsInto} from '../../../../../domain/core/packing';
import type {Answers} from '../../../../../domain/core/forms/form';
import type {Thread} from '../../../../../domain/messages/thread';
import {
  PACKED_BYTES,
  hasOwnForm,
  type Task,
  type TaskAnswer,
} from '../../../../../domain/record/tasks/task';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {Field} from '../../../../components/Field';
import {IconLine} from '../../../../components/IconLine';
import {PageTitle} from '../../../../components/PageTitle';
import {Screen} from '../../../../components/Screen';
import {useFormat} from '../../../../hooks/useFormat';
import {useThisScreen} from '../../../../hooks/useThisScreen';
import {serverNow} from '../../../../services/core/clock';
import {firstNameOf} from '../../../../utils/firstName';
import {showFailure, showSuccess} from '../../../../utils/toast';
import {AnswersCrisisCheck} from '../../../../components/forms/AnswersCrisisCheck';
import {FormFields} from '../../../../components/forms/FormFields';
import {useAnswerReader} from '../../../../components/forms/useAnswerReader';
import {CopyNotice} from '../../intake/patient/CopyNotice';
import {ScaleNotice} from '../../scales/ScaleNotice';
import {DiscardSheet} from '../../../sealing/items/DiscardSheet';
import {useAskToSaveCode} from '../../../sealing/keys/KeyReminder';
import {TaskBrief} from './TaskBrief';
import type {AnswerDraft} from './useAnswerDrafts';

interface DoTaskProps {
  thread: Thread;
  answer: AnswerDraft;
  task?: Task;
  /** Why it is not asked for, though it can still be sent. */
  remark?: string;
  /** Why it cannot be sent, whatever the answers. */
  obstacle?: string;
  onChange(answers: Answers): void;
  /** Given once there is something to discard. */
  onDiscard?(): void;
  /** Gives the answer's id. */
  onSend(answer: TaskAnswer): Promise<string>;
}

/** A task's form on one page. Nothing of it leaves the phone until the patient sends it. */
export function DoTask({
  thread,
  answer,
  task,
  remark,
  obstacle,
  onChange,
  onDiscard,
  onSend,
}: DoTaskProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const screen = useThisScreen();
  const askToSaveCode = useAskToSaveCode();
  const [asking, setAsking] = useState<'send' | 'discard'>();
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const {taskId, versionId, taskKind, form, answers: typed} = answer;
  const {answers, problem: mistake} = useAnswerReader()(form.questions, typed);
  const name = firstNameOf(thread.therapistName);
  const fields = {questions: form.questions, answers: typed};
  const stopAsking = () => setAsking(undefined);
  const toSend = (): TaskAnswer => ({
    taskId,
    versionId,
    taskKind,
    form,
    answers,
    doneOn: format.dateOf(serverNow()),
    doneAt: serverNow(),
  });

  function problem() {
    if (mistake) {
      return mistake;
    }
    if (hasOwnForm(taskKind) && Object.keys(answers).length === 0) {
      return t('tasks.blank');
    }
    return packsInto(toSend(), PACKED_BYTES.answer)
      ? undefined
      : t('tasks.answerTooLong');
  }

  function askToSend() {
    const isWrong = problem() !== undefined;
    setTried(isWrong);
    setAsking(isWrong ? undefined : 'send');
  }

  async function send() {
    stopAsking();
    setBusy(true);
    try {
      const answerId = await onSend(toSend());
      askToSaveCode();
      if (taskKind === 'scale') {
        screen.replaceWith('TaskAnswer', {threadId: thread.id, answerId});
      } else {
        showSuccess(t('tasks.thanks'));
        screen.close();
      }
    } catch (failure) {
      showFailure(failure);
      setBusy(false);
    }
  }

  const caveat = obstacle ?? remark;
  const error = tried && problem();
  return (
    <Screen
      title={t('tasks.one')}
      footer={
        !obstacle && (
          <>
            {error ? <Field error={error} /> : null}
            <Button
              label={t(
                hasOwnForm(taskKind) ? 'tasks.sendTo' : 'tasks.markDone',
                {name},
              )}
              busy={busy}
              onPress={askToSend}
            />
          </>
        )
      }>
      <PageTitle>{form.title}</PageTitle>
      {caveat ? <Banner tone="neutral" text={caveat} /> : null}
      {taskKind === 'scale' && !obstacle && <ScaleNotice />}
      <TaskBrief form={form} task={task} name={name} />
      <AnswersCrisisCheck {...fields} />
      <FormFields
        {...fields}
        tried={tried}
        marksOptional={
          !hasOwnForm(taskKind) || form.questions.some(({required}) => required)
        }
        onChange={onChange}
      />
      {!obstacle && <Field hint={t('tasks.private', {name})} />}
      {onDiscard && !busy && (
        <>
          <Button
            variant="outline"
            label={t('forms.later')}
            onPress={screen.close}
          />
          <Button
            variant="text"
            label={t('tasks.discard')}
            onPress={() => setAsking('discard')}
          />
        </>
      )}
      <ConfirmSheet
        visible={asking === 'send' && !obstacle}
        title={t('tasks.sendTitle', {name})}
        text={t('tasks.sendText')}
        confirm={{label: t('tasks.send'), onPress: send}}
        closeLabel={t('tasks.notYet')}
        onClose={stopAsking}>
        <CopyNotice name={name} />
        <IconLine icon={Clock} variant="small" color="muted">
          {t('intake.notWatched')}
        </IconLine>
      </ConfirmSheet>
      <DiscardSheet
        visible={asking === 'discard'}
        onDiscard={() => onDiscard?.()}
        onClose={stopAsking}
      />
    </Screen>
  );
}
