import {useMemo} from 'react';
import {planAsOf} from '../../domain/plans/lifecycle';
import {
  hoursIn,
  isOffer,
  isOpenPlan,
  nextHourOf,
  startOfHour,
  type CarePlan,
} from '../../domain/plans/plan';
import {useOpenPlansQuery} from '../store/plans';
import {useSide} from './useUser';

/** An unpaid hour, shaped to stand in a list of sessions. */
export interface ReservedHour extends Pick<
  CarePlan,
  'therapistId' | 'patientName'
> {
  id: string;
  startAt: number;
  keptBy: CarePlan;
}

function nextStartOf(plan: CarePlan): number {
  const next = nextHourOf(plan);
  return next ? startOfHour(next) : plan.firstAt;
}

/** The viewer's open plans and offers, the soonest first, and all the hours that they keep. */
export function useOpenPlans(now: number) {
  const query = useOpenPlansQuery(useSide());
  const {data} = query;

  const open = useMemo(() => {
    const all = (data ?? [])
      .map(plan => planAsOf(plan, now))
      .filter(isOpenPlan)
      .sort((a, b) => nextStartOf(a) - nextStartOf(b));
    const reserved = all.flatMap(plan =>
      hoursIn(plan, 'reserved').map(({at}): ReservedHour => ({
        id: `${plan.id}_${at}`,
        startAt: at,
        therapistId: plan.therapistId,
        patientName: plan.patientName,
        keptBy: plan,
      })),
    );
    return {
      plans: all.filter(plan => !isOffer(plan)),
      offers: all.filter(isOffer),
      reserved,
    };
  }, [data, now]);

  return {query, ...open};
}
