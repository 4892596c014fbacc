export type SealingRefusal =
  'keyMissing' | 'peerKeyMissing' | 'codeNotYours' | 'deviceStorageFailed';
