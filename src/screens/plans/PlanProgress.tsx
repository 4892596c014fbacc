import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {
  isOpenPlan,
  progressOf,
  type CarePlan,
} from '../../../domain/plans/plan';
import {IconLine} from '../../components/IconLine';
import {Progress} from '../../components/Progress';

export function PlanProgress({plan}: {plan: CarePlan}) {
  const {t} = useTranslation();
  const {done, total} = progressOf(plan);

  if (!plan.acceptedAt) {
    return null;
  }
  return isOpenPlan(plan) ? (
    <Progress
      label={t('plans.progress', {done, count: total})}
      done={done}
      total={total}
    />
  ) : (
    <IconLine icon={Video}>
      {done > 0 ? t('plans.held', {count: done}) : t('plans.noneHeld')}
    </IconLine>
  );
}
