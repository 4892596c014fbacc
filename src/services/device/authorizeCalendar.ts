/** Shows Google's consent screen. It gives a code for the server to redeem, or null when the person closes it. */
export type AuthorizeCalendar = (request: {
  scopes: string[];
  /** The account to suggest. */
  email: string;
  /** False for someone who has only signed in with a mailed code. */
  isGoogleAccount: boolean;
}) => Promise<string | null>;
