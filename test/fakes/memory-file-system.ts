export type MemoryFile = {
  chunks: Uint8Array[];
  /** Set while SQLite has the file open. It returns the current content, which then replaces `chunks`. */
  readOpenContent?: () => Uint8Array;
};

/** A tree of files and directories, addressed by absolute decoded paths. */
export class MemoryFileSystem {
  files = new Map<string, MemoryFile>();
  directories = new Set<string>();

  getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (file === undefined) throw new Error(`ENOENT: file ${path} does not exist`);
    return file;
  }

  setFile(path: string, file: MemoryFile): void {
    if (!this.directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: parent directory of ${path} does not exist`);
    }
    if (this.directories.has(path)) throw new Error(`EISDIR: ${path} is a directory`);
    this.files.set(path, file);
  }

  createDirectory(path: string): void {
    if (path === '' || this.directories.has(path)) return;
    if (this.files.has(path)) throw new Error(`ENOTDIR: ${path} is a file`);
    this.createDirectory(getParentPath(path));
    this.directories.add(path);
  }

  /** Returns the paths of all files and directories below `path`. */
  listDescendants(path: string): string[] {
    return [...this.directories, ...this.files.keys()].filter((entry) => entry.startsWith(`${path}/`));
  }

  deleteTree(path: string): void {
    for (const entry of [path, ...this.listDescendants(path)]) {
      this.files.delete(entry);
      this.directories.delete(entry);
    }
  }

  renameDirectory(sourcePath: string, targetPath: string): void {
    const renamePath = (path: string): string => path.replace(sourcePath, targetPath);
    this.files = new Map([...this.files].map(([path, file]) => [renamePath(path), file]));
    this.directories = new Set([...this.directories].map(renamePath));
  }

  getUsedBytes(): number {
    return [...this.files.values()].reduce((sum, file) => sum + sumLengths(file.chunks), 0);
  }
}

/** The result is the stored array, not a copy. */
export function readContent(file: MemoryFile): Uint8Array {
  if (file.readOpenContent) return file.readOpenContent();
  const [firstChunk] = file.chunks;
  if (firstChunk !== undefined && file.chunks.length === 1) return firstChunk;

  const content = new Uint8Array(sumLengths(file.chunks));
  let offset = 0;
  for (const chunk of file.chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  file.chunks = [content];
  return content;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Returns the decoded last segment of `uri`. */
export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Resolves `.` and `..` as the operating system does, so that a path traversal is observable. */
export function convertUriToPath(uri: string): string {
  if (!uri.startsWith('file:///')) throw new Error(`uri must start with file:///, but is ${uri}`);
  const segments: string[] = [];
  for (const segment of decodeURIComponent(uri.slice('file:///'.length)).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}

function sumLengths(chunks: Uint8Array[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}
