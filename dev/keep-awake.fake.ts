import type { KeepAwake } from '@/services/keep-awake';

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
