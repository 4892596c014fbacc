import {useState} from 'react';
import {unsignedNoteOf} from '../../../../domain/record/summary';
import {notesOn} from '../../../../domain/sealing/lists';
import {useObservable} from '../../../hooks/useObservable';
import {useRecord} from '../../../hooks/useRecord';
import {useVault} from '../../../hooks/useVault';
import {draftsOf} from '../../../services/sealing/drafts';
import {useDraftsIn} from '../../sealing/items/useDraftsIn';

export const useDraftOfSession = (patientId: string, bookingId?: string) =>
  useDraftsIn(notesOn(patientId)).find(
    ({fields}) => 'bookingId' in fields && fields.bookingId === bookingId,
  );

/** What was begun for a session, as a draft or an unsigned note. It is undefined until the phone has looked, and then stays as it was. */
export function useNoteOfSession(
  patientId: string,
  bookingId?: string,
  {isUnderWay = false} = {},
) {
  const {entries, query, isOpening} = useRecord(patientId);
  const {loaded} = useObservable(draftsOf(useVault()).state);
  const draft = useDraftOfSession(patientId, bookingId);
  const [found, setFound] = useState<{noteId?: string; draftId?: string}>();

  if (!bookingId) {
    return {};
  }
  const note = unsignedNoteOf(entries, bookingId);
  // The note of a session that is under way would be among the first to open.
  const hasLooked =
    draft || note || !(isUnderWay ? query.isReading : isOpening);
  if (!found && loaded && hasLooked) {
    setFound(
      draft ? {noteId: draft.itemId, draftId: draft.id} : {noteId: note?.id},
    );
  }
  return found;
}
