import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {GoogleAccount} from '../services/device/googleAccount';
import type {Settings} from './settings';

export const createGoogleAccount = (settings: Settings): GoogleAccount => {
  // The library keeps one configuration for all its users, so each use sets its own.
  const configure = () =>
    GoogleSignin.configure({
      webClientId: settings.GOOGLE_WEB_CLIENT_ID,
      iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    });
  configure();

  return {
    async signIn() {
      configure();
      await GoogleSignin.hasPlayServices();
      const {data} = await GoogleSignin.signIn();
      if (data && !data.idToken) {
        throw new Error('Google gave no ID token');
      }
      return data?.idToken ?? null;
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
};
