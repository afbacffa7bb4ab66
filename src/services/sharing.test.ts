import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { resolveFile } from './fileLocations';
import { sharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Returns the file that the share sheet receives. */
async function shareStoredFile(path: string, content: string) {
  resolveFile(path).write(content);
  await sharing.shareFile({ path, fileName: 'plan.pdf', mimeType: 'application/pdf' });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('copies text to the clipboard', async () => {
  await sharing.copyText('K7M4QX');

  expect(setStringAsync).toHaveBeenCalledWith('K7M4QX');
});

test('opens the share sheet with text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Join my project');

  expect(share).toHaveBeenCalledWith({ message: 'Join my project' });
});

test('presents a file under fileName', async () => {
  expect((await shareStoredFile('a', 'v1')).name).toBe('plan.pdf');
});

test('keeps two files with the same name separate', async () => {
  const firstFile = await shareStoredFile('a', 'v1');
  const secondFile = await shareStoredFile('b', 'v2');

  expect([firstFile.textSync(), secondFile.textSync()]).toEqual(['v1', 'v2']);
});

test('leaves the stored file at its path', async () => {
  await shareStoredFile('a', 'v1');

  expect(resolveFile('a').exists).toBe(true);
});
