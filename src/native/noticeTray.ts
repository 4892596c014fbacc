import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {Notice} from '../../domain/notices/notice';
import {lightTheme} from '../context/theme';
import {i18n} from '../i18n';
import type {NoticeTray} from '../services/push';
import {describeNotice} from '../utils/describeNotice';

const isAllowed = ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Made as the bundle loads, since the library wants its background handler before any screen. */
export function createNoticeTray(): NoticeTray {
  let open: ((notice: Notice) => void) | undefined;
  /** A tap that starts the app comes before anyone listens. */
  let waiting: Notice | undefined;

  const handOver = () => {
    if (open && waiting) {
      open(waiting);
      waiting = undefined;
    }
  };
  const onEvent = async ({type, detail}: Event) => {
    const notice = detail.notification?.data?.notice;
    if (type === EventType.PRESS && typeof notice === 'string') {
      waiting = JSON.parse(notice);
      handOver();
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    askPermission: async () => isAllowed(await notifee.requestPermission()),

    async show(notice) {
      if (!isAllowed(await notifee.getNotificationSettings())) {
        return false;
      }
      const channelId = await notifee.createChannel({
        id: 'notices',
        name: i18n.t('notices.channel'),
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        ...describeNotice(notice),
        id: notice.id,
        data: {notice: JSON.stringify(notice)},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: lightTheme.colors.primary,
          visibility: AndroidVisibility.PRIVATE,
          pressAction: {id: 'default'},
        },
      });
      return true;
    },

    onOpen(listener) {
      open = listener;
      handOver();
      return () => {
        open = undefined;
      };
    },

    clear: () => notifee.cancelAllNotifications(),
  };
}
