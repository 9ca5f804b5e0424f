import { spawn } from 'node:child_process';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { devServer } from '../../test/e2e/helpers/dev-server';

const POLL_INTERVAL_MS = 500;

/** Resolves, when the server answers, with the function that stops it. */
export async function startDevServer(): Promise<() => void> {
  if (devServer.isExternal) return () => {};

  const server = spawn(process.execPath, devServer.nodeArguments, {
    env: { ...process.env, ...devServer.environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  while ((await fetch(devServer.baseUrl).catch(() => null)) === null) {
    if (server.exitCode !== null) throw new Error(`The dev server exited with code ${server.exitCode}`);
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  return () => void server.kill();
}
