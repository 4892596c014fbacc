import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {textOf} from '../../../domain/core/forms/form';
import {Field} from '../Field';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Layout';
import {PickerField} from '../PickerField';
import {useServices} from '../../context/ServicesContext';
import type {AnswerFieldProps} from './OptionsField';

/** A time of day. The picker opens at the question's placeholder. */
export function TimeField({
  question,
  value,
  onChange,
  label = question.text,
  ...field
}: AnswerFieldProps) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const [open, setOpen] = useState(false);
  const time = textOf(value) || undefined;

  return (
    <Field {...field}>
      <Row gap={4} style={styles.row}>
        <Column grow>
          <PickerField
            label={label}
            shown={time}
            icon={Clock}
            onPress={() => setOpen(true)}
          />
        </Column>
        {time && (
          <IconButton
            icon={X}
            color="muted"
            label={t('forms.clearTime')}
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {open && (
        <DatePicker
          mode="time"
          title={question.text}
          value={time ?? question.placeholder ?? '12:00'}
          onClose={() => setOpen(false)}
          onPick={picked => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-end'}});
