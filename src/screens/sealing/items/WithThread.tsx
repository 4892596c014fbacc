import {Fragment, type ReactNode} from 'react';
import type {Thread} from '../../../../domain/messages/thread';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useThreadQuery} from '../../../store/messages';
import {useThreads} from '../../../hooks/useThreads';
import {KeyGate} from '../keys/KeyGate';

interface WithThreadProps {
  threadId: string;
  /** The header's title meanwhile. */
  title: string;
  toRead?: boolean;
  children(thread: Thread): ReactNode;
}

/** Stands in place of a screen until it has its thread and the account's key. Offline, the list of threads will do. */
export function WithThread({threadId, children, ...gate}: WithThreadProps) {
  const query = useThreadQuery(threadId);
  const {threads} = useThreads();
  const thread = threads.find(({id}) => id === threadId) ?? query.currentData;

  return thread ? (
    <KeyGate {...gate}>
      <Fragment key={threadId}>{children(thread)}</Fragment>
    </KeyGate>
  ) : (
    <Screen title={gate.title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
