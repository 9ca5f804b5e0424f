/** Files outside the app, chosen by the user in the system's file browser. Methods reject on failure. */
export type DocumentPicker = {
  /** Returns null on cancellation. */
  pickFile(): Promise<PickedDocument | null>;
  /** Returns null on cancellation. Access ends with the process, so the result is never stored. */
  pickDirectory(): Promise<PickedDirectory | null>;
};

export type PickedDocument = {
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
  /** Rejects when `targetUri` exists. */
  copyTo(targetUri: string): Promise<void>;
};

export type PickedDirectory = {
  /** Copies the file under its own name. Resolves only when a new file of the source's size is listed there. */
  saveFile(sourceUri: string): Promise<void>;
};
