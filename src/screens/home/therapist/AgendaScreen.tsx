import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, startOfDate} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Column, Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useSessionsQuery} from '../../../store/booking';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useKeptHours} from '../../../hooks/useKeptHours';
import {DaySessions} from './DaySessions';
import {DAYS_IN_WEEK, WeekPager} from './WeekPager';

/** Over twice what a week can hold, which leaves room for cancelled sessions. */
const MOST_IN_WEEK = 500;

export function AgendaScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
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
      </Section>
      <Loaded
        query={{...week, data: inWeek}}
        empty={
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
        }>
        {all =>
          dates.map(date => {
            const from = startOfDate(date, format.timeZone);
            const to = startOfDate(addDays(date, 1), format.timeZone);
            const sessions = all.filter(
              ({startAt}) => startAt >= from && startAt < to,
            );
            const name = format.date(date, 'medium');
            return (
              <Column
                key={date}
                role="group"
                aria-label={format.date(date, 'long')}>
                <Row spread wrap>
                  <Text
                    variant="label"
                    role="heading"
                    aria-level={3}
                    color={date === today ? 'primary' : 'text'}>
                    {date === today
                      ? `${t('common.today')} · ${name}`
                      : capitalize(name)}
                  </Text>
                  {sessions.length === 0 && (
                    <Text variant="small" color="muted">
                      {t('agenda.freeDay')}
                    </Text>
                  )}
                </Row>
                <DaySessions sessions={sessions} now={now} />
              </Column>
            );
          })
        }
      </Loaded>
    </Screen>
  );
}
