/** `knownKeys/{userId}_{peerId}`: the key of another person's that the account has acknowledged. */
export interface KnownKey {
  key: string;
  /** The same key, sealed by the account, which the server cannot forge. */
  sealed: string;
}

export interface Acknowledgement {
  key?: string;
  /** Its envelope opened on this phone. */
  isProven?: boolean;
}

interface Acquaintance {
  /** All the other person's keys, the one in use last. */
  keys: string[];
  /** The one that this phone has seen them use. */
  pinned: string | null;
  /** The keys that the two had when they met. */
  firstKeys?: string[];
  acknowledged?: Acknowledgement;
}

/** The key that an account knows someone by. The server's word counts only on a phone that has pinned none. */
export function knownKeyOf({
  keys,
  pinned,
  firstKeys = [],
  acknowledged = {},
}: Acquaintance): string | undefined {
  const {key, isProven} = acknowledged;
  return isProven && key === keys[keys.length - 1]
    ? key
    : (pinned ?? key ?? keys.find(one => firstKeys.includes(one)) ?? keys[0]);
}
