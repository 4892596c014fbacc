import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {OpenedItem} from '../../../../../domain/sealing/changes';
import type {TaskAnswer} from '../../../../../domain/record/tasks/task';
import {ListRow} from '../../../../components/ListRow';
import {useFormat} from '../../../../hooks/useFormat';
import {lookOf} from '../looks';

interface AnswerRowProps {
  threadId: string;
  item: OpenedItem<TaskAnswer>;
}

/** Something that the patient has sent, or tried to. */
export function AnswerRow({threadId, item}: AnswerRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {id: answerId, at, state, content} = item;

  return (
    <ListRow
      {...lookOf(content.taskKind, content.form.id)}
      {...(state === 'refused' && {tone: 'danger'})}
      title={content.form.title}
      subtitle={
        state === 'queued' || state === 'refused'
          ? t(`intake.states.${state}`)
          : format.dateAndTime(at, 'short')
      }
      onPress={() => navigation.navigate('TaskAnswer', {threadId, answerId})}
    />
  );
}
