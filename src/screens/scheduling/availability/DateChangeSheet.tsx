import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Availability} from '../../../../domain/scheduling/availability';
import {
  dateChangeSchema,
  type DateChange,
} from '../../../../domain/scheduling/dateChanges';
import {windowsOn} from '../../../../domain/scheduling/withinHours';
import {addDays} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/DateField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {MinutesField} from './MinutesField';
import {MovedStarts} from './MovedStarts';

const MORNING = {start: 9 * 60, end: 12 * 60};

interface DateChangeSheetProps {
  kind: DateChange['kind'];
  hours: Availability;
  today: string;
  onAdd(change: DateChange): void;
  onClose(): void;
}

export function DateChangeSheet({
  kind,
  hours,
  today,
  onAdd,
  onClose,
}: DateChangeSheetProps) {
  const {t} = useTranslation();
  const [from, setFrom] = useState(addDays(today, 1));
  const [lastPicked, setLastPicked] = useState(today);
  const [minutes, setMinutes] = useState(MORNING);
  const isRun = kind === 'daysOff';
  const to = isRun && lastPicked > from ? lastPicked : from;
  const change = dateChangeSchema.safeParse({kind, from, to, minutes});
  const error = change.error?.issues[0]?.message;

  return (
    <Sheet
      visible
      title={t(`availability.changes.${kind}.action`)}
      onClose={onClose}>
      <Text color="muted">{t(`availability.changes.${kind}.text`)}</Text>
      <DateField
        label={t(isRun ? 'availability.firstDay' : 'availability.date')}
        value={from}
        min={today}
        onChange={setFrom}
      />
      {isRun ? (
        <DateField
          label={t('availability.lastDay')}
          value={to}
          min={from}
          onChange={setLastPicked}
          error={error}
        />
      ) : (
        <MinutesField value={minutes} onChange={setMinutes} error={error} />
      )}
      {kind === 'extra' && !error && (
        <MovedStarts
          blocks={windowsOn(hours, from)}
          value={minutes}
          onChange={setMinutes}
        />
      )}
      <Button
        label={t('availability.add')}
        disabled={!change.success}
        onPress={() => change.data && onAdd(change.data)}
      />
    </Sheet>
  );
}
