import {z} from 'zod';

const written = (pattern: RegExp) =>
  z.string().regex(pattern).transform(Number);

/** Digits only: `30.000` is thirty to one reader and thirty thousand to another. */
export const wholeNumber = (least: number, most: number) =>
  written(/^\d+$/).pipe(z.number().min(least).max(most));

/** Two decimals at most, so that a thousands mark is never taken for a point. */
export const percentage = written(/^\d+(\.\d\d?)?$/).pipe(z.number().max(100));

export const isLoopback = ({hostname}: {hostname: string}): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

/** A web address with TLS. Only one that never leaves the machine may do without. */
export const secureUrl = z
  .url({protocol: /^https?$/, abort: true})
  .refine(text => {
    const address = new URL(text);
    return address.protocol === 'https:' || isLoopback(address);
  });

/** Reads settings, or stops with the name of each one that is missing or wrong. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  source: object,
): z.output<Schema> {
  // A pasted secret often ends in a line break, and `NAME=` in a file means unset.
  const given = Object.entries(source)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const names = new Set(result.error.issues.map(issue => issue.path[0]));
    throw new Error(`Missing or invalid settings: ${[...names].join(', ')}`);
  }
  return result.data;
}
