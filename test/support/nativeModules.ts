/** Stands in for each library's native half, with the library's own mock where it has one. */

global.fetch = jest
  .fn()
  .mockRejectedValue(new Error('No network in this test'));

jest.mock('react-native-config', () => ({
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'demo-amaina',
  FIREBASE_APP_ID: 'app',
  GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.ios',
  STRIPE_PUBLISHABLE_KEY: 'pk_test_phone',
  SENTRY_DSN: 'https://key@sentry.invalid/1',
  OPERATOR_NAME: 'Amaina Salud',
  OPERATOR_EMAIL: 'ayuda@amaina.example',
  PRIVACY_POLICY_URL: 'https://amaina.example/privacidad',
  TERMS_URL: 'https://amaina.example/terminos',
  PAGES_URL: 'https://amaina.example/pages',
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@stripe/stripe-react-native', () => ({
  ...require('@stripe/stripe-react-native/jest/mock'),
  CardActionError: {Canceled: 'Canceled'},
  PaymentSheet: {LinkDisplay: {NEVER: 'never'}},
  PaymentSheetError: {Canceled: 'Canceled', Failed: 'Failed'},
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);

const mockFunctions = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));

jest.mock('@react-native-documents/picker', () => ({
  ...mockFunctions('pick', 'keepLocalCopy'),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: mockFunctions(
    'configure',
    'hasPlayServices',
    'signIn',
    'signOut',
  ),
}));
jest.mock('@sentry/react-native', () =>
  mockFunctions('init', 'captureException'),
);
jest.mock('react-native-background-fetch', () =>
  mockFunctions('configure', 'finish', 'registerHeadlessTask'),
);
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    ...mockFunctions(
      'appendFile',
      'cp',
      'exists',
      'lstat',
      'mkdir',
      'readFile',
      'slice',
      'stat',
      'unlink',
      'writeFile',
    ),
  },
  android: mockFunctions('actionViewIntent', 'getSDCardApplicationDir'),
  ios: mockFunctions('excludeFromBackupKey', 'openDocument'),
}));
jest.mock('react-native-haptic-feedback', () => mockFunctions('trigger'));
jest.mock('react-native-image-crop-picker', () =>
  mockFunctions('clean', 'openPicker'),
);
jest.mock('react-native-incall-manager', () =>
  mockFunctions(
    'setKeepScreenOn',
    'start',
    'startRingback',
    'stopRingback',
    'stop',
  ),
);
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  ...mockFunctions(
    'getAllGenericPasswordServices',
    'getGenericPassword',
    'getSupportedBiometryType',
    'isPasscodeAuthAvailable',
    'resetGenericPassword',
    'setGenericPassword',
  ),
}));
jest.mock('react-native-share', () => mockFunctions('open'));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: mockFunctions('getUserMedia'),
}));
