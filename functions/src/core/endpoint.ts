import type {z} from 'zod';
import type {User} from '../../../domain/account/user';
import {maySignInWith} from '../../../domain/core/role';
import type {Call} from '../../../domain/core/serverCall';
import {Refusal} from '../../../domain/refusal';
import {users} from '../collections';
import {isSuspended} from './accountStatus';
import type {Context} from './context';
import {digestOf} from './digest';
import type {Origin} from './origin';
import {countCall} from './rateLimit';
import {readDocument} from './readDocument';

type Caller<Roles> = Roles extends 'visitor'
  ? null
  : Roles extends 'newcomer'
    ? {id: string}
    : User;

export interface Endpoint<Output = unknown> {
  call: Call;
  run(
    context: Context,
    userId: string | undefined,
    data: unknown,
    origin?: Origin,
  ): Promise<Output>;
}

/**
 * Puts a call's checks before its handler: sign-in, input, rate, role and suspension.
 * The role comes from the database, since an ID token outlives a change to it.
 */
export function handle<
  Input extends z.ZodType,
  Output,
  Roles extends Call['roles'],
>(
  call: Call<Input, Output, Roles>,
  handler: (
    context: Context,
    caller: Caller<Roles>,
    input: z.output<Input>,
  ) => Promise<NoInfer<Output>>,
): Endpoint<Output> {
  const {roles}: Call = call;
  const barsSuspended =
    typeof roles !== 'string' &&
    roles.includes('therapist') &&
    !call.whileSuspended;

  function inputOf(data: unknown) {
    const input = call.input.safeParse(data);
    if (!input.success) {
      throw new Refusal('invalidInput');
    }
    return input.data;
  }

  return {
    call,
    async run(context, userId, data, origin = {}) {
      if (roles === 'visitor') {
        const input = inputOf(data);
        const network = digestOf(context.settings, origin.network ?? '');
        await countCall(context, call, network);
        return handler(context, null as Caller<Roles>, input);
      }
      if (!userId) {
        throw new Refusal('signedOut');
      }
      const input = inputOf(data);
      const reading = Promise.all([
        readDocument(users(context.db).doc(userId)),
        barsSuspended && isSuspended(context.db, userId),
      ]);
      const [[account, suspended]] = await Promise.all([
        reading,
        // A refusal waits for the read, so that no work outlives its call.
        countCall(context, call, userId).finally(() => reading),
      ]);
      const user = account.data();
      if (user?.deletedAt && !call.whileClosed) {
        throw new Refusal('accountClosed');
      }
      if (roles !== 'newcomer' && !(user && roles.includes(user.role))) {
        throw new Refusal('notAllowed');
      }
      if (user && !maySignInWith(user.role, origin.signInProvider)) {
        throw new Refusal('staffUseGoogle');
      }
      if (suspended) {
        throw new Refusal('suspended');
      }
      return handler(context, (user ?? {id: userId}) as Caller<Roles>, input);
    },
  };
}
