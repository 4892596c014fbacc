import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import {createNoticeTray} from '../../src/native/noticeTray';

const notice = {id: 'n1', userId: 'ana', kind: 'lowAvailability', createdAt: 1};
const DENIED = {authorizationStatus: AuthorizationStatus.DENIED};

async function shown(tray) {
  expect(await tray.show(notice)).toBe(true);
  return notifee.displayNotification.mock.lastCall[0];
}

test('without permission nothing reaches the tray, and the app is told', async () => {
  notifee.requestPermission.mockResolvedValueOnce(DENIED);
  notifee.getNotificationSettings.mockResolvedValueOnce(DENIED);
  const tray = createNoticeTray();

  expect(await tray.askPermission()).toBe(false);
  expect(await tray.show(notice)).toBe(false);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a notice keeps its id, so that it shows once, and is private on a lock screen', async () => {
  expect(await shown(createNoticeTray())).toMatchObject({
    id: 'n1',
    android: {visibility: AndroidVisibility.PRIVATE},
  });
});

test('a tap that starts the app opens its notice once, and a swipe opens nothing', async () => {
  const tray = createNoticeTray();
  const detail = {notification: await shown(tray)};
  const [whileClosed] = notifee.onBackgroundEvent.mock.lastCall;
  const open = jest.fn();

  await whileClosed({type: EventType.PRESS, detail});
  tray.onOpen(open)();
  tray.onOpen(open);
  await whileClosed({type: EventType.DISMISSED, detail});
  expect(open.mock.calls).toEqual([[notice]]);
});
