import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isOffer} from '../../../../domain/plans/plan';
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

/** A plan's unpaid hour, an offer or a proposed time, among a day's sessions. */
export const KeptHourRow = memo(function Kept({
  hour,
  now,
  clashing,
}: KeptHourRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const open = useOpenKeptHour();
  const plan = 'keptBy' in hour ? hour.keptBy : undefined;
  const isOfPlan = plan && !isOffer(plan);

  return (
    <ListRow
      icon={isOfPlan ? Repeat : CalendarClock}
      tone={clashing ? 'warning' : undefined}
      title={hour.patientName}
      subtitle={[format.sessionTime(hour), clashing && t('agenda.underEvent')]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        isOfPlan ? (
          <HourTag plan={plan} at={hour.startAt} now={now} />
        ) : (
          <Tag
            tone="neutral"
            label={t(plan ? 'offer.tag' : 'agenda.proposed')}
          />
        )
      }
      onPress={() => open(hour)}
    />
  );
});
