import {useTranslation} from 'react-i18next';
import {hoursIn, type CarePlan} from '../../../domain/plans/plan';
import {useFormat} from '../../hooks/useFormat';

/** `Cada semana · jueves, 10:00`, as the plan's next hour reads in the viewer's zone. */
export function useRhythm(plan: CarePlan): string {
  const {t} = useTranslation();
  const format = useFormat();
  const at = hoursIn(plan, 'reserved', 'paid')[0]?.at ?? plan.firstAt;
  return `${t(`plans.rhythm.${plan.everyWeeks}`)} · ${format.dateAndTime(at, 'weekday')}`;
}
