import {useMemo} from 'react';
import {isUnread} from '../../domain/messages/reading';
import {threadIdOf} from '../../domain/messages/thread';
import {readingsOf} from '../services/messages/readMarkers';
import {threadsOf} from '../services/messages/threads';
import {useObservable} from './useObservable';
import {useSide, useUser} from './useUser';
import {useVault} from './useVault';
import {useView} from './useView';

/** All the viewer's threads, the latest first. */
export function useThreads() {
  const {items, completeFrom, queryOf} = useView(
    threadsOf(useVault(), useSide()),
  );
  const threads = useMemo(
    () => [...(items ?? [])].sort((a, b) => b.lastMessageAt - a.lastMessageAt),
    [items],
  );

  return {
    query: queryOf(items && threads),
    queryOf,
    threads,
    isWhole: completeFrom === -Infinity,
  };
}

/** One thread, for `Loaded`. It is null only once the server has said that there is no such thread. */
export function useThread(threadId: string) {
  const {threads, isWhole, queryOf} = useThreads();
  const {answered} = useObservable(
    threadsOf(useVault(), useSide()).feed.status,
  );
  const missing = isWhole && answered ? null : undefined;
  return queryOf(threads.find(({id}) => id === threadId) ?? missing);
}

export const usePatient = (patientId: string) =>
  useThread(threadIdOf({patientId, therapistId: useUser().id}));

export const useReadings = () => readingsOf(useVault(), useSide());

export function useUnreadThreads() {
  const {id} = useUser();
  const {threads} = useThreads();
  const readings = useObservable(useReadings().readings);
  return useMemo(
    () => threads.filter(thread => isUnread(thread, id, readings)),
    [threads, id, readings],
  );
}
