import BackgroundFetch from 'react-native-background-fetch';

import { registerHeadlessFetch, scheduleBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn().mockResolvedValue(2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function scheduleTask(task: () => Promise<void>) {
  scheduleBackgroundFetch(task);
  const [, emitFetch, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { emitFetch, emitTimeout };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('finishes a fetch only after its task', async () => {
  const fetching = scheduleTask(async () => {}).emitFetch('fetch');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await fetching;
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes a fetch whose task failed', async () => {
  await scheduleTask(() => Promise.reject(new Error('Failed'))).emitFetch('fetch');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes a fetch that the system cancels', () => {
  const { emitFetch, emitTimeout } = scheduleTask(() => new Promise(() => {}));
  emitFetch('fetch');
  emitTimeout('fetch');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('logs a denial of background refresh', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(1);
  scheduleTask(jest.fn());
  await Promise.resolve();
  expect(console.warn).toHaveBeenCalledWith(1);
});

it('does not run the task for a headless timeout', async () => {
  const task = jest.fn();
  registerHeadlessFetch(task);
  await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'fetch', timeout: true });
  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
