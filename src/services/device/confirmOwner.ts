/** `noCode` means that the phone has no screen lock to ask for. */
export type OwnerAnswer =
  'confirmed' | 'cancelled' | 'noCode' | 'tooManyTries' | 'failed';

/** Has the system ask for the owner's face, fingerprint or code. It never rejects. */
export type ConfirmOwner = (prompt: {
  title: string;
  cancel: string;
}) => Promise<OwnerAnswer>;
