import {AppRegistry, NativeModules, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const TASK = 'refresh';

/** Has the system run `work` every 15 minutes at best: on Android with the app closed too, and after a restart. */
export function runInBackground(work: () => Promise<void>): void {
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);
  const run = (taskId: string) => work().finally(() => finish(taskId));
  // The library starts a headless task only for a closed app. One in Recents needs it too, or its timers stay frozen.
  const runHeadless = (taskId: string) =>
    NativeModules.HeadlessTasks.start(TASK, taskId);

  AppRegistry.registerHeadlessTask(
    TASK,
    () =>
      ({taskId}) =>
        run(taskId),
  );
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    Platform.OS === 'android' ? runHeadless : run,
    finish,
    // iOS refuses when its owner has turned background refresh off. Reminders and e-mail still come.
  ).catch(() => {});
}
