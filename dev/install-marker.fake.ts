import type { InstallMarker } from '@/services/install-marker';

export class FakeInstallMarker implements InstallMarker {
  private exists = true;

  async checkExists(): Promise<boolean> {
    return this.exists;
  }

  async createFile(): Promise<void> {
    this.exists = true;
  }

  /** Does what an uninstall does to the marker. */
  deleteFile(): void {
    this.exists = false;
  }
}
