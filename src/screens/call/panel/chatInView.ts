import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

const inView = new Set<string>();

/** Whether this thread is open over a call, where its messages need no notice. */
export const isChatInView = (threadId: string): boolean => inView.has(threadId);

export function useChatInView(threadId: string): void {
  useFocusEffect(
    useCallback(() => {
      inView.add(threadId);
      return () => inView.delete(threadId);
    }, [threadId]),
  );
}
