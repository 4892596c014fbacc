import {initializeApp} from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '../../../domain/core/serverCall';
import {openFirestore, type Backend} from '../../../src/services/core/backend';
import {HOST, PROJECT_ID, portsFrom} from '../../addresses';

export function connectEmulators(phone: string): Backend {
  const ports = portsFrom(Number(location.port));
  const app = initializeApp(
    {projectId: PROJECT_ID, apiKey: 'development'},
    phone,
  );
  const auth = initializeAuth(app, {persistence: browserLocalPersistence});
  const openDatabase = () => {
    const db = openFirestore(app);
    connectFirestoreEmulator(db, HOST, ports.firestore);
    return db;
  };
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, HOST, ports.functions);
  return {auth, db: openDatabase(), openDatabase, functions};
}
