import {useState} from 'react';
import type {Side} from '../../domain/booking/booking';
import {useAppSelector} from '../store/hooks';

/** The signed-in user, or null on the screens that come before one. */
export const useOptionalUser = () =>
  useAppSelector(({account}) =>
    account.status === 'ready' ? account.user : null,
  );

/** For the screens inside a role's navigator. */
export function useUser() {
  const user = useOptionalUser();
  // A dialog lives in a portal, and draws once more after its account has gone.
  const [first] = useState(user);
  const known = user ?? first;
  if (!known) {
    throw new Error('This screen needs a signed-in user');
  }
  return known;
}

/** Which side of their sessions the signed-in person is on. */
export const useSide = (): Side =>
  useUser().role === 'patient' ? 'patient' : 'therapist';
