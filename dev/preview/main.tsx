import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {GoogleAuthProvider, signInWithCredential} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {FUNCTIONS_REGION} from '../../domain/core/serverCall';
import {i18n} from '../../src/i18n';
import {createPushGateway} from '../../src/services/notices/push';
import type {Services} from '../../src/services/core/services';
import {HOST, PROJECT_ID, portsFrom} from '../addresses';
import {SAMPLE_OPERATOR} from '../operator';
import {authorizeCalendar} from './device/authorizeCalendar';
import {connectEmulators} from './device/backend';
import {callDevice} from './device/callDevice';
import {cardSheet} from './device/cardSheet';
import {confirmOwner, hasScreenLock} from './device/confirmOwner';
import {DatePicker} from './device/DatePicker';
import {files} from './device/files';
import {createFileStorage} from './device/fileStorage';
import {googleAccount, idTokenOf, type Person} from './device/googleAccount';
import {createKeyStore} from './device/keyStore';
import {links} from './device/links';
import {noticeTray} from './device/noticeTray';
import {claimPhone} from './device/phone';
import {shareFile} from './device/shareFile';
import {setTextScale} from './device/textScale';
import {Panel} from './panel/Panel';
import {isBroken} from './panel/requests';

const phone = await claimPhone();
const backend = connectEmulators(phone);
const storage = createAsyncStorage(phone);

const services: Services = {
  backend,
  storage,
  fileStorage: createFileStorage(phone),
  keyStore: createKeyStore(phone, backend),
  confirmOwner,
  hasScreenLock,
  keepScreenOn: () => () => {},
  // A browser cannot tell.
  isScreenReaderOn: () => isBroken('screenReader').catch(() => false),
  googleAccount,
  authorizeCalendar,
  push: createPushGateway(
    {backend, storage, reportCrash: console.error},
    noticeTray,
  ),
  callDevice,
  cardSheet,
  reportCrash: console.error,
  files,
  links,
  shareFile,
  // A download belongs to the person, and the page keeps no copy.
  forgetSharedFiles: async () => {},
  DatePicker,
  operator: {
    ...SAMPLE_OPERATOR,
    pagesUrl: `http://${HOST}:${portsFrom(Number(location.port)).functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/pages`,
  },
};

// Tests sign in without the screens, and `npm run screens` turns each screen to every language and text size without leaving it.
Object.assign(window, {
  async signInAs(person: Person) {
    await signInWithCredential(
      backend.auth,
      GoogleAuthProvider.credential(idTokenOf(person)),
    );
  },
  async showLanguage(language: string) {
    await i18n.changeLanguage(language);
  },
  setTextScale,
});

// Vite's live server sends each module when it is asked for, and a phone has this one offline too.
if (__DEV__) {
  import('../../src/services/core/documents/pdf');
}

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
createRoot(document.getElementById('panel')!).render(<Panel phone={phone} />);
