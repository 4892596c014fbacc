import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, startOfDate} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useSessionsQuery} from '../../../store/booking';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useKeptHours} from '../../../hooks/useKeptHours';
import {useOnline} from '../../../hooks/useOnline';
import {useSuspended} from '../../../hooks/useSuspended';
import {AgendaDay} from './AgendaDay';
import {useOpenHours} from './useOpenHours';
import {DAYS_IN_WEEK, WeekPager} from './WeekPager';

/** Over twice what a week can hold, which leaves room for cancelled sessions. */
const MOST_IN_WEEK = 500;

export function AgendaScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const online = useOnline();
  const suspended = useSuspended();
  const now = useNow();
  const today = format.dateOf(now);
  const [chosen, setChosen] = useState<string>();
  const firstDate = chosen ?? today;
  const dates = Array.from({length: DAYS_IN_WEEK}, (_, day) =>
    addDays(firstDate, day),
  );
  const range = {
    from: startOfDate(firstDate, format.timeZone),
    to: startOfDate(addDays(firstDate, DAYS_IN_WEEK), format.timeZone),
  };
  const week = useSessionsQuery({
    ...range,
    as: 'therapist',
    order: 'asc',
    count: MOST_IN_WEEK,
  });
  const kept = useKeptHours(now).kept.filter(
    ({startAt}) => startAt >= range.from && startAt < range.to,
  );
  // Not `data`: another week's sessions would read as seven free days.
  const inWeek =
    week.currentData &&
    [...week.currentData, ...kept].sort((a, b) => a.startAt - b.startAt);
  const confirmed = week.currentData?.filter(
    ({status}) => status === 'confirmed',
  );
  const {open, daysOff, toggle, isSaving} = useOpenHours(
    range,
    [...(confirmed ?? []), ...kept],
    now,
  );
  const isBlank =
    open.length === 0 && !dates.some(date => daysOff.includes(date));

  return (
    <Screen onRefresh={week.refetch}>
      <Section title={t('agenda.title')} aside={capitalize(format.zone)}>
        <WeekPager
          firstDate={firstDate}
          onChange={date => setChosen(date === today ? undefined : date)}
        />
        {firstDate !== today && (
          <Button
            variant="text"
            label={t('agenda.backToToday')}
            onPress={() => setChosen(undefined)}
          />
        )}
        {!suspended && (
          <Button
            variant="outline"
            icon={TreePalm}
            label={t('timeOff.action')}
            onPress={() => navigation.navigate('TimeOff', {from: firstDate})}
          />
        )}
        {(open.length > 0 || !online) && (
          <Text variant="small" color="muted">
            {t(online ? 'agenda.hint' : 'agenda.offlineHint')}
          </Text>
        )}
      </Section>
      <Loaded
        query={{...week, data: inWeek}}
        empty={
          isBlank ? (
            <EmptyState
              icon={CalendarDays}
              title={t('agenda.empty')}
              text={t('agenda.emptyText')}>
              <Button
                variant="outline"
                label={t('availability.reviewHours')}
                onPress={() => navigation.navigate('Availability')}
              />
            </EmptyState>
          ) : undefined
        }>
        {all =>
          dates.map(date => (
            <AgendaDay
              key={date}
              date={date}
              sessions={all}
              hours={open}
              isOff={daysOff.includes(date)}
              now={now}
              disabled={!online || isSaving}
              onToggle={toggle}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
