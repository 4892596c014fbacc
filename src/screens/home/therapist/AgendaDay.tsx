import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {addDays, startOfDate} from '../../../../domain/core/time';
import {overlaps, type Interval} from '../../../../domain/scheduling/intervals';
import {IconLine} from '../../../components/IconLine';
import {Column, Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useCalendarEvents} from '../../../hooks/useCalendarClash';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import type {KeptHour} from '../../../hooks/useKeptHours';
import {DaySession} from './DaySession';
import {OpenHourChips, type OpenHourChipsProps} from './OpenHourChips';

interface AgendaDayProps extends OpenHourChipsProps {
  date: string;
  /** Like `hours`, these may be of any day. */
  sessions: (Booking | KeptHour)[];
  isOff: boolean;
  now: number;
}

/** One day in order: its sessions, its calendar events and the open hours between them. */
export function AgendaDay({
  date,
  sessions,
  hours,
  isOff,
  now,
  ...chips
}: AgendaDayProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const events = useCalendarEvents();
  const day = {
    start: startOfDate(date, format.timeZone),
    end: startOfDate(addDays(date, 1), format.timeZone),
  };
  const isToday = date === format.dateOf(now);
  const name = format.date(date, 'medium');
  const own = sessions.filter(
    ({startAt}) => startAt >= day.start && startAt < day.end,
  );

  function entryOf({start, end}: Interval) {
    const startAt = Math.max(start, day.start);
    const time =
      startAt === day.start && end >= day.end
        ? t('agenda.allDay')
        : `${format.time(startAt)}–${format.time(Math.min(end, day.end))}`;
    return {
      id: `event-${start}`,
      startAt,
      row: (
        <IconLine icon={CalendarDays} variant="small" color="muted">
          {t('agenda.busy', {time})}
        </IconLine>
      ),
    };
  }

  const entries = [
    {id: 'start', startAt: day.start, row: null},
    ...events.filter(event => overlaps(event, day)).map(entryOf),
    ...own.map(session => ({
      ...session,
      row: <DaySession session={session} now={now} />,
    })),
  ].sort((a, b) => a.startAt - b.startAt);

  return (
    <Column role="group" aria-label={format.date(date, 'long')}>
      <Row spread wrap>
        <Text
          variant="label"
          role="heading"
          aria-level={3}
          color={isToday ? 'primary' : 'text'}>
          {isToday ? `${t('common.today')} · ${name}` : capitalize(name)}
        </Text>
        {isOff ? (
          <Tag tone="success" label={t('agenda.dayOff')} />
        ) : (
          own.length === 0 && (
            <Text variant="small" color="muted">
              {t('agenda.freeDay')}
            </Text>
          )
        )}
      </Row>
      {entries.map(({id, startAt: from, row}, index) => {
        const to = entries[index + 1]?.startAt ?? day.end;
        const following = hours.filter(
          ({startAt}) => startAt >= from && startAt < to,
        );
        return (
          <Fragment key={id}>
            {row}
            {following.length > 0 && (
              <OpenHourChips hours={following} {...chips} />
            )}
          </Fragment>
        );
      })}
    </Column>
  );
}
