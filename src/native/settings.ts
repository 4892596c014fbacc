import Config from 'react-native-config';
import {z} from 'zod';
import {operatorSettings} from '../../domain/core/operator';
import {parseSettings, secureUrl} from '../../domain/core/settings';

/** Read from `.env` when the native app is built. None is a secret. */
export const settingsSchema = z.object({
  FIREBASE_API_KEY: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_APP_ID: z.string(),
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string(),
  /** The iOS client id with its parts reversed. Info.plist registers it for Google's return. */
  GOOGLE_IOS_URL_SCHEME: z.string().startsWith('com.googleusercontent.apps.'),
  STRIPE_PUBLISHABLE_KEY: z.string().startsWith('pk_'),
  SENTRY_DSN: secureUrl,
  ...operatorSettings,
  PAGES_URL: secureUrl,
});

export type Settings = z.infer<typeof settingsSchema>;

export const readSettings = (): Settings =>
  parseSettings(settingsSchema, Config);
