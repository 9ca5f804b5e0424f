import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { Result } from 'neverthrow';

import type { OpenDatabaseError } from '@/database/open-database';
import { getSetting } from '@/database/settings';
import { getDefaultLanguage } from '@/domain/language';
import { createQueryClient, invalidateDatabaseQueries } from '@/features/data/query-client';
import { createI18n } from '@/i18n/create-i18n';
import type { DeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { runLaunchTasks } from './run-launch-tasks';
import { startServices } from './start-services';

export type StartResult = Result<Services, OpenDatabaseError>;

export type AppProcess = {
  i18n: I18n;
  queryClient: QueryClient;
  /** Succeeds at most once: later calls get the same services. After a failure, a call tries again. */
  start(): Promise<StartResult>;
};

const processByDevice = new WeakMap<DeviceServices, AppProcess>();

/**
 * Android can recreate the activity, and with it the React tree, while imports keep running in the same process.
 * The new tree must share their connection and mutexes, and must not delete their temporary files as stale.
 */
export function getAppProcess(deviceServices: DeviceServices): AppProcess {
  const appProcess = processByDevice.get(deviceServices) ?? createAppProcess(deviceServices);
  processByDevice.set(deviceServices, appProcess);
  return appProcess;
}

function createAppProcess(deviceServices: DeviceServices): AppProcess {
  const i18n = createI18n(getDefaultLanguage(deviceServices.system.getLanguageCode()));
  const queryClient = createQueryClient();
  let attempt: Promise<StartResult> | null = null;

  async function attemptStart(): Promise<StartResult> {
    const result = await startServices(deviceServices, () => invalidateDatabaseQueries(queryClient));
    if (result.isErr()) {
      attempt = null;
      return result;
    }
    const language = getSetting(result.value.database, 'language');
    if (language !== null) await i18n.changeLanguage(language);
    runLaunchTasks(result.value);
    return result;
  }

  return { i18n, queryClient, start: () => (attempt ??= attemptStart()) };
}
