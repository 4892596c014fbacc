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

const dateOf = (picked: Date) => formatISO(picked, {representation: 'date'});

/** Android's picker is a dialog of its own. The one on iOS is a view, which needs a sheet. */
export function DatePicker({
  value,
  min,
  max,
  title,
  onPick,
  onClose,
}: DatePickerProps) {
  const {t, i18n} = useTranslation();
  const {isDark, colors} = useTheme();
  const [shown, setShown] = useState(() => parseISO(value));
  const range = {
    value: shown,
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };

  return Platform.OS === 'android' ? (
    <DateTimePicker
      {...range}
      onValueChange={(_, picked) => onPick(dateOf(picked))}
      onDismiss={onClose}
    />
  ) : (
    <Sheet visible title={title} onClose={onClose}>
      <DateTimePicker
        {...range}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, picked) => setShown(picked)}
      />
      <Button label={t('common.done')} onPress={() => onPick(dateOf(shown))} />
    </Sheet>
  );
}
