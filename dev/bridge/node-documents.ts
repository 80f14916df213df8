import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A device's storage in a temporary directory, which `stop` deletes. */
export class NodeDocuments {
  private readonly rootDirectory = realpathSync(
    mkdtempSync(path.join(tmpdir(), 'fairlead-device-')),
  );
  readonly documentsDirectory = path.join(this.rootDirectory, 'Documents');

  constructor() {
    mkdirSync(this.documentsDirectory);
  }

  /** Stores a file as the system's picker does, and resolves with its path. */
  async writePickedFile(bytes: Uint8Array): Promise<string> {
    const filePath = path.join(this.rootDirectory, randomUUID());
    await writeFile(filePath, bytes);
    return filePath;
  }

  stop(): void {
    rmSync(this.rootDirectory, { recursive: true, force: true });
  }
}
