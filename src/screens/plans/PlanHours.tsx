import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hourAt,
  startOfHour,
  type CarePlan,
  type PlanHour,
} from '../../../domain/plans/plan';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {capitalize, useFormat} from '../../utils/useFormat';
import {HourSheet} from './HourSheet';
import {HourTag} from './HourTag';
import {PlanDates} from './PlanDates';

/** Each of a plan's weeks. A paid one opens its session, and an unpaid one can be paid or skipped. */
export function PlanHours({plan, now}: {plan: CarePlan; now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [opened, setOpened] = useState<number>();

  function openerOf({at, state, session}: PlanHour) {
    if (session) {
      const {bookingId} = session;
      return () => navigation.navigate('SessionDetail', {bookingId});
    }
    return state === 'reserved' ? () => setOpened(at) : undefined;
  }

  return (
    <Section title={t('plans.dates')} aside={capitalize(format.zone)}>
      {plan.acceptedAt ? (
        plan.hours.map(hour => (
          <ListRow
            key={hour.at}
            title={`${capitalize(format.date(startOfHour(hour), 'medium'))}, ${format.time(startOfHour(hour))}`}
            trailing={<HourTag plan={plan} state={hour.state} />}
            onPress={openerOf(hour)}
          />
        ))
      ) : (
        <PlanDates starts={plan.hours.map(({at}) => at)} />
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
