import {latestOf} from '../../../../../domain/record/intake/filed';
import type {Thread} from '../../../../../domain/messages/thread';
import {listIn} from '../../../../../domain/sealing/lists';
import {useIsOutdated} from '../../../../hooks/useIsOutdated';
import {useSealedList} from '../../../../hooks/useSealedList';

/** What the patient has sent one therapist for the record, and what is still to send. */
export function useSubmissions(thread: Thread) {
  const {patientId, therapistId} = thread;
  const {query, items, opened, add} = useSealedList(
    listIn('submissions', thread, patientId),
    Infinity,
  );
  const isOutdated = useIsOutdated(therapistId);
  const own = opened.filter(({authorId}) => authorId === patientId);
  const intake = latestOf(own, 'intake') ?? latestOf(opened, 'intakeTaken');
  const consent = latestOf(own, 'consent', 'withdrawal');

  return {
    query,
    add,
    intake,
    consent,
    isOutdated,
    locked: items.length - opened.length,
    needsIntake: !intake || isOutdated(intake),
    // Nobody is asked again for a consent that they withdrew.
    needsConsent:
      !consent || (consent.content.kind === 'consent' && isOutdated(consent)),
  };
}

export type Submissions = ReturnType<typeof useSubmissions>;
