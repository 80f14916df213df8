/** The system share sheet and URL handlers. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `path` is an absolute file system path, not a URI. */
  shareFile(path: string): Promise<void>;
  /** Shares `text` as a UTF-8 file named `fileName`. */
  shareTextFile(fileName: string, text: string): Promise<void>;
  /** Deletes what `shareTextFile` left in the app's cache. */
  deleteSharedTextFiles(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
