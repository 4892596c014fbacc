import type {ReactNode} from 'react';
import type {Thread} from '../../../../../domain/messages/thread';
import {Loaded} from '../../../../components/Loaded';
import {Screen} from '../../../../components/Screen';
import {WithThread} from '../../../sealing/items/WithThread';
import {useSubmissions, type Submissions} from './useSubmissions';

export interface SentProps {
  thread: Thread;
  sent: Submissions;
}

interface WithSubmissionsProps {
  /** The header's title meanwhile. */
  title: string;
  children(props: SentProps): ReactNode;
}

function Gate({
  thread,
  title,
  children,
}: WithSubmissionsProps & {thread: Thread}) {
  const sent = useSubmissions(thread);

  return sent.query.data ? (
    children({thread, sent})
  ) : (
    <Screen title={title}>
      <Loaded query={sent.query} />
    </Screen>
  );
}

/** Stands in place of a screen until the phone knows what was sent in a thread. */
export function WithSubmissions({
  threadId,
  ...gate
}: WithSubmissionsProps & {threadId: string}) {
  return (
    <WithThread threadId={threadId} title={gate.title}>
      {thread => <Gate thread={thread} {...gate} />}
    </WithThread>
  );
}
