import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import type {FieldProps} from './Field';
import {OptionSheet, type Options} from './OptionSheet';
import {PickerField} from './PickerField';

export function SelectField<Value>({
  label,
  hint,
  error,
  ...choice
}: FieldProps & Options<Value> & {label: string}) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(option => option.value === choice.value);

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        shown={chosen?.label}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet title={label} onClose={() => setOpen(false)} {...choice} />
      )}
    </>
  );
}
