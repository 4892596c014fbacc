import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {getFunctions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '../../domain/core/serverCall';
import {openFirestore, type Backend} from '../services/core/backend';
import {withRereads} from '../services/core/stored';
import type {Settings} from './settings';

export function connectBackend(settings: Settings): Backend {
  const app = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  return {
    auth: initializeAuth(app, {
      // Auth forgets a sign-in that it fails to read.
      persistence: getReactNativePersistence(
        withRereads(createAsyncStorage('sign-in')),
      ),
    }),
    db: openFirestore(app),
    openDatabase: () => openFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
