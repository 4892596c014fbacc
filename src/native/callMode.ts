import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import {lightTheme} from '../context/theme';

const onAndroid = Platform.OS === 'android';
const LOOK = {
  smallIcon: 'ic_notification',
  color: lightTheme.colors.primary,
  pressAction: {id: 'default'},
};

// The service has no work of its own, and lasts until it is stopped.
notifee.registerForegroundService(() => new Promise(() => {}));

/** Android silences an app that is out of sight, unless a notification says that it has the microphone. */
async function holdMicrophone(notice: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'call',
    name: notice,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'call',
    title: notice,
    android: {
      channelId,
      ...LOOK,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
    },
  });
}

export function enterCallMode(notice: string): () => void {
  // In video mode it keeps the screen on, and prefers a headset, then the speaker.
  InCallManager.start({media: 'video'});
  const holding = onAndroid ? holdMicrophone(notice) : null;

  return () => {
    InCallManager.stop();
    holding?.then(() => notifee.stopForegroundService());
  };
}

export function ring(notice: string): () => void {
  const id = 'knock';
  const sound = 'default';
  const shown = notifee
    .createChannel({
      id,
      name: notice,
      sound,
      importance: AndroidImportance.HIGH,
    })
    .then(channelId =>
      notifee.displayNotification({
        id,
        title: notice,
        ios: {sound},
        android: {channelId, ...LOOK},
      }),
    );

  return () => {
    shown.then(() => notifee.cancelNotification(id));
  };
}
