import {useTranslation} from 'react-i18next';
import type {Form} from '../../../../../domain/core/forms/form';
import type {Task} from '../../../../../domain/record/tasks/task';
import {Card} from '../../../../components/Card';
import {Text} from '../../../../components/Text';
import {LinkedText} from '../../../../components/links/LinkedText';
import {FileView} from '../../../sealing/files/FileView';

interface TaskBriefProps {
  form: Form;
  task?: Pick<Task, 'note' | 'file'>;
  /** The therapist's. */
  name: string;
}

/** What there is to read before a task's questions. */
export function TaskBrief({
  form,
  task: {note, file} = {},
  name,
}: TaskBriefProps) {
  const {t} = useTranslation();

  return (
    <>
      {form.text ? <LinkedText>{form.text}</LinkedText> : null}
      {note ? (
        <Card>
          <Text variant="label" color="muted">
            {t('tasks.noteFrom', {name})}
          </Text>
          <LinkedText>{note}</LinkedText>
        </Card>
      ) : null}
      {file && <FileView file={file} />}
    </>
  );
}
