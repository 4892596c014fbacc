import type {z} from 'zod';

/** Reads settings, or stops with the name of each one that is missing or wrong. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  source: object,
): z.output<Schema> {
  // `NAME=` in a file means unset, and must not be read as a zero.
  const given = Object.entries(source).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const names = new Set(result.error.issues.map(issue => issue.path[0]));
    throw new Error(`Missing or invalid settings: ${[...names].join(', ')}`);
  }
  return result.data;
}
