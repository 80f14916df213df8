export type PickedDocument =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge'; name: string }
  | { status: 'unreadable' }
  | { status: 'cancelled' };

/** The system's Files picker. */
export interface DocumentPicker {
  /** Reads one file of at most `maxByteCount` bytes and leaves no cached copy behind. */
  readDocument(maxByteCount: number): Promise<PickedDocument>;
}
