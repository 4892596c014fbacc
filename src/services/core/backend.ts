import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import {httpsCallable, type Functions} from 'firebase/functions';
import type {z} from 'zod';
import {Refusal, type RefusalCode} from '../../../domain/refusal';
import {callPath, type Call} from '../../../domain/core/serverCall';

export interface Backend {
  auth: Auth;
  /** Replaced at sign-out, so read it when it is needed. */
  db: Firestore;
  openDatabase(): Firestore;
  functions: Functions;
}

export async function callServer<Input extends z.ZodType, Output>(
  {functions}: Backend,
  call: Call<Input, Output>,
  input: z.input<Input>,
): Promise<Output> {
  // The SDK would send an undefined field as null, which an optional field refuses.
  const data: unknown = JSON.parse(JSON.stringify(input ?? {}));
  return (await httpsCallable<unknown, Output>(functions, callPath(call))(data))
    .data;
}

export function currentUserId({auth}: Backend): string {
  if (!auth.currentUser) {
    throw new Refusal('signedOut');
  }
  return auth.currentUser.uid;
}

const FIREBASE_CODES: Record<string, RefusalCode> = {
  // Our own failures carry a code in their details, so this one is a request that got no answer.
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/unauthenticated': 'signedOut',
  'auth/network-request-failed': 'offline',
  unavailable: 'offline',
  'permission-denied': 'notAllowed',
};

/** The code that the app translates, for anything that was thrown. */
export function refusalCodeOf(failure: unknown): RefusalCode {
  if (failure instanceof Refusal) {
    return failure.code;
  }
  const {
    refusal,
    code = '',
    details,
  } = Object(failure) as {
    refusal?: RefusalCode;
    code?: string;
    details?: {code?: RefusalCode};
  };
  return refusal ?? details?.code ?? FIREBASE_CODES[code] ?? 'unexpected';
}
