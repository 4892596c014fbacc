import {
  JOURNAL,
  SAFETY_PLAN,
  messagesOf,
  nameOf,
  sharedBetween,
  type SealedList,
} from '../../domain/sealing/lists';
import {RiskCheck} from '../screens/safety/risk/RiskCheck';
import {useUser} from '../hooks/useUser';
import {useThreads} from '../hooks/useThreads';
import {useSealedList} from '../hooks/useSealedList';

const RECENT_THREADS = 5;

function Listening({list}: {list: SealedList}) {
  useSealedList(list);
  return null;
}

/** Listens to the journal, the safety plan and the latest threads, so that the phone has them offline even if they were never opened. A therapist's also keeps its risk marks current. */
export function OfflineCopies() {
  const {id, role} = useUser();
  const {query, threads} = useThreads();
  const recent = threads.slice(0, RECENT_THREADS);
  const lists: SealedList[] = recent.map(thread => messagesOf(thread, id));
  if (role === 'patient') {
    lists.push(
      JOURNAL,
      SAFETY_PLAN,
      ...recent.flatMap(thread => [
        sharedBetween('emergencyDetails', thread, id),
        sharedBetween('moodSummaries', thread, id),
      ]),
    );
  }

  return (
    <>
      {lists.map(list => (
        <Listening key={nameOf(list)} list={list} />
      ))}
      {role === 'therapist' && query.data && <RiskCheck latest={query.data} />}
    </>
  );
}
