import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {Notice} from '../../domain/notices/notice';
import {lightTheme} from '../context/theme';
import {i18n} from '../i18n';
import type {
  NoticeTray,
  TrayPermission,
  WordedNotice,
} from '../services/device/noticeTray';

async function permission(): Promise<TrayPermission> {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return 'denied';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'granted';
}

const notificationOf = async ({
  title,
  body,
  notice,
}: WordedNotice): Promise<Notification> => ({
  id: notice.id,
  title,
  body,
  data: {notice: JSON.stringify(notice)},
  ios: {sound: 'default'},
  android: {
    channelId: await notifee.createChannel({
      id: 'notices',
      name: i18n.t('notices.title'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    smallIcon: 'ic_notification',
    color: lightTheme.colors.primary,
    style: {type: AndroidStyle.BIGTEXT, text: body},
    visibility: AndroidVisibility.PRIVATE,
    pressAction: {id: 'default'},
  },
});

function noticeIn(notification?: Notification): Notice | undefined {
  const notice = notification?.data?.notice;
  return typeof notice === 'string' ? JSON.parse(notice) : undefined;
}

/** Made as the bundle loads, since the library wants its background handler before any screen. */
export function createNoticeTray(): NoticeTray {
  let open: ((notice: Notice) => void) | undefined;
  /** A tap that starts the app comes before anyone listens. */
  let waiting: Notice | undefined;
  /** iOS reports that tap as an event. Android has to be asked, once it has a screen. */
  let isLaunchKnown = Platform.OS !== 'android';

  const handOver = () => {
    if (open && waiting) {
      open(waiting);
      waiting = undefined;
    }
  };
  const readLaunch = async () => {
    if (!isLaunchKnown) {
      isLaunchKnown = true;
      const launch = await notifee.getInitialNotification();
      waiting ??= noticeIn(launch?.notification);
    }
  };
  const onEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) {
      waiting = noticeIn(detail.notification);
      handOver();
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    permission,
    askPermission: () => notifee.requestPermission(),
    openSettings: async () =>
      (await permission()) === 'inexact'
        ? notifee.openAlarmPermissionSettings()
        : Linking.openSettings(),

    show: async worded =>
      notifee.displayNotification(await notificationOf(worded)),

    schedule: async worded =>
      notifee.createTriggerNotification(await notificationOf(worded), {
        type: TriggerType.TIMESTAMP,
        timestamp: worded.ringsAt,
        // Where exact alarms are not allowed, the library sets an inexact one.
        alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
      }),

    scheduled: async () =>
      (await notifee.getTriggerNotifications()).flatMap(
        ({notification, trigger}) => {
          const {title = '', body = ''} = notification;
          const notice = noticeIn(notification);
          return notice && trigger.type === TriggerType.TIMESTAMP
            ? [{title, body, notice, ringsAt: trigger.timestamp}]
            : [];
        },
      ),

    remove: id => notifee.cancelNotification(id),

    onOpen(listener) {
      open = listener;
      readLaunch().then(handOver);
      return () => {
        open = undefined;
      };
    },

    clear: () => notifee.cancelAllNotifications(),
  };
}
