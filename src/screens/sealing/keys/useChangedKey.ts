import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {threadIdOf} from '../../../../domain/messages/thread';
import {knownKeyOf} from '../../../../domain/sealing/knownKey';
import {useThread} from '../../../hooks/useThreads';
import {useUser} from '../../../hooks/useUser';
import {
  useAcknowledgementQuery,
  usePinKeyMutation,
  usePinnedKeyQuery,
} from '../../../store/knownKeys';
import {usePeerKeysQuery} from '../../../store/sealing';

/** A key that the other person has started since the two met, and that the account has yet to acknowledge. */
export function useChangedKey(peerId: string): string | undefined {
  const {id, role} = useUser();
  const threadId = threadIdOf(
    role === 'patient'
      ? {patientId: id, therapistId: peerId}
      : {patientId: peerId, therapistId: id},
  );
  const keys = usePeerKeysQuery(peerId).currentData?.keys ?? [];
  const [latest] = keys.slice(-1);
  const pinned = usePinnedKeyQuery(peerId).currentData;
  const [pin] = usePinKeyMutation();

  // Nearly everyone has had one key, which needs no further read.
  const isInDoubt =
    !!latest && pinned !== undefined && (pinned ?? keys[0]) !== latest;
  const thread = useThread(threadId);
  const acknowledged = useAcknowledgementQuery(isInDoubt ? peerId : skipToken);
  const isWaiting =
    isInDoubt &&
    [thread, acknowledged].some(
      query => query.currentData === undefined && !query.error,
    );
  const known =
    pinned === undefined || isWaiting
      ? undefined
      : knownKeyOf({
          keys,
          pinned,
          firstKeys: thread.currentData?.firstKeys,
          acknowledged: acknowledged.currentData,
        });

  useEffect(() => {
    if (known && known !== pinned) {
      pin({peerId, key: known});
    }
  }, [pin, peerId, known, pinned]);

  return known && known !== latest ? latest : undefined;
}
