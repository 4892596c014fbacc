import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {
  useMarkThreadReadMutation,
  useReadMarkersQuery,
} from '../../store/messages';
import {useLocked} from '../../hooks/useLocked';

/** Marks what has arrived as read while the thread is in view, and returns how far the other person has read. */
export function useReadMarkers(
  {threadId, peerId}: {threadId: string; peerId: string},
  lastReceivedAt = 0,
): number {
  const markers = useReadMarkersQuery(threadId).data;
  const [markRead] = useMarkThreadReadMutation();
  const mine = markers?.find(({id}) => id !== peerId)?.readUpTo ?? 0;
  const locked = useLocked();
  const due =
    useIsFocused() && !locked && markers !== undefined && lastReceivedAt > mine;

  useEffect(() => {
    const mark = () => {
      if (due && AppState.currentState === 'active') {
        markRead({threadId, readUpTo: lastReceivedAt});
      }
    };
    mark();
    const waking = AppState.addEventListener('change', mark);
    return () => waking.remove();
  }, [due, threadId, lastReceivedAt, markRead]);

  return markers?.find(({id}) => id === peerId)?.readUpTo ?? 0;
}
