import type { DocumentPicker, PickedDocument } from '@/services/document-picker';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the next pick returns. */
  nextFile: ChosenFile | null = null;

  /** `chooseFile` answers a pick while `nextFile` is null. */
  constructor(private readonly chooseFile: () => Promise<ChosenFile | null> = async () => null) {}

  async readDocument(maxByteCount: number): Promise<PickedDocument> {
    const file = this.nextFile ?? (await this.chooseFile());
    this.nextFile = null;
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.bytes.length > maxByteCount) {
      return { status: 'tooLarge', name: file.name };
    }
    return { status: 'picked', ...file };
  }
}
