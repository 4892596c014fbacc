import NetInfo from '@react-native-community/netinfo';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {SECOND} from '../../../domain/core/time';
import type {Services} from './services';

/** As long as Firestore itself waits before it calls a client offline. */
const LONGEST_SILENCE = 10 * SECOND;

/**
 * Reports each change of connection, starting from online. It returns a function to tell whether
 * the server's first answer is awaited: a network that keeps that back counts as none.
 */
export function watchConnection(
  {backend}: Services,
  onChange: (online: boolean) => void,
): (awaited: boolean) => void {
  let isAwaited = false;
  let connected = true;
  let online = true;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function report(next: boolean) {
    if (next !== online) {
      online = next;
      onChange(next);
    }
  }

  function waitAfresh() {
    clearTimeout(silence);
    report(connected);
    if (connected && isAwaited) {
      silence = setTimeout(() => report(false), LONGEST_SILENCE);
    }
  }

  // Left on, NetInfo would probe one of Google's addresses to test the connection.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    if (connected !== (isConnected !== false)) {
      connected = !connected;
      // On a phone Firestore cannot see the connection return, and would wait out a back-off of up to a minute.
      (connected ? enableNetwork : disableNetwork)(backend.db);
      waitAfresh();
    }
  });

  return awaited => {
    if (awaited !== isAwaited) {
      isAwaited = awaited;
      waitAfresh();
    }
  };
}
