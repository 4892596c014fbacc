import {initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

// Runs in an empty page: the Firestore SDK, and nothing of the app.
let db;
const heard = {};
const stops = [];

globalThis.client = {
  connect({projectId, host, port}) {
    db = getFirestore(initializeApp({projectId}));
    connectFirestoreEmulator(db, host, port);
  },
  listenTo: paths =>
    Promise.all(
      paths.map(
        path =>
          new Promise(answered =>
            stops.push(
              onSnapshot(doc(db, path), found =>
                answered((heard[path] = found.get('n'))),
              ),
            ),
          ),
      ),
    ),
  listenToQueries: count =>
    Promise.all(
      Array.from({length: count}, (_, n) => {
        const none = query(collection(db, 'items'), where('n', '<', -n));
        return new Promise(answered => onSnapshot(none, () => answered()));
      }),
    ),
  unheard: ({paths, n}) => paths.filter(path => heard[path] !== n).length,
  reconnect: () => disableNetwork(db).then(() => enableNetwork(db)),
  stop: () => stops.splice(0).forEach(stop => stop()),
};
