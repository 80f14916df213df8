import type { MailComposer, MailDraft } from '@/services/mail-composer';

export class FakeMailComposer implements MailComposer {
  hasAccount = false;
  readonly drafts: MailDraft[] = [];

  async composeMail(draft: MailDraft): Promise<boolean> {
    if (this.hasAccount) {
      this.drafts.push(draft);
    }
    return this.hasAccount;
  }
}
