import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import type {Notice} from '../../domain/notices/notice';
import {describeNotice} from '../../domain/notices/words';
import {useServices} from '../context/ServicesContext';
import {useOpenNotice} from '../screens/notices/useOpenNotice';
import {confirmedSessions} from '../services/booking/sessions';
import {watchComingSessions} from '../services/booking/shownSessions';
import type {PushMessage} from '../services/device/push';
import {useUnreadNotices} from '../hooks/useUnreadNotices';
import {useSide, useUser} from '../hooks/useUser';
import {showInfo} from '../utils/toast';
import {useLocked} from '../hooks/useLocked';

/** Receives notices for as long as a role's tabs are mounted, and opens the screen that each is about. */
export function useNotices(): void {
  const {t} = useTranslation();
  const services = useServices();
  const {push} = services;
  const side = useSide();
  const navigation = useNavigation();
  const user = useUser();
  const locked = useLocked();
  const unread = useUnreadNotices();
  const {open, isOnTop, markRead} = useOpenNotice();

  const isInView = useEffectEvent(
    (notice: Notice) =>
      !locked && AppState.currentState === 'active' && isOnTop(notice),
  );

  /** The latest notice that the system may not show, until the app is unlocked. */
  const withheld = useRef<Notice>(null);
  const showWithheld = useEffectEvent(() => {
    const notice = withheld.current;
    if (notice && !locked) {
      withheld.current = null;
      const {title, body} = describeNotice(notice, user);
      showInfo(`${title}. ${body}`, {
        label: t('notices.open'),
        onPress: () => open(notice),
      });
    }
  });
  useEffect(() => showWithheld(), [locked]);

  const receive = useEffectEvent(({notice, event}: PushMessage) => {
    if (event === 'opened') {
      open(notice);
    } else {
      withheld.current = notice;
      showWithheld();
    }
  });

  useEffect(() => {
    const stop = push.onMessage(
      message => receive(message),
      notice => isInView(notice),
      next => watchComingSessions(services, confirmedSessions(side, next)),
    );
    // Permission may have changed while the app was away.
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active') {
        push.refresh();
      }
    });
    return () => {
      stop();
      waking.remove();
    };
  }, [push, services, side]);

  // Seeing what a notice is about reads it, by whatever way the person came. A thread has its own marker.
  useEffect(() => {
    const readWhatIsInView = () => {
      const ids = (unread ?? [])
        .filter(notice => notice.kind !== 'message' && isInView(notice))
        .map(({id}) => id);
      if (ids.length > 0) {
        markRead({ids});
      }
    };
    readWhatIsInView();
    return navigation.addListener('state', readWhatIsInView);
  }, [navigation, unread, markRead, locked]);
}
