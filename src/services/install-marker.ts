/** A private file that an uninstall deletes. Its absence identifies a new installation. */
export interface InstallMarker {
  checkExists(): Promise<boolean>;
  createFile(): Promise<void>;
}
