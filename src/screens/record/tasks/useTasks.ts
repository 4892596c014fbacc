import {useMemo} from 'react';
import type {Parties, Thread} from '../../../../domain/messages/thread';
import {listIn} from '../../../../domain/sealing/lists';
import {
  TASKS_SPAN,
  currentVersions,
} from '../../../../domain/record/tasks/progress';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {
  useBackTo,
  useSealedList,
  type ReadMode,
} from '../../../hooks/useSealedList';
import {useUser} from '../../../hooks/useUser';

export const PAGE_SIZE = 10;

/** For a Home, which must add no listener to a start, and opens nothing for a pair that never had a task. */
export const homeReadModeOf = (thread?: Thread | null): ReadMode =>
  thread?.activity?.tasks ? 'copy' : 'nothing';

/** A pair's tasks that have not been ended, each in its latest version. */
export function useTasks(thread: Parties, reading?: ReadMode) {
  const now = useNow();
  const list = useSealedList(
    listIn('tasks', thread, useUser().id),
    PAGE_SIZE,
    reading,
  );
  const {query, items, opened, add} = list;
  useBackTo(list, now - TASKS_SPAN);

  return {
    query,
    items,
    opened,
    add,
    tasks: useMemo(() => currentVersions(opened), [opened]),
    today: useFormat().dateOf(now),
  };
}
