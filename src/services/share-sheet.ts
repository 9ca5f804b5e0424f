export type SharedFileType = 'application/pdf' | 'application/zip' | 'image/jpeg';

export type ShareSheet = {
  /**
   * Shares the file under its own name. Resolves alike for success and cancellation, and rejects while another
   * call is open. An Android receiver may read the file long after the promise resolves.
   */
  shareFile(uri: string, mimeType: SharedFileType): Promise<void>;
};
