import type {z} from 'zod';
import type {Role} from './role';

export const FUNCTIONS_REGION = 'us-east1';

/** One server call, as both the app and the server know it. */
export interface Call<
  Input extends z.ZodType = z.ZodType,
  Output = unknown,
  Roles = readonly Role[] | 'newcomer' | 'visitor',
> {
  name: string;
  /**
   * Who may call. A newcomer is signed in and may not have chosen a role yet. A
   * visitor is anyone at all, and shares the hourly limit with their network.
   */
  roles: Roles;
  input: Input;
  /** Calls that one user may make in an hour. Without it, the server's default applies. */
  hourlyLimit?: number;
  /** A closed account may call it too. */
  whileClosed?: boolean;
  /** A suspended therapist may call it too, since it reaches no patient. */
  whileSuspended?: boolean;
  /** Never set: it only carries the answer's type. */
  output?: Output;
}

export const defineCall =
  <Output = null>() =>
  <Input extends z.ZodType, const Roles extends Call['roles']>(
    call: Call<Input, Output, Roles>,
  ): Call<Input, Output, Roles> =>
    call;

/** The busiest calls deploy alone and scale alone. The rest share `api` and its warm instances. */
const DEPLOYED_ALONE = [
  'matchTherapists',
  'assistantReply',
  'createHold',
  'confirmBooking',
  'issueVideoToken',
];

export const isDeployedAlone = ({name}: Call): boolean =>
  DEPLOYED_ALONE.includes(name);

export const callPath = (call: Call): string =>
  isDeployedAlone(call) ? call.name : `api/${call.name}`;
