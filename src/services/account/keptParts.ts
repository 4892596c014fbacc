import {otherParty} from '../../../domain/booking/booking';
import {isOpen} from '../../../domain/messages/thread';
import {sealedNames} from '../../../domain/sealing/collections';
import {listIn} from '../../../domain/sealing/lists';
import {SESSIONS, keptSessionsOf} from '../booking/keptSessions';
import {countedAs, type ThreadPart} from '../messages/threadParts';
import {pullOpenPlans} from '../plans/plans';
import {fetchPeerKeys} from '../sealing/peers';
import type {Vault} from '../sealing/vault';

/** All that the phone keeps of what passes between the two people of a thread. */
export function keptParts(vault: Vault): ThreadPart[] {
  const {userId, feedOf, accessRevoked} = vault;
  const sealed = sealedNames(({key}) => key === 'pair').map(
    (name): ThreadPart => ({
      name,
      // What may be read also changes when a thread closes, and when access is revoked.
      versionIn: thread =>
        [
          countedAs(name).versionIn(thread),
          isOpen(thread),
          accessRevoked.get(),
        ].join(),
      async pull(thread) {
        const feed = feedOf(listIn(name, thread, userId));
        await feed.pull().catch(failure => {
          if (!feed.status.get().denied) {
            throw failure;
          }
        });
      },
    }),
  );

  return [
    ...sealed,
    {
      name: 'publicKeys',
      versionIn: thread =>
        sealed.map(({name}) => thread.activity?.[name]).join(),
      pull: thread => fetchPeerKeys(vault, otherParty(thread, userId).id),
    },
    {...SESSIONS, pull: keptSessionsOf(vault).pull},
    {...countedAs('carePlans'), pull: thread => pullOpenPlans(vault, thread)},
  ];
}
