import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundRefresh } from './types';

const TASK = 'understudy-refresh';
const SHORTEST_INTERVAL_MIN = 15;

/** Call at module scope: when the system wakes the app for this, no component is mounted. */
export function defineBackgroundRefresh(refresh: () => Promise<void>) {
  defineTask(TASK, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('Background refresh failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundRefresh: BackgroundRefresh = {
  enable: () => registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MIN }),
  disable: () => unregisterTaskAsync(TASK),
};
