import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {clockShiftsIn, type CarePlan} from '../../../domain/plans/plan';
import {DAY} from '../../../domain/core/time';
import {Banner} from '../../components/Banner';
import {useTimeZone} from '../../hooks/useTimeZone';
import {useFormat} from '../../hooks/useFormat';

interface ClockShiftsProps {
  plan: CarePlan;
  now: number;
  withinDays?: number;
}

export function ClockShifts({
  plan,
  now,
  withinDays = Infinity,
}: ClockShiftsProps) {
  const {t} = useTranslation();
  const format = useFormat();

  return clockShiftsIn(plan, useTimeZone(), now)
    .filter(at => at < now + withinDays * DAY)
    .map(at => (
      <Banner
        key={at}
        tone="warning"
        icon={Clock}
        text={t('plans.clockShift', format.moment(at))}
      />
    ));
}
