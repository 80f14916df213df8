export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Opens the system's composer. Resolves with false when the device has no mail account. */
  composeMail(draft: MailDraft): Promise<boolean>;
}
