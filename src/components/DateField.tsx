import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {capitalize, useFormat} from '../hooks/useFormat';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';

interface DateFieldProps extends FieldProps {
  label: string;
  value: string;
  min?: string;
  max?: string;
  onChange(date: string): void;
}

export function DateField({
  label,
  hint,
  error,
  onChange,
  ...dates
}: DateFieldProps) {
  const {DatePicker} = useServices();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        shown={capitalize(format.date(dates.value, 'long'))}
        icon={Calendar}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          {...dates}
          title={label}
          onClose={() => setOpen(false)}
          onPick={date => {
            setOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
