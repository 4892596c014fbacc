import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {Tag} from '../../../components/Tag';
import {useFormat} from '../../../hooks/useFormat';
import type {KeptHour} from '../../../hooks/useKeptHours';
import {HourTag} from '../../plans/HourTag';

/** Leads to where a kept hour can be given up: its plan, or the session that would move there. */
export function useOpenKeptHour() {
  const navigation = useNavigation();

  return (hour: KeptHour) =>
    'keptBy' in hour
      ? navigation.navigate('CarePlan', {planId: hour.keptBy.id})
      : navigation.navigate('SessionDetail', {bookingId: hour.bookingId});
}

interface KeptHourRowProps {
  hour: KeptHour;
  now: number;
  /** A calendar event lies over it. */
  clashing: boolean;
}

/** A plan's unpaid hour or a proposed time, among a day's sessions. */
export const KeptHourRow = memo(function Kept({
  hour,
  now,
  clashing,
}: KeptHourRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const open = useOpenKeptHour();
  const isOfPlan = 'keptBy' in hour;

  return (
    <ListRow
      icon={isOfPlan ? Repeat : CalendarClock}
      tone={clashing ? 'warning' : undefined}
      title={format.time(hour.startAt)}
      subtitle={[hour.patientName, clashing && t('agenda.underEvent')]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        isOfPlan ? (
          <HourTag plan={hour.keptBy} at={hour.startAt} now={now} />
        ) : (
          <Tag tone="neutral" label={t('agenda.proposed')} />
        )
      }
      onPress={() => open(hour)}
    />
  );
});
