import type {Context} from '../../functions/src/core/context';

/** The server at an earlier instant. Its mail would be long gone, so none is sent. */
export const asOf = (context: Context, instant: number): Context => ({
  ...context,
  now: () => instant,
  mail: {async send() {}},
});
