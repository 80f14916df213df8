import { FakeClipboard } from './clipboard.fake';

/** Also copies to the computer's clipboard, so that a public key can leave the preview. */
export class BrowserClipboard extends FakeClipboard {
  override async writeText(text: string): Promise<void> {
    await super.writeText(text);
    // The browser refuses without focus or permission; the text then stays in the app.
    await navigator.clipboard?.writeText(text).catch(() => undefined);
  }
}
