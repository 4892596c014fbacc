import type {SharedList} from '../../../domain/sealing/lists';
import {threadIdOf} from '../../../domain/messages/thread';
import type {Services} from '../core/services';
import {vaultOf} from '../sealing/vault';
import {serverNow} from '../core/clock';

/** Replaces what is shared, or withdraws it for null. */
export const share = (
  services: Services,
  {list, content}: {list: SharedList; content: unknown},
): Promise<void> =>
  vaultOf(services).queue.add({
    list,
    itemId: threadIdOf(list),
    at: serverNow(),
    content,
  });
