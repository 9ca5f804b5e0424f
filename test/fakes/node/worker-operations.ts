import { workerData, type MessagePort } from 'node:worker_threads';

import type { Browser } from 'playwright-core';

import { launchChromium, printWithChromium } from './chromium-printer';
import { drawJpegPattern, sharpCodec } from './sharp-codec';

let browser: Browser | undefined;

const operations = {
  ...sharpCodec,
  drawJpegPattern,
  async printHtml(html: string): Promise<Uint8Array> {
    browser ??= await launchChromium();
    return printWithChromium(browser, html);
  },
  closeBrowser: async (): Promise<void> => browser?.close(),
};

export type WorkerOperations = typeof operations;
export type WorkerRequest = { name: keyof WorkerOperations; parameters: unknown[] };
export type WorkerResponse = { value: unknown } | { errorMessage: string };
/** The worker stores 1 in `signal[0]` after it has posted a response to `port`. */
export type WorkerChannel = { port: MessagePort; signal: Int32Array };

async function runOperation({ name, parameters }: WorkerRequest): Promise<WorkerResponse> {
  try {
    return { value: await Reflect.apply(operations[name], undefined, parameters) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

const { port, signal } = workerData as WorkerChannel;
port.on('message', async (request: WorkerRequest) => {
  port.postMessage(await runOperation(request));
  Atomics.store(signal, 0, 1);
  Atomics.notify(signal, 0);
});
