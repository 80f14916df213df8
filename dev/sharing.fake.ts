import type { Sharing } from '@/services/sharing';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedPaths: string[] = [];
  readonly sharedTextFiles: { fileName: string; text: string }[] = [];
  readonly openedUrls: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(path: string): Promise<void> {
    this.sharedPaths.push(path);
  }

  async shareTextFile(fileName: string, text: string): Promise<void> {
    this.sharedTextFiles.push({ fileName, text });
  }

  async deleteSharedTextFiles(): Promise<void> {
    this.sharedTextFiles.length = 0;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
