/** An account has one role for good. It decides which calls it may make. */
export type Role = 'patient' | 'therapist' | 'verifier';
