import {useTranslation} from 'react-i18next';
import {chargeTimeOf} from '../../../domain/plans/autoPay';
import {hourAt, type CarePlan} from '../../../domain/plans/plan';
import {DAY} from '../../../domain/core/time';
import {Tag} from '../../components/Tag';
import type {Tone} from '../../context/ThemeContext';

const TONES: Record<string, Tone> = {
  due: 'warning',
  paid: 'success',
  done: 'info',
};

interface HourTagProps {
  plan: CarePlan;
  at: number;
  now: number;
}

/** An hour is called unpaid only in its last week: before that, nobody is late. */
function hourStatusOf({plan, at, now}: HourTagProps) {
  const state = hourAt(plan, at)?.state ?? 'dropped';
  if (plan.status === 'proposed') {
    return 'proposed';
  }
  if (state === 'reserved' && at - now < 7 * DAY) {
    return chargeTimeOf(plan, at, now) ? 'automatic' : 'due';
  }
  return state === 'dropped' ? 'released' : state;
}

export function HourTag(hour: HourTagProps) {
  const {t} = useTranslation();
  const status = hourStatusOf(hour);

  return (
    <Tag
      tone={TONES[status] ?? 'neutral'}
      label={t(`plans.states.${status}`)}
    />
  );
}
