// A mock of expo-file-system on Node.js's file system, with the library's failure behaviour, for the adapter tests.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'expo-file-system-'));

class FileSystemEntry {
  constructor(public uri: string) {}

  get name(): string {
    return path.basename(this.filePath);
  }

  /** Throws for a missing entry. */
  delete(): void {
    fs.rmSync(this.filePath, { recursive: true });
  }

  get filePath(): string {
    if (/[[\] ]/.test(this.uri)) throw new Error(`Android's URI.create rejects ${this.uri}`);
    return fileURLToPath(this.uri);
  }

  protected getStats(): fs.Stats | undefined {
    return fs.statSync(this.filePath, { throwIfNoEntry: false });
  }
}

export class File extends FileSystemEntry {
  static pickFileAsync = jest.fn();

  get exists(): boolean {
    return this.getStats()?.isFile() ?? false;
  }

  get size(): number | null {
    return this.getStats()?.size ?? null;
  }

  create(): void {
    fs.writeFileSync(this.filePath, '', { flag: 'wx' });
  }

  write(text: string): void {
    fs.writeFileSync(this.filePath, text);
  }

  /** Throws for a missing file, as on iOS. */
  open(): { writeBytes(bytes: Uint8Array): void; close(): void } {
    const descriptor = fs.openSync(this.filePath, fs.constants.O_WRONLY | fs.constants.O_APPEND);
    return { writeBytes: (bytes) => fs.writeSync(descriptor, bytes), close: () => fs.closeSync(descriptor) };
  }

  async text(): Promise<string> {
    return fs.readFileSync(this.filePath, 'utf8');
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(this.filePath));
  }

  async copy(target: File | Directory): Promise<void> {
    const targetPath = target instanceof Directory ? path.join(target.filePath, this.name) : target.filePath;
    fs.copyFileSync(this.filePath, targetPath, fs.constants.COPYFILE_EXCL);
  }

  async move(target: File): Promise<void> {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory extends FileSystemEntry {
  static pickDirectoryAsync = jest.fn();

  constructor(uri: string) {
    super(uri.endsWith('/') ? uri : `${uri}/`);
  }

  get exists(): boolean {
    return this.getStats()?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.filePath, { recursive: intermediates });
  }

  list(): (File | Directory)[] {
    return fs.readdirSync(this.filePath, { withFileTypes: true }).map((entry) => {
      const uri = this.uri + encodeURIComponent(entry.name);
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }
}

export const FileMode = { Append: 'wa' };

export const Paths = {
  document: new Directory(pathToFileURL(path.join(rootDirectory, 'documents')).href),
  cache: new Directory(pathToFileURL(path.join(rootDirectory, 'cache')).href),
  availableDiskSpace: null,
};

beforeEach(() => {
  Paths.document.create({ intermediates: true });
  Paths.cache.create();
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
