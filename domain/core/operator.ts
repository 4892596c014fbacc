import {z} from 'zod';
import {secureUrl} from './settings';

/** Who runs the service. The app and the public pages both name them, so both have these settings. */
export const operatorSettings = {
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email(),
  PRIVACY_POLICY_URL: secureUrl,
  TERMS_URL: secureUrl,
};
