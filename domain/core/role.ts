/** An account has one role for good. It decides which calls it may make. */
export type Role = 'patient' | 'therapist' | 'verifier';

export const GOOGLE_PROVIDER = 'google.com';

/** Staff sign in with Google only. The security rules make the same check. */
export const maySignInWith = (role: Role, provider?: string | null): boolean =>
  role === 'patient' || role === 'therapist' || provider === GOOGLE_PROVIDER;
