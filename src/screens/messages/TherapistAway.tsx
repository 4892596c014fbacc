import {DAY} from '../../../domain/core/time';
import type {Thread} from '../../../domain/messages/thread';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useSlotsQuery} from '../../store/scheduling';
import {AwayNote} from '../scheduling/slots/AwayNote';

/** The messages need the room, so an absence shows only once it is near. */
const NEAR = 7 * DAY;

export function TherapistAway({thread}: {thread: Thread}) {
  const {therapistId, therapistName} = thread;
  const away = useSlotsQuery({therapistId}).currentData?.away;
  const soon = useFormat().dateOf(useNow() + NEAR);

  return away && away.from <= soon ? (
    <AwayNote away={away} name={therapistName} />
  ) : null;
}
