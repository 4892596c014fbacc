import {joinPlans} from '../../../../domain/safety/plan';
import {SAFETY_PLAN} from '../../../../domain/sealing/lists';
import {useSealedList} from '../../../hooks/useSealedList';

/** The patient's plan. Where two phones edited it at once there are several versions, which read as one. */
export function useSafetyPlan() {
  const {query, items} = useSealedList(SAFETY_PLAN);
  const versions = items.filter(({content}) => content);

  return {
    query,
    versions,
    plan: joinPlans(items.flatMap(({content}) => content ?? [])),
    someUnreadable: versions.length < items.length,
  };
}
