import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with an in-memory file system.
afterEach(() =>
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete()),
);

function createCacheFile(path: string, content = 'plan') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function importText(path: string, content = 'plan') {
  return fileStore.importFile(createCacheFile('DocumentPicker/picked', content).uri, path);
}

function readText(path: string) {
  return new File(fileStore.getUri(path)).textSync();
}

async function listPaths(directoryPath: string) {
  return (await fileStore.listFiles(directoryPath)).map((file) => file.path);
}

test('lists a file with its size', async () => {
  await importText('outbox/a', '12345');

  expect(await fileStore.listFiles('outbox')).toMatchObject([{ path: 'outbox/a', sizeBytes: 5 }]);
});

test('keeps an imported file when the cache directory is purged', async () => {
  await importText('outbox/a', 'photo');

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(readText('outbox/a')).toBe('photo');
});

test('resolves a path against the current document directory', () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(new Directory('file:///moved/'));

  expect(fileStore.getUri('outbox/a')).toBe('file:///moved/outbox/a');
});

test('escapes the characters that Android rejects in a URI', () => {
  expect(fileStore.getUri('[a|b].pdf')).toBe(`${Paths.document.uri}%5Ba%7Cb%5D.pdf`);
});

test.each(['Küche 50% #2 план.pdf', '12" tile.pdf', 'a%20b.pdf', 'PLAN.PDF'])(
  'lists the name %s unchanged',
  async (fileName) => {
    await importText(`outbox/${fileName}`);

    expect(await listPaths('outbox')).toEqual([`outbox/${fileName}`]);
  },
);

test('lists nested files', async () => {
  await importText('cache/a/pages/1');
  await importText('cache/b');

  expect(await listPaths('cache')).toEqual(['cache/a/pages/1', 'cache/b']);
});

test('lists a missing directory as empty', async () => {
  expect(await listPaths('missing')).toEqual([]);
});

test('moves a file into a new directory', async () => {
  await importText('user/outbox/a');

  await fileStore.moveFile('user/outbox/a', 'user/cache/a/content');

  expect(await listPaths('user')).toEqual(['user/cache/a/content']);
});

test('replaces the destination of a move', async () => {
  await importText('outbox/a', 'new');
  await importText('cache/a', 'old');

  await fileStore.moveFile('outbox/a', 'cache/a');

  expect(readText('cache/a')).toBe('new');
});

test.each([
  ['a file', 'cache/b', ['cache/a/1']],
  ['a directory tree', 'cache/a', ['cache/b']],
  ['nothing for a missing path', 'cache/c', ['cache/a/1', 'cache/b']],
])('deletes %s', async (_description, path, expectedPaths) => {
  await importText('cache/a/1');
  await importText('cache/b');

  await fileStore.deletePath(path);

  expect(await listPaths('cache')).toEqual(expectedPaths);
});

test.each(['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Sharing'])(
  'deletes the temporary files in %s',
  async (directoryName) => {
    const file = createCacheFile(`${directoryName}/copy`);

    await fileStore.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

test('keeps other cache files, such as fonts', async () => {
  const font = createCacheFile('Inter.ttf');

  await fileStore.deleteTemporaryFiles();

  expect(font.exists).toBe(true);
});
