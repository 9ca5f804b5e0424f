import path from 'node:path';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

import type { WorkerChannel, WorkerOperations, WorkerRequest, WorkerResponse } from './worker-operations';

const OPERATION_TIMEOUT_MS = 120_000;

let connection: (WorkerChannel & { worker: Worker }) | null = null;

/**
 * Runs a sharp or Chromium operation in a worker thread and blocks until it ends. No fake time can pass
 * meanwhile, so a test under fake timers has the same result on a fast and on a busy machine.
 */
export function runInWorker<Name extends keyof WorkerOperations>(
  name: Name,
  ...parameters: Parameters<WorkerOperations[Name]>
): Awaited<ReturnType<WorkerOperations[Name]>> {
  connection ??= startWorker();
  const { port, signal } = connection;
  Atomics.store(signal, 0, 0);
  port.postMessage({ name, parameters } satisfies WorkerRequest);
  // The notification of the previous operation can arrive late, so the value is checked again.
  while (Atomics.load(signal, 0) === 0) {
    if (Atomics.wait(signal, 0, 0, OPERATION_TIMEOUT_MS) === 'timed-out') {
      throw new Error(`Worker operation ${name} exceeded ${OPERATION_TIMEOUT_MS} ms`);
    }
  }

  const response = receiveMessageOnPort(port)?.message as WorkerResponse;
  if ('errorMessage' in response) throw new Error(response.errorMessage);
  return response.value as Awaited<ReturnType<WorkerOperations[Name]>>;
}

/** Closes Chromium and ends the worker thread, if they were started. */
export async function stopWorker(): Promise<void> {
  if (connection === null) return;
  const { worker } = connection;
  runInWorker('closeBrowser');
  connection = null;
  await worker.terminate();
}

function startWorker(): WorkerChannel & { worker: Worker } {
  const { port1, port2 } = new MessageChannel();
  const signal = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const entryPath = path.join(__dirname, 'worker-operations.ts');
  const worker = new Worker(`require('tsx/cjs'); require(${JSON.stringify(entryPath)});`, {
    eval: true,
    workerData: { port: port2, signal } satisfies WorkerChannel,
    transferList: [port2],
  });
  worker.unref();
  return { worker, port: port1, signal };
}
