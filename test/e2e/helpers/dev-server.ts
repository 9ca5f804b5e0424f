const PORT = 8090;

/** The server that the end-to-end tests and the screenshots start, unless E2E_BASE_URL names a running one. */
export const devServer = {
  isExternal: process.env.E2E_BASE_URL !== undefined,
  baseUrl: process.env.E2E_BASE_URL ?? `http://localhost:${PORT}`,
  nodeArguments: ['dev/start.js', '--port', String(PORT)],
  // CI turns off the file watcher and the prompts.
  environment: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

/** The first page load waits for Metro to compile the app. */
export const APP_LOAD_TIMEOUT_MS = 300_000;
