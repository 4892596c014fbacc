// Hermes lacks what these three provide, and later imports need it as they load.
import 'react-native-get-random-values';
import 'fast-text-encoding';
import 'intl-pluralrules';

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AccessibilityInfo, AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createAuthorizeCalendar} from './src/native/authorizeCalendar';
import {connectBackend} from './src/native/backend';
import {runInBackground} from './src/native/backgroundTask';
import {callDevice} from './src/native/callDevice';
import {keepScreenOn} from './src/native/callMode';
import {createCardSheet} from './src/native/cardSheet';
import {confirmOwner, hasScreenLock} from './src/native/confirmOwner';
import {startCrashReports} from './src/native/crashReports';
import {DatePicker} from './src/native/DatePicker';
import {createDeviceFiles} from './src/native/files';
import {fileStorage} from './src/native/fileStorage';
import {createGoogleAccount} from './src/native/googleAccount';
import {keyStore} from './src/native/keyStore';
import {links} from './src/native/links';
import {createNoticeTray} from './src/native/noticeTray';
import {readSettings} from './src/native/settings';
import {
  forgetSharedFiles,
  shareFile,
  tryForgettingSharedFiles,
} from './src/native/shareFile';
import {createPushGateway} from './src/services/notices/push';

const settings = readSettings();
const reportCrash = startCrashReports(settings);
const backend = connectBackend(settings);
const storage = createAsyncStorage('amaina');

/** @type {import('./src/services/core/services').Services} */
const services = {
  backend,
  storage,
  fileStorage,
  keyStore,
  confirmOwner,
  hasScreenLock,
  isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  keepScreenOn,
  googleAccount: createGoogleAccount(settings),
  authorizeCalendar: createAuthorizeCalendar(settings),
  push: createPushGateway({backend, storage, reportCrash}, createNoticeTray()),
  callDevice,
  cardSheet: createCardSheet(settings),
  reportCrash,
  files: createDeviceFiles(),
  links,
  shareFile,
  forgetSharedFiles,
  DatePicker,
  operator: {
    name: settings.OPERATOR_NAME,
    email: settings.OPERATOR_EMAIL,
    privacyPolicyUrl: settings.PRIVACY_POLICY_URL,
    termsUrl: settings.TERMS_URL,
    pagesUrl: settings.PAGES_URL,
  },
};

// The app may have been killed with a shared file still in its cache.
tryForgettingSharedFiles();
runInBackground(services.push.refresh);
AppRegistry.registerComponent(name, () => () => <App services={services} />);
