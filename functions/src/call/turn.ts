import {createHmac, randomUUID} from 'node:crypto';
import type {IceSettings} from '../../../domain/call/room';
import {SECOND} from '../../../domain/core/time';
import type {Settings} from '../core/settings';

/** Credentials in the form that coturn's `use-auth-secret` checks. The name is random, so its log names nobody. */
export function iceSettings(
  {TURN_URLS: urls, TURN_SECRET, TURN_RELAY_ONLY}: Settings,
  expiresAt: number,
): IceSettings {
  if (urls.length === 0) {
    return {iceServers: [], iceTransportPolicy: 'all'};
  }
  const username = `${Math.ceil(expiresAt / SECOND)}:${randomUUID()}`;
  const credential = createHmac('sha1', TURN_SECRET)
    .update(username)
    .digest('base64');
  return {
    iceServers: [{urls, username, credential}],
    iceTransportPolicy: TURN_RELAY_ONLY ? 'relay' : 'all',
  };
}
