import {captureException, init} from '@sentry/react-native';
import type {Services} from '../services/core/services';
import {scrubReport} from './scrubReport';
import type {Settings} from './settings';

/** From here on, uncaught errors and rejected promises are reported too. */
export function startCrashReports(settings: Settings): Services['reportCrash'] {
  init({
    dsn: settings.SENTRY_DSN,
    beforeSend: scrubReport,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    // The native SDKs send these by themselves, where the scrubber cannot see them.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return error => {
    captureException(error);
  };
}
