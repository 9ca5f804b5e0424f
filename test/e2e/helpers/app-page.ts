import type { Page } from 'playwright-core';

import { APP_LOAD_TIMEOUT_MS } from './dev-server';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isRemoteUrl(url: URL): boolean {
  return /^(http|ws)s?:$/.test(url.protocol) && !LOOPBACK_HOSTS.includes(url.hostname);
}

/** Returns a list that collects the page's console errors, uncaught errors and non-loopback requests. */
export async function monitorPage(page: Page): Promise<string[]> {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`console.error: ${message.text()}`);
  });
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack ?? error.message}`));
  await page.route(isRemoteUrl, (route) => {
    problems.push(`Non-loopback request: ${route.request().url()}`);
    return route.abort();
  });
  // No socket is connected to its server, so Metro cannot reload the page when a file changes.
  await page.routeWebSocket(/./, (socket) => {
    if (isRemoteUrl(new URL(socket.url()))) problems.push(`Non-loopback socket: ${socket.url()}`);
  });
  return problems;
}

/** Loads `url` and waits until the app hides its splash screen. Rejects at the first uncaught error. */
export async function openApp(page: Page, url: string): Promise<void> {
  const timeout = APP_LOAD_TIMEOUT_MS;
  const uncaughtError = new Promise<never>((_, reject) => page.once('pageerror', reject));
  async function loadApp(): Promise<void> {
    await page.goto(url, { timeout });
    await page.waitForFunction(() => window.fakeDevice?.system.isSplashScreenVisible === false, null, {
      timeout,
    });
  }
  await Promise.race([loadApp(), uncaughtError]);
}

/** Describes each visible control that has no role or no accessible name. */
export function findUnlabelledControls(page: Page): Promise<string[]> {
  const controls = page.locator(
    'button, a[href], input, textarea, [tabindex="0"], [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
  );
  return controls.evaluateAll((elements) =>
    elements.flatMap((element) => {
      const isExposed = element.checkVisibility() && element.closest('[aria-hidden=true], [inert]') === null;
      // A Modal traps the focus with empty, presentational elements.
      if (!isExposed || element.matches(':is([role=none], [role=presentation]):empty')) return [];

      const isField = element.matches('input, textarea');
      const hasRole = isField || element.matches('button, a[href], [role]');
      const hasName = element.getAttribute('aria-label') || (!isField && element.textContent?.trim());
      if (hasRole && hasName) return [];
      const markup = element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
      return [`Control has no ${hasRole ? 'accessible name' : 'role'}: ${markup}`];
    }),
  );
}
