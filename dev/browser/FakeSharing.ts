import { setStringAsync } from 'expo-clipboard';

import type { FileStore, Sharing } from '@/services/types';

/** In place of the share sheet, text goes to the clipboard and a file is downloaded. */
export class FakeSharing implements Sharing {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
    await setStringAsync(text);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    await setStringAsync(text);
  }

  async shareFile({ path, fileName }: { path: string; fileName: string }): Promise<void> {
    const link = document.createElement('a');
    link.href = this.fileStore.getUri(path);
    link.download = fileName;
    link.click();
  }
}
