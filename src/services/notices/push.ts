import type {Notice} from '../../../domain/notices/notice';
import {preferencesFrom} from '../../../domain/notices/preferences';
import {SECOND} from '../../../domain/core/time';
import {readStored} from '../core/stored';
import {signedInId} from '../core/backend';
import {watchNoticePreferences, watchNotices} from './notices';
import {keepTaskReminders, readTaskReminders} from './taskReminders';
import type {NoticeTray} from '../device/noticeTray';
import {
  TRAY_SPAN,
  alignReminders,
  deliverNotices,
  wordedFor,
  type DeliveryLog,
  type TrayFacts,
} from './tray';
import type {PushGateway, PushPermission, WatchComing} from '../device/push';
import type {Services} from '../core/services';
import {confirmedSessions, watchSessions} from '../booking/sessions';
import {createMutex} from '../core/mutex';
import {watchOwnAccount} from '../core/ownAccount';
import type {Watch} from '../core/watch';
import {clockOffset, recallClock, serverNow, setClock} from '../core/clock';

type Needs = Pick<Services, 'backend' | 'storage' | 'reportCrash'>;

const LOG_KEY = 'noticeLedger.v1';
const ASKED_KEY = 'noticePermissionAsked.v1';
const MOST_NOTICES = 20;
/** Each has two reminders, and iOS keeps 64. */
const MOST_COMING_SESSIONS = 30;
/** iOS gives a background task 30 seconds. */
const REFRESH_TIMEOUT = 20 * SECOND;

/** Writes each fact into `known` as it comes, and calls back whenever the server has told them all. */
function watchFacts(
  services: Needs,
  known: Partial<TrayFacts>,
  onKnown: (facts: TrayFacts) => void,
  watchComing?: WatchComing,
): () => void {
  const awaited = new Set<keyof TrayFacts>([
    'user',
    'preferences',
    'sessions',
    'notices',
  ]);
  const stops: Partial<Record<keyof TrayFacts, () => void>> = {};

  function watchFact<Name extends keyof TrayFacts>(
    name: Name,
    watch: Watch<TrayFacts[Name] | null>,
    next?: (value: TrayFacts[Name]) => void,
  ) {
    stops[name] ??= watch(
      value => {
        if (value) {
          known[name] = value;
          awaited.delete(name);
          next?.(value);
        }
        if (awaited.size === 0) {
          onKnown(known as TrayFacts);
        }
      },
      // The SDK outlasts a lost connection by itself, and a refusal is to be expected only at sign-out.
      failure =>
        services.backend.auth.currentUser && services.reportCrash(failure),
    );
  }

  // The present instant makes each query a new one, which the SDK cannot answer from before the app slept.
  const now = serverNow();
  const coming = {from: now, count: MOST_COMING_SESSIONS};
  const sessionsAs = (as: 'patient' | 'therapist') =>
    watchSessions(services, confirmedSessions(as, coming));
  const sessions = {
    patient: sessionsAs('patient'),
    therapist: sessionsAs('therapist'),
  };

  watchFact(
    'notices',
    watchNotices(services, {
      since: now - TRAY_SPAN,
      unreadOnly: true,
      count: MOST_NOTICES,
    }),
  );
  watchFact('preferences', watchNoticePreferences(services));
  watchFact('user', watchOwnAccount(services), ({role}) =>
    watchFact(
      'sessions',
      watchComing?.(coming) ??
        sessions[role === 'therapist' ? role : 'patient'],
    ),
  );
  return () => Object.values(stops).forEach(stop => stop());
}

