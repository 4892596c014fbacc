import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {AuthorizeCalendar} from '../services/device/authorizeCalendar';
import type {Settings} from './settings';

export const createAuthorizeCalendar =
  (settings: Settings): AuthorizeCalendar =>
  async ({scopes, email, isGoogleAccount}) => {
    GoogleSignin.configure({
      webClientId: settings.GOOGLE_WEB_CLIENT_ID,
      iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
      scopes,
      // Android ignores `loginHint`. This allows no other account, so it must name one that Google has.
      accountName: isGoogleAccount ? email : undefined,
      offlineAccess: true,
      // Without it, Android's code brings no refresh token to replace a lost one.
      forceCodeForRefreshToken: true,
    });
    await GoogleSignin.hasPlayServices();
    // Only a fresh sign-in gives a code. Firebase's own session is not touched.
    await GoogleSignin.signOut();
    const {data} = await GoogleSignin.signIn({loginHint: email});
    if (data && !data.serverAuthCode) {
      throw new Error('Google gave no server auth code');
    }
    return data?.serverAuthCode ?? null;
  };
