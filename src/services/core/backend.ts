import type {FirebaseApp} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import {httpsCallable, type Functions} from 'firebase/functions';
import type {z} from 'zod';
import {Refusal, type RefusalCode} from '../../../domain/refusal';
import {callPath, type Call} from '../../../domain/core/serverCall';
import {observable} from './observable';

export interface Backend {
  auth: Auth;
  /** Replaced at sign-out, so read it when it is needed. */
  db: Firestore;
  openDatabase(): Firestore;
  functions: Functions;
}

/** The phone has its own copy. By default the SDK would also keep 40 MB of documents that nothing listens to. */
export const openFirestore = (app: FirebaseApp): Firestore =>
  initializeFirestore(app, {
    localCache: memoryLocalCache({
      garbageCollector: memoryEagerGarbageCollector(),
    }),
  });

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

const presumed = new WeakMap<
  Auth,
  ReturnType<typeof observable<string | null>>
>();

/** Who was signed in when the app last closed. It stands in until Auth answers, which takes 30 seconds on a network that hangs. */
export function presumedUserOf({auth}: Backend) {
  const user = presumed.get(auth) ?? observable<string | null>(null);
  presumed.set(auth, user);
  return user;
}

export const signedInId = (backend: Backend): string | null =>
  backend.auth.currentUser?.uid ?? presumedUserOf(backend).get();

export function currentUserId(backend: Backend): string {
  const id = signedInId(backend);
  if (!id) {
    throw new Refusal('signedOut');
  }
  return id;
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
