/** A map that starts from `sessionStorage[name]` and writes every batch of changes back to it. */
export class BrowserMap extends Map<string, string> {
  private isSaveQueued = false;

  constructor(private readonly name: string) {
    super();
    const entries: Record<string, string> = JSON.parse(sessionStorage.getItem(name) ?? '{}');
    for (const [key, value] of Object.entries(entries)) {
      super.set(key, value);
    }
  }

  override set(key: string, value: string): this {
    this.queueSave();
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.queueSave();
    return super.delete(key);
  }

  private queueSave(): void {
    if (this.isSaveQueued) {
      return;
    }
    this.isSaveQueued = true;
    queueMicrotask(() => {
      this.isSaveQueued = false;
      sessionStorage.setItem(this.name, JSON.stringify(Object.fromEntries(this)));
    });
  }
}
