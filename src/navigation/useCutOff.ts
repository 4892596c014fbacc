import {useEffect} from 'react';
import type {User} from '../../domain/account/user';
import {useKeys} from '../store/store';
import {useSetCutOffMutation, useSuspended} from '../store/suspension';

/** Cuts a therapist's phone off from their patients for as long as they are suspended or their account is closed. */
export function useCutOff(user: User | null): boolean {
  const [setCutOff] = useSetCutOffMutation({selectFromResult: () => ({})});
  const isTherapist = user?.role === 'therapist';
  const isCutOff = useSuspended() || (isTherapist && Boolean(user.deletedAt));
  // A key that comes later may open more of the queue.
  const keys = useKeys().status;

  useEffect(() => {
    if (isTherapist) {
      setCutOff(isCutOff);
    }
  }, [setCutOff, isTherapist, isCutOff, keys]);

  return isCutOff;
}
