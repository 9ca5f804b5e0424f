import type { Database } from '@/services/database-driver';
import type { DeviceServices } from '@/services/device-services';

/** `error` fails one operation. `exit` fails it and every later one, so that the process changes nothing more. */
export type Fault = { type: 'error' | 'exit'; pointIndex: number };

const URI_METHODS = ['getDocumentUri', 'getCacheUri', 'getImageSourceUri'];
const ASYNC_METHODS = [
  ...['readBytes', 'readBase64', 'readText', 'calculateSha256', 'copyFile', 'moveFile'],
  ...['createArchive', 'listEntries', 'extractEntries', 'decodeImage', 'encodeJpeg', 'copyTo'],
];

/** Makes each file operation, SQL statement and commit a fault point, and fails a chosen one. */
export class FaultInjector {
  /** The fault points that were reached since `arm`, in order. */
  pointNames: string[] = [];
  private fault: Fault | null = null;

  get hasFired(): boolean {
    return this.fault !== null && this.pointNames.length > this.fault.pointIndex;
  }

  get hasExited(): boolean {
    return this.hasFired && this.fault?.type === 'exit';
  }

  arm(fault: Fault | null): void {
    this.fault = fault;
    this.pointNames = [];
  }

  reachPoint(pointName: string): void {
    if (this.hasExited) throw new Error(`${pointName} was called after the injected exit`);
    this.pointNames.push(pointName);
    if (this.pointNames.length - 1 === this.fault?.pointIndex)
      throw new Error(`Injected fault at ${pointName}`);
  }

  instrumentServices(services: DeviceServices): DeviceServices {
    const imageProcessor = this.instrumentMethods(services.imageProcessor);
    return {
      ...services,
      archiver: this.instrumentMethods(services.archiver),
      fileStorage: this.instrumentMethods(services.fileStorage),
      imageProcessor: {
        decodeImage: async (uri) => {
          const { encodeJpeg, release } = await imageProcessor.decodeImage(uri);
          return { ...this.instrumentMethods({ encodeJpeg }), release };
        },
      },
      documentPicker: {
        ...services.documentPicker,
        pickFile: async () => {
          const document = await services.documentPicker.pickFile();
          return document && this.instrumentMethods(document);
        },
      },
    };
  }

  /** The driver reports every statement except the COMMIT of a transaction. */
  instrumentCommits(database: Database): void {
    const runTransaction = database.transaction.bind(database);
    database.transaction = (callback) =>
      runTransaction((transaction) => {
        const value = callback(transaction);
        this.reachPoint('COMMIT');
        return value;
      });
  }

  private instrumentMethods<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, member]: [string, unknown]) => {
      if (typeof member !== 'function' || URI_METHODS.includes(name)) return [name, member];
      const callMethod = (...parameters: unknown[]): unknown => {
        this.reachPoint(name);
        return Reflect.apply(member, service, parameters);
      };
      // An asynchronous method reports a failure by rejection.
      const callAsyncMethod = async (...parameters: unknown[]): Promise<unknown> => callMethod(...parameters);
      return [name, ASYNC_METHODS.includes(name) ? callAsyncMethod : callMethod];
    });
    return Object.fromEntries(entries) as Service;
  }
}
