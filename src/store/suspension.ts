import {setCutOff, watchSuspended} from '../services/verification/suspension';
import {api, fromService} from './api';
import {live} from './live';
import {useOptionalUser} from './store';

const {useSuspendedQuery, useSetCutOffMutation} = api.injectEndpoints({
  endpoints: build => ({
    suspended: build.query(live(watchSuspended)),
    setCutOff: build.mutation(fromService(setCutOff)),
  }),
});

export {useSetCutOffMutation};

/** Whether the viewer is a suspended therapist, as far as this phone has heard. */
export function useSuspended(): boolean {
  const skip = useOptionalUser()?.role !== 'therapist';
  return useSuspendedQuery(undefined, {skip}).currentData ?? false;
}
