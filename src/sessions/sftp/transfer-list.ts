import { atom, type Atom } from 'jotai';
import type { Transfer } from '@/domain/transfer';
import type { AppContext } from '@/state/app-context';

/** Publishing copies the list, so thousands of small files must not cause a render each. */
const PUBLISH_DELAY_MS = 100;

/** The rows of a queue. Changes reach `atom` after a short delay, or on `publish`. */
export class TransferList {
  private readonly transfers = new Map<string, Transfer>();
  private readonly writableAtom = atom<readonly Transfer[]>([]);
  private publishTimer: ReturnType<typeof setTimeout> | undefined;
  readonly atom: Atom<readonly Transfer[]> = this.writableAtom;

  constructor(private readonly context: AppContext) {}

  get(id: string): Transfer | undefined {
    return this.transfers.get(id);
  }

  getAll(): Transfer[] {
    return [...this.transfers.values()];
  }

  add(transfer: Transfer): void {
    this.transfers.set(transfer.id, transfer);
    this.schedulePublish();
  }

  update(id: string, changes: Partial<Transfer>): void {
    const transfer = this.transfers.get(id);
    if (transfer) {
      this.add({ ...transfer, ...changes });
    }
  }

  remove(id: string): void {
    this.transfers.delete(id);
    this.schedulePublish();
  }

  publish(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    this.context.store.set(this.writableAtom, this.getAll());
  }

  private schedulePublish(): void {
    this.publishTimer ??= setTimeout(() => this.publish(), PUBLISH_DELAY_MS);
  }
}
