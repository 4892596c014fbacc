import {useSuspendedQuery} from '../store/verification';
import {useOptionalUser} from './useUser';

/** Whether the viewer is a suspended therapist, as far as this phone has heard. */
export function useSuspended(): boolean {
  const skip = useOptionalUser()?.role !== 'therapist';
  return useSuspendedQuery(undefined, {skip}).currentData ?? false;
}
