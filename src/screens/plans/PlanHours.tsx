import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hourAt,
  nextUnpaidOf,
  startOfHour,
  type CarePlan,
  type PlanHour,
} from '../../../domain/plans/plan';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useCalendarClash} from '../../hooks/useCalendarClash';
import {useSide} from '../../hooks/useUser';
import {capitalize, useFormat} from '../../hooks/useFormat';
import {HourSheet} from './HourSheet';
import {HourTag} from './HourTag';
import {PlanDates} from './PlanDates';

interface PlanHoursProps {
  plan: CarePlan;
  now: number;
  /** The proposed hours at which the patient has something else. */
  clashing: number[];
}

/** Each of a plan's weeks. A paid one opens its session, and an unpaid one can be paid or skipped. */
export function PlanHours({plan, now, clashing}: PlanHoursProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const side = useSide();
  const navigation = useNavigation();
  const clashes = useCalendarClash(now);
  const [opened, setOpened] = useState<number>();

  function openerOf({at, state, session}: PlanHour) {
    if (session) {
      const {bookingId} = session;
      return () => navigation.navigate('SessionDetail', {bookingId});
    }
    return state === 'reserved' ? () => setOpened(at) : undefined;
  }

  const hours = plan.hours.filter(({state}) => state !== 'dropped');
  const starts = hours.map(({at}) => at);
  const rowOf = (hour: PlanHour) => {
    const {date, time} = format.moment(
      startOfHour(hour),
      startOfHour(hour) === hour.at ? 'short' : 'medium',
    );
    const isUnderEvent =
      ['reserved', 'paid'].includes(hour.state) &&
      clashes({startAt: startOfHour(hour)});
    return (
      <ListRow
        key={hour.at}
        title={`${capitalize(date)}, ${time}`}
        subtitle={isUnderEvent ? capitalize(t('agenda.underEvent')) : undefined}
        trailing={<HourTag plan={plan} at={hour.at} now={now} />}
        onPress={openerOf(hour)}
      />
    );
  };

  return hours.length === 0 ? null : (
    <Section title={t('plans.dates')} aside={capitalize(format.zone)}>
      {nextUnpaidOf(plan) !== undefined && (
        <Text variant="small" color="muted">
          {t(`plans.tapHint.${side}`)}
        </Text>
      )}
      {plan.acceptedAt ? (
        hours.map(rowOf)
      ) : (
        <PlanDates
          starts={starts}
          clashing={[
            ...clashing,
            ...starts.filter(startAt => clashes({startAt})),
          ]}>
          {clashing.length > 0 && (
            <Text variant="small" color="muted">
              {t('limits.clash.dates', {
                dates: clashing.map(at => format.date(at, 'short')).join(', '),
                name: plan.therapistName,
              })}
            </Text>
          )}
        </PlanDates>
      )}
      {opened !== undefined && hourAt(plan, opened)?.state === 'reserved' && (
        <HourSheet
          plan={plan}
          at={opened}
          now={now}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Section>
  );
}
