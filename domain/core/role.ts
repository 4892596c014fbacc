/** The operator's people. A command grants these roles, and nobody can choose one. */
export const STAFF_ROLES = ['verifier', 'support'] as const;
export const ROLES = ['patient', 'therapist', ...STAFF_ROLES] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];
/** An account has one role for good. It decides which calls it may make. */
export type Role = (typeof ROLES)[number];

export const isStaff = (role: Role): role is StaffRole =>
  STAFF_ROLES.some(staff => staff === role);

export const GOOGLE_PROVIDER = 'google.com';

/** Staff sign in with Google only. The security rules make the same check. */
export const maySignInWith = (role: Role, provider?: string | null): boolean =>
  !isStaff(role) || provider === GOOGLE_PROVIDER;
