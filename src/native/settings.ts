import Config from 'react-native-config';
import {z} from 'zod';
import {parseSettings} from '../../domain/settings';

/** Read from `.env` when the native app is built. None is a secret. */
const settingsSchema = z.object({
  FIREBASE_API_KEY: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_APP_ID: z.string(),
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string(),
  STRIPE_PUBLISHABLE_KEY: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const readSettings = (): Settings =>
  parseSettings(settingsSchema, Config);
