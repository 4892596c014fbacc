import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash from 'lucide-react-native/icons/trash';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  Availability,
  AvailabilityException,
} from '../../../../domain/scheduling/availability';
import {
  fallsOnDayOff,
  listChanges,
  withChange,
  withoutChange,
  type DateChange,
} from '../../../../domain/scheduling/dateChanges';
import {formatMinutes} from '../../../../domain/scheduling/weeklyHours';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {Tag} from '../../../components/Tag';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {ActionTiles} from '../../../components/ActionTiles';
import {DateChangeSheet} from './DateChangeSheet';

const KINDS = ['extra', 'blocked', 'daysOff'] as const;
const ICONS = {extra: CalendarPlus, blocked: Ban, daysOff: TreePalm};

interface DateChangesProps {
  hours: Availability;
  today: string;
  onChange(exceptions: AvailabilityException[]): void;
}

export function DateChanges({hours, today, onChange}: DateChangesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [adding, setAdding] = useState<DateChange['kind']>();
  const {exceptions} = hours;
  const changes = listChanges(exceptions);

  const datesOf = ({from, to}: DateChange) =>
    from === to
      ? capitalize(format.date(from, 'medium'))
      : format.dateRange(from, to);
  const whatOf = (change: DateChange) =>
    change.kind === 'daysOff'
      ? t('availability.changes.daysOff.name')
      : t(`availability.changes.${change.kind}.name`, {
          times: formatMinutes(change.minutes),
        });

  return (
    <Section title={t('availability.changes.title')}>
      <ActionTiles
        actions={KINDS.map(kind => ({
          icon: ICONS[kind],
          label: t(`availability.changes.${kind}.action`),
          onPress: () => setAdding(kind),
        }))}
      />
      {changes.map(change => (
        <ListRow
          key={JSON.stringify(change)}
          icon={ICONS[change.kind]}
          title={datesOf(change)}
          subtitle={whatOf(change)}
          trailing={
            fallsOnDayOff(change, changes) && (
              <Tag tone="warning" label={t('availability.changes.onDayOff')} />
            )
          }
          action={
            <IconButton
              icon={Trash}
              color="muted"
              label={`${t('common.delete')}: ${whatOf(change)}, ${datesOf(change)}`}
              onPress={() => onChange(withoutChange(exceptions, change))}
            />
          }
        />
      ))}
      {adding && (
        <DateChangeSheet
          kind={adding}
          hours={hours}
          today={today}
          onAdd={change => {
            setAdding(undefined);
            onChange(withChange(exceptions, change));
          }}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Section>
  );
}
