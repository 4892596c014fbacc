import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {threadIdOf} from '../../../domain/messages/thread';
import type {Notice, NoticeKind} from '../../../domain/notices/notice';
import {isOutdated} from '../../../domain/notices/reminders';
import {serverNow} from '../../services/core/clock';
import {useReadNoticesMutation} from '../../store/notices';
import type {Routes} from '../../types/routes';
import {isChatInView} from '../call/panel/chatInView';

type Destination = {
  [Name in keyof Routes]: {name: Name; params?: Routes[Name]};
}[keyof Routes];

/** Whoever is in a session's room knows these already. It shows no other news of the session. */
const KNOWN_IN_ROOM: NoticeKind[] = ['booked', 'reminderDay', 'reminderSoon'];

function destinationOf(notice: Notice): Destination {
  const {kind, params, read} = notice;
  if (kind === 'awaited' && !read && !isOutdated(notice, serverNow())) {
    return {name: 'Room', params: {bookingId: params.bookingId}};
  }
  if ('planId' in params) {
    return {name: 'CarePlan', params: {planId: params.planId}};
  }
  if (kind === 'tasksChanged' || kind === 'taskReminder') {
    const threadId = threadIdOf({...params, patientId: notice.userId});
    return {name: 'Tasks', params: {threadId}};
  }
  if (kind === 'hourOpened') {
    return {name: 'TherapistProfile', params};
  }
  if ('bookingId' in params) {
    return {name: 'SessionDetail', params: {bookingId: params.bookingId}};
  }
  if (kind === 'invitationAccepted') {
    return {name: 'PatientDetail', params};
  }
  if (kind === 'summaryShared') {
    return {name: 'PatientDetail', params};
  }
  if ('caseId' in params) {
    return {name: 'Case', params};
  }
  if ('batch' in params) {
    return {name: 'Earnings'};
  }
  if ('threadId' in params) {
    return {name: 'Thread', params};
  }
  return kind === 'lowAvailability'
    ? {name: 'Availability'}
    : {name: 'Tabs', params: {screen: 'Dashboard'}};
}

/** For a screen of the role's stack. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const [markRead] = useReadNoticesMutation({selectFromResult: () => ({})});

  return useMemo(() => {
    /** Whether the top screen is the one that a notice is about. */
    function isOnTop(notice: Notice): boolean {
      const {name, params} = destinationOf(notice);
      if (name === 'Thread' && params && isChatInView(params.threadId)) {
        return true;
      }
      const {routes = [], index = 0} = navigation.getState() ?? {};
      const top = routes[index];
      // Whoever opens a task from Home has seen the news of it.
      if (name === 'Tasks' && top?.name === 'Task') {
        return params?.threadId === (top.params as Routes['Task']).threadId;
      }
      const topName =
        top?.name === 'Room' && KNOWN_IN_ROOM.includes(notice.kind)
          ? 'SessionDetail'
          : top?.name;
      return (
        name !== 'Tabs' && name === topName && shallowEqual(params, top?.params)
      );
    }

    function open(notice: Notice): void {
      const {name, params} = destinationOf(notice);
      // Any other is read once its screen is in view, which a locked app's is not.
      if (name === 'Tabs' && !notice.read) {
        markRead({ids: [notice.id]});
      }
      if (!isOnTop(notice)) {
        // Pushed, so that one thread's screen and its unsent text never pass to another.
        navigation.dispatch(
          name === 'Tabs'
            ? CommonActions.navigate(name, params, {pop: true})
            : StackActions.push(name, params),
        );
      }
    }

    return {open, isOnTop, markRead};
  }, [navigation, markRead]);
}
