import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {useTheme} from '../context/ThemeContext';
import type {DatePickerProps} from '../services/device/datePicker';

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

const rangeOf = ({min, max}: DatePickerProps) => ({
  minimumDate: min ? parseISO(min) : undefined,
  maximumDate: max ? parseISO(max) : undefined,
});

function AndroidDialog(props: DatePickerProps) {
  const {mode = 'date', value, onPick, onClose} = props;
  const pick = useEffectEvent((picked: Date) =>
    onPick(MODES[mode].write(picked)),
  );
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...rangeOf(props),
      mode,
      value: MODES[mode].read(value),
      is24Hour: true,
      onValueChange: (_, picked) => pick(picked),
      onDismiss: onClose,
    }),
  );

  // Once only: opening it again would undo a choice that is not yet confirmed.
  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSheet(props: DatePickerProps) {
  const {mode = 'date', value, title, onPick, onClose} = props;
  const {t, i18n} = useTranslation();
  const {isDark, colors} = useTheme();
  const {display, read, write} = MODES[mode];
  const [shown, setShown] = useState(() => read(value));

  return (
    <Sheet visible title={title} onClose={onClose}>
      <DateTimePicker
        {...rangeOf(props)}
        mode={mode}
        value={shown}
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

export const DatePicker = (props: DatePickerProps) =>
  Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <IosSheet {...props} />
  );
