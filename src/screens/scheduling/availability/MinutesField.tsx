import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTES_IN_DAY} from '../../../../domain/scheduling/availability';
import type {Interval} from '../../../../domain/scheduling/intervals';
import {
  formatMinute,
  parseMinute,
} from '../../../../domain/scheduling/weeklyHours';
import {Field, type FieldProps} from '../../../components/Field';
import {Column, Row} from '../../../components/Layout';
import {PickerField} from '../../../components/PickerField';
import {useServices} from '../../../context/ServicesContext';

const EDGES = ['start', 'end'] as const;

interface MinutesFieldProps extends FieldProps {
  value: Interval;
  onChange(minutes: Interval): void;
}

/** A start at or past the end takes the end along, as a calendar's does. */
const startingAt = (minute: number, {start, end}: Interval): Interval => ({
  start: minute,
  end:
    minute < end
      ? end
      : Math.min(minute + Math.max(end - start, 60), MINUTES_IN_DAY),
});

/** From what time until what time, within one day. */
export function MinutesField({value, onChange, ...field}: MinutesFieldProps) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const [picking, setPicking] = useState<keyof Interval>();

  const pick = (time: string) => {
    const minute = parseMinute(time);
    setPicking(undefined);
    onChange(
      picking === 'start'
        ? startingAt(minute, value)
        : // A clock has no 24:00, so an end at midnight means the day's end.
          {...value, end: minute || MINUTES_IN_DAY},
    );
  };

  return (
    <Field {...field}>
      <Row gap={12}>
        {EDGES.map(edge => (
          <Column key={edge} grow>
            <PickerField
              label={t(`availability.${edge}`)}
              shown={formatMinute(value[edge])}
              icon={Clock}
              onPress={() => setPicking(edge)}
            />
          </Column>
        ))}
      </Row>
      {picking && (
        <DatePicker
          mode="time"
          title={t(`availability.${picking}`)}
          value={formatMinute(value[picking] % MINUTES_IN_DAY)}
          onPick={pick}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Field>
  );
}
