import {SHARES} from '../../../domain/safety/sharing';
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

/** Deletes a therapist's copies of what patients have shared. */
export async function dropSharedCopies(
  services: Services,
  {exceptDetailsOf}: {exceptDetailsOf: string[]},
): Promise<void> {
  const {storage} = vaultOf(services);
  const kept = exceptDetailsOf.map(id => `cache/emergencyDetails/${id}`);
  const names = await Promise.all(
    SHARES.map(name => storage.namesIn(`cache/${name}`)),
  );
  await Promise.all(
    names
      .flat()
      .filter(name => !kept.includes(name))
      .map(storage.remove),
  );
}
