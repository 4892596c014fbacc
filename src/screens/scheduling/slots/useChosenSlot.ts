import {useState} from 'react';
import {clashOf} from '../../../../domain/plans/commitments';
import {useCommitments} from '../../../hooks/useCommitments';

/** The choice of a slot for a new session, or for one being rescheduled. It is cleared when the time passes, or either person becomes busy then. */
export function useChosenSlot(
  slots: number[] | undefined,
  now: number,
  bookingId?: string,
) {
  const [tapped, choose] = useState<number>();
  const commitments = useCommitments(now);
  const clashAt = (startAt: number) =>
    clashOf(commitments, {startAt, id: bookingId});
  const chosen = slots?.find(
    slot => slot === tapped && slot > now && !clashAt(slot),
  );
  return [chosen, choose, clashAt] as const;
}
