import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {trimmedLengthOf} from '../../../../domain/verification/form';
import {TextField} from '../../../components/TextField';
import type {StepProps} from './steps';

interface ParagraphFieldProps extends StepProps {
  name: 'bio' | 'firstSession';
  most: number;
  label: string;
  placeholder: string;
}

export function ParagraphField({
  control,
  name,
  most,
  ...words
}: ParagraphFieldProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const length = {used: trimmedLengthOf(field.value), most};

  return (
    <TextField
      multiline
      {...words}
      hint={t('profile.length', length)}
      value={field.value}
      onChangeText={field.onChange}
      error={
        length.used > most
          ? t('profile.errors.tooLong', length)
          : fieldState.error?.message
      }
    />
  );
}
