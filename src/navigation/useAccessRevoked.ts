import {useEffect} from 'react';
import type {User} from '../../domain/account/user';
import {useKeys} from '../hooks/useKeys';
import {useSuspended} from '../hooks/useSuspended';
import {useSetAccessRevokedMutation} from '../store/verification';

/** Revokes this phone's access to patients while its therapist is suspended or their account is closed. */
export function useAccessRevoked(user: User | null): boolean {
  const [setAccessRevoked] = useSetAccessRevokedMutation({
    selectFromResult: () => ({}),
  });
  const isTherapist = user?.role === 'therapist';
  const isRevoked = useSuspended() || (isTherapist && Boolean(user.deletedAt));
  // A key that comes later may open more of the queue.
  const keys = useKeys().status;

  useEffect(() => {
    if (isTherapist) {
      setAccessRevoked(isRevoked);
    }
  }, [setAccessRevoked, isTherapist, isRevoked, keys]);

  return isRevoked;
}
