import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { Result } from 'neverthrow';
import { useEffect, useState } from 'react';

import type { OpenDatabaseError } from '@/database/open-database';
import { getSetting } from '@/database/settings';
import { getDefaultLanguage } from '@/domain/language';
import { createQueryClient, invalidateDatabaseQueries } from '@/features/data/query-client';
import { createI18n } from '@/i18n/create-i18n';
import type { DeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { startServices } from './start-services';

type Startup = {
  i18n: I18n;
  queryClient: QueryClient;
  /** Null until the first attempt has finished. */
  result: Result<Services, OpenDatabaseError> | null;
  retry(): void;
};

export function useStartup(deviceServices: DeviceServices): Startup {
  const [i18n] = useState(() => createI18n(getDefaultLanguage(deviceServices.system.getLanguageCode())));
  const [queryClient] = useState(createQueryClient);
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<Startup['result']>(null);

  useEffect(() => {
    async function startApp(): Promise<void> {
      const started = await startServices(deviceServices, () => invalidateDatabaseQueries(queryClient));
      if (started.isOk()) {
        const language = getSetting(started.value.database, 'language');
        if (language !== null) await i18n.changeLanguage(language);
      } else {
        deviceServices.system.hideSplashScreen();
      }
      setResult(started);
    }
    void startApp();
  }, [deviceServices, i18n, queryClient, attemptCount]);

  return { i18n, queryClient, result, retry: () => setAttemptCount(attemptCount + 1) };
}
