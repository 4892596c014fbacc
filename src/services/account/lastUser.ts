import {z} from 'zod';
import type {User} from '../../../domain/account/user';
import {languageSchema} from '../../../domain/core/language';
import {ROLES} from '../../../domain/core/role';
import type {Services} from '../core/services';
import {parseStored} from '../core/stored';

export const USER_KEY = 'account.v1';
/** Holds the id of someone who signed out before Auth had answered, until Auth has let them go. */
export const SIGNING_OUT_KEY = 'signingOut.v1';

/** What the first screen cannot do without. */
const shape = z.looseObject({
  id: z.string().min(1),
  role: z.enum(ROLES),
  displayName: z.string(),
  country: z.string(),
  language: languageSchema,
  timezone: z.string(),
});

type Stored = User & {signInEnded?: true};

interface LastUser {
  user?: User;
  /** Their sign-in has since expired, so a start must not open their account. */
  signInEnded?: true;
  unreadable?: true;
}

/** The phone's copy of the account that last used it. */
export async function readLastUser({storage}: Services): Promise<LastUser> {
  const text = await storage.getItem(USER_KEY).catch(() => '');
  const stored = parseStored<Stored>(text ?? '', shape);
  if (!stored) {
    return text === null ? {} : {unreadable: true};
  }
  const {signInEnded, ...user} = stored;
  return {user, signInEnded};
}

export const keepLastUser = ({storage, reportCrash}: Services, user: Stored) =>
  storage.setItem(USER_KEY, JSON.stringify(user)).catch(reportCrash);
