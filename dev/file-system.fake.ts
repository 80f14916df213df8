import type { FileSystem, PickedFile } from '@/services/file-system';
import type { ChosenFile } from './document-picker.fake';
import { FakeFileOperations } from './file-operations.fake';
import { FakeFileTree } from './file-tree.fake';

export class FakeFileSystem extends FakeFileOperations implements FileSystem {
  readonly documentsDirectory = '/device/Documents';
  /** The files that the next pick returns. */
  nextPickedFiles: ChosenFile[] | null = null;
  /** Answers a pick while `nextPickedFiles` is null. */
  chooseFile: () => Promise<ChosenFile | null> = async () => null;

  constructor() {
    super(new FakeFileTree('local'));
    this.tree.createDirectories(this.documentsDirectory);
  }

  async pickFiles(): Promise<PickedFile[]> {
    const files = this.nextPickedFiles ?? [await this.chooseFile()].filter((file) => file !== null);
    this.nextPickedFiles = null;
    return files.map(({ name, bytes }, index) => {
      const path = `/device/Caches/picked-${index}`;
      this.tree.writeFile(path, bytes);
      return { name, path };
    });
  }
}
