import type {Booking} from '../../../domain/booking/booking';
import type {Services} from '../core/services';
import type {Watch} from '../core/watch';
import {reread} from '../core/reread';
import {threadsOf} from '../messages/threads';
import {vaultOf} from '../sealing/vault';
import {keptSessionsOf} from './keptSessions';
import {watchSessions, type SessionRange} from './sessions';

/** Sessions for a screen: the phone's copy until the server answers. `evenIfPartial` takes any that it has. */
export const watchShownSessions =
  (
    services: Services,
    range: SessionRange,
    {evenIfPartial = false} = {},
  ): Watch<Booking[]> =>
  (onValue, onFailure) => {
    const kept = keptSessionsOf(vaultOf(services));
    const stopReading = reread(
      [kept.byDate],
      async () => {
        const some = evenIfPartial ? await kept.read(range) : [];
        if (some.length > 0) {
          return some;
        }
        return (await kept.freshnessOf(range)).isHeld
          ? kept.read(range)
          : undefined;
      },
      onValue,
    );
    const stopListening = watchSessions(services, range)(sessions => {
      stopReading();
      onValue(sessions);
      // The next pull brings them too, so a failure loses nothing.
      kept.keep(sessions, {alsoByPair: !kept.isByDate(range)}).catch(() => {});
    }, onFailure);
    return () => {
      stopReading();
      stopListening();
    };
  };

/** Coming sessions that cost no read while the threads show the copy to be current. From then on it listens. */
export const watchComingSessions =
  (services: Services, range: SessionRange): Watch<Booking[]> =>
  (onValue, onFailure) => {
    const vault = vaultOf(services);
    const kept = keptSessionsOf(vault);
    const threads = threadsOf(vault, range.as);
    let stop = reread(
      [threads.state, threads.feed.status, kept.byDate],
      async () => {
        const {answered, failure} = threads.feed.status.get();
        if (answered || failure) {
          const {isCurrent} = await kept.freshnessOf(range);
          return answered && isCurrent ? kept.read(range) : null;
        }
      },
      sessions => {
        if (sessions) {
          onValue(sessions);
        } else {
          stop();
          stop = watchSessions(services, range)(onValue, onFailure);
        }
      },
    );
    return () => stop();
  };

/** One session from the phone's copy. */
export const watchKeptSession =
  (
    services: Services,
    {id, threadId}: {id: string; threadId?: string},
  ): Watch<Booking | null> =>
  onValue => {
    const {byPair, byDate, find} = keptSessionsOf(vaultOf(services));
    const copy = threadId ? byPair : byDate;
    const itsChanges = {
      watch: (look: () => void) =>
        copy.watch(changed => changed?.some(one => one.id === id) && look()),
    };
    return reread(
      [itsChanges],
      async () => (await find(id, threadId)) ?? null,
      onValue,
    );
  };
