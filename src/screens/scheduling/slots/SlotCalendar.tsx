import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Commitment} from '../../../../domain/plans/commitments';
import {slotsByDate} from '../../../../domain/scheduling/slotsByDate';
import {BOOKABLE_DAYS} from '../../../../domain/scheduling/slots';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {DayStrip} from './DayStrip';
import {Slot} from './Slot';

interface SlotCalendarProps {
  slots: number[];
  durationMin?: number;
  now: number;
  value: number | undefined;
  onChange(slot: number | undefined): void;
  clashAt?(slot: number): Commitment | undefined;
  /** The next step to offer when no slot is free. */
  whenFull?: ReactNode;
}

/** The bookable days and one day's free hours, in the viewer's zone. */
export function SlotCalendar({
  slots,
  durationMin,
  now,
  value,
  onChange,
  clashAt,
  whenFull,
}: SlotCalendarProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const format = useFormat();
  const [wantedDate, setWantedDate] = useState<string>();
  const days = slotsByDate(slots, format.timeZone, now);
  const open = days.filter(day => day.slots.length > 0);
  const index = Math.max(
    0,
    open.findIndex(day => day.date === wantedDate),
  );
  const [earlier, shown, later] = [index - 1, index, index + 1].map(
    at => open[at],
  );

  const shownDate = shown?.date;
  const showDate = useCallback(
    (date: string | undefined) => {
      if (date !== shownDate) {
        setWantedDate(date);
        onChange(undefined);
      }
    },
    [shownDate, onChange],
  );
  const choose = useCallback(
    (slot: number) => {
      setWantedDate(shownDate);
      onChange(slot);
    },
    [shownDate, onChange],
  );

  if (!shown) {
    return (
      <Card>
        <EmptyState
          icon={CalendarX}
          title={t('directory.noHours')}
          text={t('directory.calendar.full', {days: BOOKABLE_DAYS})}>
          {whenFull}
        </EmptyState>
      </Card>
    );
  }
  return (
    <Column>
      <Row gap={0}>
        <Column grow gap={0}>
          <Text variant="heading" role="heading" aria-level={2}>
            {capitalize(format.date(shown.date, 'month'))}
          </Text>
          <Text variant="small" color="muted">
            {capitalize(format.zone)}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t('directory.calendar.earlier')}
          disabled={!earlier}
          onPress={() => showDate(earlier?.date)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('directory.calendar.later')}
          disabled={!later}
          onPress={() => showDate(later?.date)}
        />
      </Row>
      <DayStrip
        label={t('directory.calendar.day')}
        dates={days.map(day => day.date)}
        open={open.map(day => day.date)}
        value={shown.date}
        onChange={showDate}
      />
      <View
        role="radiogroup"
        aria-label={t('directory.calendar.hour')}
        style={styles.grid}>
        {shown.slots.map(slot => (
          <View key={slot} style={[styles.cell, isLargeText && styles.wide]}>
            <Slot
              startAt={slot}
              durationMin={durationMin}
              chosen={slot === value}
              clash={clashAt?.(slot)}
              onChoose={choose}
            />
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5},
  cell: {width: '50%', padding: 5},
  wide: {width: '100%'},
});
