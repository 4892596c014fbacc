import {z} from 'zod';

/** A document id from a caller. It cannot hold a `/`, so it cannot name another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
