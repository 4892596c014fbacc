export interface GoogleAccount {
  /** A Google ID token, or null when the person closes the chooser. */
  signIn(): Promise<string | null>;
  signOut(): Promise<void>;
}
