import {Fragment, type ReactNode} from 'react';
import type {Thread} from '../../../../domain/messages/thread';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useThread} from '../../../hooks/useThreads';
import {KeyGate} from '../keys/KeyGate';

interface WithThreadProps {
  threadId: string;
  /** The header's title meanwhile. */
  title: string;
  toRead?: boolean;
  children(thread: Thread): ReactNode;
}

/** Stands in place of a screen until it has its thread and the account's key. */
export function WithThread({threadId, children, ...gate}: WithThreadProps) {
  const query = useThread(threadId);
  const thread = query.data;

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
