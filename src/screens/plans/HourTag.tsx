import {useTranslation} from 'react-i18next';
import type {CarePlan, HourState} from '../../../domain/plans/plan';
import {Tag} from '../../components/Tag';
import type {Tone} from '../../context/ThemeContext';

const TONES: Partial<Record<HourState, Tone>> = {
  reserved: 'warning',
  paid: 'success',
  done: 'info',
};

export function HourTag({plan, state}: {plan: CarePlan; state: HourState}) {
  const {t} = useTranslation();

  return plan.status === 'proposed' ? (
    <Tag tone="neutral" label={t('plans.states.proposed')} />
  ) : (
    <Tag
      tone={TONES[state] ?? 'neutral'}
      label={t(`plans.states.${state === 'dropped' ? 'released' : state}`)}
    />
  );
}
