/** The system share sheet and URL handlers. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `path` is an absolute file system path, not a URI. */
  shareFile(path: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}
