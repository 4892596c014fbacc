import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {
  MOST_UNOPENED,
  NOTHING_READ,
  addsTo,
  afterReading,
  type ReadMarker,
} from '../../../domain/messages/reading';
import type {Item} from '../../../domain/sealing/changes';
import {useKeys} from '../../hooks/useKeys';
import {useLocked} from '../../hooks/useLocked';
import {useObservable} from '../../hooks/useObservable';
import {useReadings} from '../../hooks/useThreads';
import {useReadMarkersQuery} from '../../store/messages';

/** Marks what has arrived as read while the thread is in view, also offline, and returns the other person's marker. */
export function useReadMarkers(
  {threadId, peerId}: {threadId: string; peerId: string},
  {items, completeFrom}: {items: Item[]; completeFrom: number},
): ReadMarker {
  const markers = useReadMarkersQuery(threadId).data;
  const {readings, add} = useReadings();
  const hasNewestKey = useKeys().status === 'ready';
  const isBehindLock = useLocked();
  const mine = useObservable(readings)
    .filter(reading => reading.threadId === threadId)
    .reduce<ReadMarker>(
      afterReading,
      markers?.find(({id}) => id !== peerId) ?? NOTHING_READ,
    );

  // A message that only waits for the newest recovery code stays unread.
  const received = items.filter(
    ({authorId, content}) => authorId === peerId && (content || hasNewestKey),
  );
  const reading = {
    threadId,
    upTo: received[0]?.at ?? 0,
    locked: received
      .filter(({content, at}) => !content && at > mine.readUpTo)
      .map(({id, at}) => ({id, at})),
    unlocked: (mine.unopened ?? []).filter(id =>
      received.some(item => item.id === id && item.content),
    ),
  };
  // The list is still paging through messages that will not open, and each must be reported.
  const mayHaveMoreLocked =
    !items[items.length - 1]?.content &&
    completeFrom > mine.readUpTo + 1 &&
    items.length < MOST_UNOPENED;
  const due =
    useIsFocused() &&
    !isBehindLock &&
    !mayHaveMoreLocked &&
    addsTo(mine, reading);

  // The marker's listener can lag behind a reading that the server already has.
  const marked = useRef<Item[]>(undefined);
  const mark = useEffectEvent(() => {
    if (due && marked.current !== items && AppState.currentState === 'active') {
      marked.current = items;
      add(reading);
    }
  });
  useEffect(() => {
    mark();
    const waking = AppState.addEventListener('change', () => mark());
    return () => waking.remove();
  }, [due, items]);

  return markers?.find(({id}) => id === peerId) ?? NOTHING_READ;
}
