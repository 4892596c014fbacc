import NetInfo from '@react-native-community/netinfo';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import type {Services} from './services';

/** Reports each change of connection, starting from online. */
export function watchConnection(
  {backend}: Services,
  onChange: (online: boolean) => void,
): () => void {
  let wasOnline = true;
  // Left on, NetInfo would probe one of Google's addresses to test the connection.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return NetInfo.addEventListener(({isConnected}) => {
    const online = isConnected !== false;
    if (online !== wasOnline) {
      wasOnline = online;
      // On a phone Firestore cannot see the connection return, and would wait out a back-off of up to a minute.
      (online ? enableNetwork : disableNetwork)(backend.db);
      onChange(online);
    }
  });
}
