import {Platform, Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import {SECOND} from '../../domain/core/time';
import {lightTheme} from '../context/theme';

const onAndroid = Platform.OS === 'android';
const LOOK = {
  smallIcon: 'ic_notification',
  color: lightTheme.colors.primary,
  pressAction: {id: 'default'},
};

// The service has no work of its own, and lasts until it is stopped.
notifee.registerForegroundService(() => new Promise(() => {}));

async function startMicrophoneService(notice: string): Promise<void> {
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

/** Android silences an app that is out of sight, unless a notification says that it has the microphone. */
function holdMicrophone(notice: string): () => void {
  const started = startMicrophoneService(notice);
  return () => started.then(() => notifee.stopForegroundService());
}

/**
 * iOS suspends an app out of sight unless it plays or records, and WebRTC does neither for someone
 * who waits alone. So the bundled ringback, which is silence, loops throughout. A closed connection
 * or a phone call can stop it, and starting it again does nothing while it plays.
 */
function keepAudioPlaying(): () => void {
  const play = () => InCallManager.startRingback('_BUNDLE_');
  play();
  const replaying = setInterval(play, 2 * SECOND);
  return () => clearInterval(replaying);
}

/** The phone has one switch, which a call and an exercise share. */
const screenHolds = new Set<symbol>();

export function keepScreenOn(): () => void {
  const hold = Symbol();
  screenHolds.add(hold);
  InCallManager.setKeepScreenOn(true);
  return () => {
    screenHolds.delete(hold);
    InCallManager.setKeepScreenOn(screenHolds.size > 0);
  };
}

export function routeSoundAsInCall(): () => void {
  // In video mode it prefers a headset, then the speaker.
  InCallManager.start({media: 'video'});
  const releaseScreen = keepScreenOn();
  return () => {
    InCallManager.stop();
    releaseScreen();
  };
}

/** The system's ringback. Unlike a ringtone, it has a call's route and volume, and leaves the microphone on. */
export function playTone(): () => void {
  InCallManager.startRingback('_DTMF_');
  return () => InCallManager.stopRingback();
}

export function enterCallMode(notice: string): () => void {
  const restoreSound = routeSoundAsInCall();
  const release = onAndroid ? holdMicrophone(notice) : keepAudioPlaying();

  return () => {
    release();
    restoreSound();
  };
}

export function ring(notice: string): () => void {
  const id = 'knock';
  const sound = 'default';
  // It also reaches someone who has turned notifications off.
  Vibration.vibrate();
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
