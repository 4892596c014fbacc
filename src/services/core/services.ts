import type {ComponentType} from 'react';
import type {AuthorizeCalendar} from '../device/authorizeCalendar';
import type {CallDevice} from '../device/callDevice';
import type {CardSheet} from '../device/cardSheet';
import type {ConfirmOwner} from '../device/confirmOwner';
import type {DatePickerProps} from '../device/datePicker';
import type {DeviceFiles, SharedFile} from '../device/files';
import type {FileStorage} from '../device/fileStorage';
import type {GoogleAccount} from '../device/googleAccount';
import type {DeviceLinks} from '../device/links';
import type {PushGateway} from '../device/push';
import type {DeviceStorage, KeyStore} from '../device/storage';
import type {Backend} from './backend';

/** All that the app needs from outside itself. An entry point builds it and hands it to `App`. */
export interface Services {
  backend: Backend;
  storage: DeviceStorage;
  fileStorage: FileStorage;
  keyStore: KeyStore;
  confirmOwner: ConfirmOwner;
  /** Whether `confirmOwner` has anything to ask for. It shows no prompt and never rejects. */
  hasScreenLock(): Promise<boolean>;
  isScreenReaderOn(): Promise<boolean>;
  /** Keeps the screen from going dark until the returned function is called. */
  keepScreenOn(): () => void;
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
  /** Who runs the service. */
  operator: {
    name: string;
    email: string;
    privacyPolicyUrl: string;
    termsUrl: string;
    /** Where the server's public pages are. */
    pagesUrl: string;
  };
}
