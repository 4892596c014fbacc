import {useTranslation} from 'react-i18next';
import {progressOf, type CarePlan} from '../../../domain/plans/plan';
import {Progress} from '../../components/Progress';

export function PlanProgress({plan}: {plan: CarePlan}) {
  const {t} = useTranslation();
  const {done, total} = progressOf(plan);

  return plan.acceptedAt ? (
    <Progress
      label={t('plans.progress', {done, count: total})}
      done={done}
      total={total}
    />
  ) : null;
}
