import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that iOS and Android allow. */
const FETCH_INTERVAL_MINUTES = 15;

type BackgroundTask = () => Promise<void>;

/** The system penalizes an app that does not finish a task, so a failed task is finished too. */
async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  await task().catch(console.warn);
  BackgroundFetch.finish(taskId);
}

/** Runs `task` periodically while the app is in the background. Call it once the UI is mounted. */
export function scheduleBackgroundFetch(task: BackgroundTask): void {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => runTask(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
    // iOS rejects when the user has switched off Background App Refresh.
  ).catch(console.warn);
}

/** Lets Android run `task` after the app was terminated. Call it while index.js is evaluated. */
export function registerHeadlessFetch(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}
