/** The ways that a link comes into the app and goes out of it. */
export interface DeviceLinks {
  /** Gives the link that started the app, if one did, and each one that is opened afterwards. */
  watch(onLink: (link: string) => void): void;
  /** Opens the share sheet. */
  share(message: string): Promise<void>;
}
