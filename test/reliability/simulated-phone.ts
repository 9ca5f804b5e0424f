import { setImmediate as flushPromises } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'drizzle-orm';

import { runLaunchTasks } from '@/features/startup/run-launch-tasks';
import { startServices } from '@/features/startup/start-services';
import { retryPendingCaptures } from '@/photos/capture-queue';
import { processPendingFileDeletions } from '@/photos/file-cleanup';
import type { Services } from '@/services/services';

import type { FakeDevice } from '../fakes/fake-device';
import { createFakeDevice } from '../helpers/fake-device';
import { FaultInjector, type Fault } from './fault-injector';
import { listStorageViolations } from './invariants';
import { EMPTY_MODEL, readModel, type Model } from './model';

export type OperationContext = {
  device: FakeDevice;
  services: Services;
  /** Returns the ID of a residence or a record by its key, or of a room by `<residence key>/<kind>`. */
  getId(key: string): string;
  /** Notes that the app has told the user that it stored this photo. */
  acceptPhoto(fileUri: string): void;
};

/** One user action, with the app's functions that perform it and its effect on the model. */
export type Operation = {
  name: string;
  time: Date;
  /** Resolves with true when the app reports success. */
  run(context: OperationContext): Promise<boolean>;
  apply(model: Model): Model;
};

export type OperationOutcome = { pointNames: string[]; hasFaultFired: boolean; isApplied: boolean };

/** Runs operations under faults and throws when one breaks an invariant. */
export class SimulatedPhone {
  model = EMPTY_MODEL;
  private time = new Date(0);

  private constructor(
    private readonly device: FakeDevice,
    private readonly injector: FaultInjector,
    private services: Services,
  ) {}

  /** Returns an empty phone, or one with a copy of the files and the database of `source`. */
  static async create(source?: SimulatedPhone): Promise<SimulatedPhone> {
    // The codec returns its input, so that the model can predict a file's name.
    const device = createFakeDevice({
      imageCodec: { readSize: async () => ({ width: 4, height: 3 }), encodeJpeg: async (bytes) => bytes },
    });
    if (source !== undefined) copyDocuments(source.device, device);
    const injector = new FaultInjector();
    device.databaseDriver.onStatement = (statement) => injector.reachPoint(statement);
    const phone: SimulatedPhone = new SimulatedPhone(device, injector, await launchApp(device, injector));
    device.system.getCurrentTime = () => phone.time;
    phone.model = source?.model ?? EMPTY_MODEL;
    return phone;
  }

  /** An exit is always followed by a restart, and an error when `shouldRestart` is true. */
  async runOperation(
    operation: Operation,
    fault: Fault | null = null,
    shouldRestart = false,
  ): Promise<OperationOutcome> {
    const { injector } = this;
    const acceptedFileUris: string[] = [];
    const context = this.createContext(acceptedFileUris);
    this.time = operation.time;

    injector.arm(fault);
    const isReportedOk = await operation.run(context).catch((error: unknown) => {
      // On the phone, a read that throws reaches the screen's error boundary.
      if (injector.hasFired) return false;
      throw error;
    });
    const isAcknowledged = isReportedOk && !injector.hasExited;
    await flushPromises();
    const { pointNames, hasFired, hasExited } = injector;
    injector.arm(null);

    if (shouldRestart || hasExited) await this.restart();
    else if (hasFired) await resumeQueues(this.services);

    const modelBefore = this.model;
    const expectedModel = operation.apply(modelBefore);
    this.model = readModel(this.services.database);
    const isApplied = isDeepStrictEqual(this.model, expectedModel);
    const mayBeUnapplied = hasFired && !isAcknowledged;
    const violations = listStorageViolations(
      { device: this.device, services: this.services },
      acceptedFileUris,
    );
    if (!isApplied && !(mayBeUnapplied && isDeepStrictEqual(this.model, modelBefore))) {
      violations.push(`Expected ${JSON.stringify(expectedModel)}, but found ${JSON.stringify(this.model)}`);
    }
    if (violations.length > 0) {
      const faultName =
        fault === null
          ? 'no fault'
          : `${fault.type} at ${fault.pointIndex} (${pointNames[fault.pointIndex]})`;
      throw new Error(`${operation.name} with ${faultName}:\n${violations.join('\n')}`);
    }
    return { pointNames, hasFaultFired: hasFired, isApplied };
  }

  /** The worst case between two launches: the cache is emptied and an iOS update moves the container. */
  private async restart(): Promise<void> {
    this.device.restart();
    this.device.fileStorage.clearCache();
    this.device.fileStorage.changeContainerPath();
    this.services = await launchApp(this.device, this.injector);
  }

  private createContext(acceptedFileUris: string[]): OperationContext {
    const idsByKey = new Map(
      this.services.database.values<[string, string]>(sql`
        SELECT created_at, id FROM residences UNION ALL SELECT created_at, id FROM records UNION ALL
        SELECT created_at || '/' || kind, rooms.id FROM rooms JOIN residences ON residences.id = residence_id`),
    );
    return {
      device: this.device,
      services: this.services,
      getId(key) {
        const id = idsByKey.get(key);
        if (id === undefined) throw new Error(`No row has the key ${key}`);
        return id;
      },
      acceptPhoto: (fileUri) => {
        if (!this.injector.hasExited) acceptedFileUris.push(fileUri);
      },
    };
  }
}

function copyDocuments({ fileStorage: source }: FakeDevice, { fileStorage: target }: FakeDevice): void {
  for (const path of source.listFilePaths(source.getDocumentUri(''))) {
    target.writeFile(target.getDocumentUri(path), source.readFile(source.getDocumentUri(path)));
  }
}

async function launchApp(device: FakeDevice, injector: FaultInjector): Promise<Services> {
  const services = (
    await startServices(injector.instrumentServices(device.getServices()), () => {})
  )._unsafeUnwrap();
  injector.instrumentCommits(services.database);
  ignoreQueueRejections(services);
  runLaunchTasks(services);
  await resumeQueues(services);
  return services;
}

async function resumeQueues(services: Services): Promise<void> {
  await Promise.all([processPendingFileDeletions(services), retryPendingCaptures(services)]);
}

/** Nothing awaits the capture queue. A failed read rejects its run, which the phone ignores and Jest does not. */
function ignoreQueueRejections({ captureQueue: { mutex } }: Services): void {
  const runExclusive = mutex.runExclusive.bind(mutex);
  mutex.runExclusive = (callback) => {
    const run = runExclusive(callback);
    run.catch(() => {});
    return run;
  };
}
