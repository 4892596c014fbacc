import type {ComponentType} from 'react';
import type {Backend} from './backend';
import type {AuthorizeCalendar} from '../scheduling/calendar';
import type {ConfirmOwner} from '../device/confirmOwner';
import type {DeviceLinks} from '../patients/invitations';
import type {CardSheet} from '../payments/payments';
import type {DeviceFiles} from '../verification/profileFiles';
import type {PushGateway} from '../notices/push';
import type {CallDevice} from '../device/callDevice';

/** The part of AsyncStorage that the app uses. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The keychain, as texts by name. */
export interface KeyStore {
  names(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface GoogleAccount {
  /** A Google ID token, or null when the person closes the chooser. */
  signIn(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

export interface DatePickerProps {
  mode?: 'date' | 'time';
  /** These three are calendar dates, such as `2027-01-07`. A time has only a value, such as `09:30`. */
  value: string;
  min?: string;
  max?: string;
  title: string;
  onPick(date: string): void;
  onClose(): void;
}

/** All that the app needs from outside itself. An entry point builds it and hands it to `App`. */
export interface Services {
  backend: Backend;
  storage: DeviceStorage;
  keyStore: KeyStore;
  confirmOwner: ConfirmOwner;
  googleAccount: GoogleAccount;
  cardSheet: CardSheet;
  authorizeCalendar: AuthorizeCalendar;
  push: PushGateway;
  callDevice: CallDevice;
  /** Tells the team of an error that a screen could not survive. */
  reportCrash(error: unknown): void;
  files: DeviceFiles;
  links: DeviceLinks;
  /** Opens the share sheet. False when the person closed it. */
  shareFile(file: SharedFile): Promise<boolean>;
  /** Removes the copies that sharing left on the device. */
  forgetSharedFiles(): Promise<void>;
  /** The platform's date picker, open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
