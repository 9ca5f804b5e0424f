import { format } from 'node:util';

import { stopWorker } from '../fakes/node/blocking-worker';

// The app's queues and queries update the screen on their own schedule, outside any action of a test.
const ACT_WARNING = /not wrapped in act\(/;

const consoleErrors: string[] = [];

// A test that expects an error replaces this with `jest.spyOn(console, 'error').mockImplementation()`.
function recordConsoleError(...parameters: unknown[]): void {
  const message = format(...parameters);
  if (!ACT_WARNING.test(message)) consoleErrors.push(message);
}

beforeEach(() => {
  console.error = recordConsoleError;
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});

afterAll(stopWorker);
