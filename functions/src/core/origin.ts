import {isIPv6} from 'node:net';
import type {CallableRequest} from 'firebase-functions/https';

/** What a request itself tells of whoever sent it. */
export interface Origin {
  /** Tells callers apart before they sign in. */
  network?: string;
  /** How their session was opened, in Firebase's words. */
  signInProvider?: string;
}

/** One subscriber has a whole IPv6 /64, and can call from any address in it. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) {
    return address;
  }
  const [start = [], end = []] = address
    .split('::')
    .map(half => half.match(/\w+/g) ?? []);
  const zeros = Array.from({length: 8 - start.length - end.length}, () => '0');
  return [...start, ...zeros, ...end]
    .slice(0, 4)
    .map(group => parseInt(group, 16).toString(16))
    .join(':');
}

export function originOf({auth, rawRequest}: CallableRequest): Origin {
  // Google appends the address that it saw. Those before it, `request.ip` among them, are the caller's own claim.
  const address = rawRequest.get('x-forwarded-for')?.split(',').at(-1);
  return {
    network: networkOf(address?.trim() ?? ''),
    signInProvider: auth?.token.firebase.sign_in_provider,
  };
}
