import DateTimePicker from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {useTheme} from '../context/ThemeContext';
import type {DatePickerProps} from '../services/services';

const MODES = {
  date: {
    display: 'inline',
    read: (date: string) => parseISO(date),
    write: (picked: Date) => formatISO(picked, {representation: 'date'}),
  },
  time: {
    display: 'spinner',
    // Any date will do on which no clock changes.
    read: (time: string) => parseISO(`2025-01-15T${time}`),
    write: (picked: Date) =>
      formatISO(picked, {representation: 'time'}).slice(0, 5),
  },
} as const;

/** Android's picker is a dialog of its own. The one on iOS is a view, which needs a sheet. */
export function DatePicker({
  mode = 'date',
  value,
  min,
  max,
  title,
  onPick,
  onClose,
}: DatePickerProps) {
  const {t, i18n} = useTranslation();
  const {isDark, colors} = useTheme();
  const {display, read, write} = MODES[mode];
  const [shown, setShown] = useState(() => read(value));
  const range = {
    mode,
    value: shown,
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };

  return Platform.OS === 'android' ? (
    <DateTimePicker
      {...range}
      is24Hour
      onValueChange={(_, picked) => onPick(write(picked))}
      onDismiss={onClose}
    />
  ) : (
    <Sheet visible title={title} onClose={onClose}>
      <DateTimePicker
        {...range}
        display={display}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, picked) => setShown(picked)}
      />
      <Button label={t('common.done')} onPress={() => onPick(write(shown))} />
    </Sheet>
  );
}