export function createPushGateway(
  services: Needs,
  tray: NoticeTray,
): PushGateway {
  const {
    backend: {auth},
    storage,
    reportCrash,
  } = services;
  const runExclusive = createMutex();
  /** Shared by the app's listeners and the background task, so that neither overwrites the other with older data. */
  let known: Partial<TrayFacts> = {};
  let app: Parameters<PushGateway['onMessage']> | undefined;

  const align = (heard: TrayFacts) =>
    runExclusive(async () => {
      const {user} = heard;
      // Nothing rings for a closed account, even before its sessions are cancelled.
      const facts = user.deletedAt
        ? {...heard, sessions: [], notices: []}
        : heard;
      const isSignedIn = () => auth.currentUser?.uid === user.id;
      const isAllowed = (await tray.permission()) !== 'denied';
      const log = (await readStored<DeliveryLog>(storage, LOG_KEY)) ?? {};
      if (!isSignedIn()) {
        return;
      }
      const [listener, isInView] = app ?? [];
      const present = async (notice: Notice) =>
        isInView?.(notice) ||
        (isAllowed
          ? tray.show(wordedFor(user, notice))
          : listener?.({notice, event: 'withheld'}));

      try {
        // With neither permission nor a screen, a notice waits for the app to open.
        if (isAllowed || listener) {
          await deliverNotices(tray, log, facts.notices, present);
        }
        await alignReminders(
          tray,
          log,
          isAllowed ? facts : {...facts, sessions: []},
          isAllowed && !user.deletedAt
            ? await readTaskReminders(
                storage,
                user.id,
                facts.notices,
                serverNow(),
              )
            : [],
        );
      } finally {
        if (isSignedIn()) {
          await storage.setItem(LOG_KEY, JSON.stringify(log));
        }
      }
    }).catch(reportCrash);

  async function refresh() {
    await Promise.all([auth.authStateReady(), recallClock(services)]);
    if (!auth.currentUser) {
      return;
    }
    const setting = setClock(services);
    const facts = await new Promise<TrayFacts | undefined>(resolve => {
      const settle = (answer?: TrayFacts) => {
        stop();
        clearTimeout(waiting);
        resolve(answer);
      };
      const stop = watchFacts(services, known, settle);
      const waiting = setTimeout(settle, REFRESH_TIMEOUT);
    });
    await setting;
    if (facts) {
      await align(facts);
    }
  }

  // Android calls a permission that was never asked for denied.
  async function permission(): Promise<PushPermission> {
    const state = await tray.permission();
    return state === 'denied' && !(await storage.getItem(ASKED_KEY))
      ? 'unasked'
      : state;
  }

  auth.onAuthStateChanged(identity => {
    if (!identity) {
      known = {};
      runExclusive(tray.clear).catch(reportCrash);
    }
  });

  return {
    refresh,
    permission,
    openSettings: tray.openSettings,

    async remindOfTasks(reminders) {
      await runExclusive(async () => {
        const dropped = await keepTaskReminders(storage, reminders);
        await Promise.all(dropped.map(tray.remove));
      }).catch(reportCrash);
      const {user, preferences, sessions, notices} = known;
      if (user && preferences && sessions && notices) {
        await align({user, preferences, sessions, notices});
      }
    },

    async silence(user) {
      await auth.authStateReady();
      // For a refresh that is still under way.
      known.user = user;
      await align({
        user,
        preferences: preferencesFrom(null),
        sessions: [],
        notices: [],
      });
    },

    async register() {
      if (!(await storage.getItem(ASKED_KEY))) {
        await tray.askPermission();
        await storage.setItem(ASKED_KEY, 'true');
        refresh();
      }
      return (await tray.permission()) === 'denied'
        ? null
        : signedInId(services.backend);
    },

    onMessage(listener, isInView, watchComing) {
      app = [listener, isInView];
      let stopWatching = () => {};
      // Which sessions are still to come, and when their reminders ring, both go by the clock.
      const stopFollowing = clockOffset.watch(() => {
        stopWatching();
        stopWatching = watchFacts(services, known, align, watchComing);
      });
      const stopOpening = tray.onOpen(notice => {
        if (notice.userId === signedInId(services.backend)) {
          listener({notice, event: 'opened'});
        }
      });
      return () => {
        app = undefined;
        stopFollowing();
        stopWatching();
        stopOpening();
      };
    },
  };
}
