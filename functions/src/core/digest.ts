import {createHmac, hkdfSync} from 'node:crypto';
import type {Settings} from './settings';

/**
 * Stands for an address or a short code in the database. It is keyed, since
 * every such value could be tried against a plain hash. A new server key
 * changes it, so it suits only what expires within hours.
 */
export function digestOf(
  {SERVER_KEY}: Pick<Settings, 'SERVER_KEY'>,
  ...parts: string[]
): string {
  const key = hkdfSync('sha256', SERVER_KEY[0], '', 'digest', 32);
  return createHmac('sha256', Buffer.from(key))
    .update(JSON.stringify(parts))
    .digest('hex');
}
