import {useTranslation} from 'react-i18next';
import type {SealedFile} from '../../../../../domain/core/files/file';
import {TASK_LIMITS} from '../../../../../domain/record/tasks/library';
import type {TaskKind} from '../../../../../domain/record/tasks/task';
import {TextField} from '../../../../components/TextField';
import {useTheme} from '../../../../context/ThemeContext';
import {useLengthLimit} from '../../../../hooks/useLengthLimit';
import {FileField} from '../../../sealing/files/FileField';

interface Written {
  title: string;
  text: string;
  file?: SealedFile;
}

interface TextFieldsProps extends Written {
  kind: TaskKind;
  /** Beside a form that has its own title, the text is only a note. */
  noteLabel?: string;
  errors: Partial<Record<keyof Written, string>>;
  onChange(written: Written): void;
}

/** A task's file, title and text, for one patient or for the library. */
export function TextFields({
  kind,
  noteLabel,
  errors,
  onChange,
  ...written
}: TextFieldsProps) {
  const {t} = useTranslation();
  const {roomForText} = useTheme();
  const {title, text, file} = written;
  const titleLimit = useLengthLimit(title, TASK_LIMITS.title);
  const textLimit = useLengthLimit(text, TASK_LIMITS.text);

  return (
    <>
      {kind === 'file' && (
        <FileField
          label={t('tasks.kinds.file')}
          error={errors.file}
          value={file}
          onChange={picked =>
            onChange({
              ...written,
              file: picked,
              title: title || (picked?.name ?? ''),
            })
          }
        />
      )}
      {noteLabel ? null : (
        <TextField
          label={t('assigning.name')}
          hint={titleLimit.counter}
          error={titleLimit.error ?? errors.title}
          value={title}
          onChangeText={typed => onChange({...written, title: typed})}
        />
      )}
      <TextField
        multiline
        label={noteLabel ?? t('assigning.text')}
        hint={textLimit.counter}
        error={textLimit.error}
        value={text}
        onChangeText={typed => onChange({...written, text: typed})}
        style={{minHeight: roomForText(94)}}
      />
    </>
  );
}
