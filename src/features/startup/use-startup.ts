import { useEffect, useState } from 'react';

import type { DeviceServices } from '@/services/device-services';

import { getAppProcess, type AppProcess, type StartResult } from './app-process';

type Startup = Pick<AppProcess, 'i18n' | 'queryClient'> & {
  /** Null until the first attempt has finished. */
  result: StartResult | null;
  retry(): void;
};

export function useStartup(deviceServices: DeviceServices): Startup {
  const { i18n, queryClient, start } = getAppProcess(deviceServices);
  const [result, setResult] = useState<StartResult | null>(null);

  useEffect(() => {
    void start().then(setResult);
  }, [start]);

  useEffect(() => {
    // After a success, the navigator hides it once the first screen is mounted.
    if (result?.isErr()) deviceServices.system.hideSplashScreen();
  }, [deviceServices, result]);

  return { i18n, queryClient, result, retry: () => void start().then(setResult) };
}
