import {AppRegistry, Linking, NativeModules, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee, {
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import {runInBackground} from '../../src/native/backgroundTask';
import {createNoticeTray} from '../../src/native/noticeTray';

const notice = {id: 'n1', userId: 'ana', kind: 'reminderSoon', createdAt: 5};
const worded = {title: 'Tu sesión', body: 'A las 10:00', notice};

afterEach(() => platform?.restore());
let platform;

test.each([
  ['denied', 'NOT_DETERMINED', 'ENABLED', () => Linking.openSettings],
  ['denied', 'DENIED', 'DISABLED', () => Linking.openSettings],
  [
    'inexact',
    'AUTHORIZED',
    'DISABLED',
    () => notifee.openAlarmPermissionSettings,
  ],
  ['granted', 'PROVISIONAL', 'ENABLED', () => Linking.openSettings],
])(
  'permission is %s when notices are %s and alarms %s',
  async (expected, notices, alarms, page) => {
    notifee.openAlarmPermissionSettings = jest.fn();
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[notices],
      android: {alarm: AndroidNotificationSetting[alarms]},
    });
    const tray = createNoticeTray();

    expect(await tray.permission()).toBe(expected);
    await tray.openSettings();
    expect(page()).toHaveBeenCalledTimes(1);
  },
);

test('a reminder is scheduled for its time, under its id, private on a lock screen, and can be read back', async () => {
  const tray = createNoticeTray();
  const reminder = {...worded, ringsAt: 9};
  await tray.schedule(reminder);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;

  expect(notification).toMatchObject({
    id: 'n1',
    android: {visibility: AndroidVisibility.PRIVATE},
  });
  expect(trigger.timestamp).toBe(9);
  notifee.getTriggerNotifications.mockResolvedValueOnce([
    {notification, trigger},
    {notification: {id: 'another'}, trigger},
  ]);
  expect(await tray.scheduled()).toEqual([reminder]);
});

test('a tap that starts the app opens its notice once, and a swipe opens nothing', async () => {
  const tray = createNoticeTray();
  await tray.show(worded);
  const detail = {notification: notifee.displayNotification.mock.lastCall[0]};
  const [whileClosed] = notifee.onBackgroundEvent.mock.lastCall;
  const open = jest.fn();

  await whileClosed({type: EventType.PRESS, detail});
  expect(await new Promise(tray.onOpen)).toEqual(notice);
  tray.onOpen(open);
  await whileClosed({type: EventType.DISMISSED, detail});
  expect(open).not.toHaveBeenCalled();
});

test('Android is asked once which notice started the app', async () => {
  platform = jest.replaceProperty(Platform, 'OS', 'android');
  const tray = createNoticeTray();
  await tray.show(worded);
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: notifee.displayNotification.mock.lastCall[0],
  });

  expect(await new Promise(tray.onOpen)).toEqual(notice);
  tray.onOpen(jest.fn());
  expect(notifee.getInitialNotification).toHaveBeenCalledTimes(1);
});

test('the background task runs headless too, and always tells the system that it is over', async () => {
  const work = jest.fn(async () => {});
  BackgroundFetch.configure.mockRejectedValueOnce(1);
  runInBackground(work);
  const [options, onWake, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [headless] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await onWake('awake');
  await headless({taskId: 'closed', timeout: false});
  await headless({taskId: 'closed late', timeout: true});
  onTimeout('late');
  work.mockRejectedValueOnce(new Error('broken'));
  await expect(onWake('failed')).rejects.toThrow('broken');

  expect(options).toMatchObject({enableHeadless: true, stopOnTerminate: false});
  expect(work).toHaveBeenCalledTimes(3);
  expect(BackgroundFetch.finish.mock.calls.flat()).toEqual([
    'awake',
    'closed',
    'closed late',
    'late',
    'failed',
  ]);
});

test('with the app in Android’s Recents, the refresh runs inside a headless task', async () => {
  platform = jest.replaceProperty(Platform, 'OS', 'android');
  const registering = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  NativeModules.HeadlessTasks = {start: jest.fn()};
  const work = jest.fn(async () => {});
  runInBackground(work);
  const [name, task] = registering.mock.lastCall;

  BackgroundFetch.configure.mock.lastCall[1]('awake');
  expect(NativeModules.HeadlessTasks.start).toHaveBeenCalledWith(name, 'awake');
  expect(work).not.toHaveBeenCalled();
  await task()({taskId: 'awake'});
  expect(work).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['awake']]);
});
