import { Directory, File, Paths } from 'expo-file-system';

/** Written by the two pickers, the image manipulator and iOS multipart uploads. */
const LIBRARY_CACHE_DIRECTORY_NAMES = [
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'uploads',
];

/** The absolute URI of a `FileStore` path. */
export function resolveUri(path: string): string {
  // `Paths.join` leaves characters such as `[` unescaped, which Android's URI parser rejects.
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

export function resolveFile(path: string): File {
  return new File(resolveUri(path));
}

export function resolveDirectory(path: string): Directory {
  return new Directory(resolveUri(path));
}

/** Inside the document directory, so that completing a download is an atomic rename. */
export function getPartialDownloadDirectory(): Directory {
  return resolveDirectory('partial-downloads');
}

export function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'Sharing');
}

export function getTemporaryDirectories(): Directory[] {
  return [
    ...LIBRARY_CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    getPartialDownloadDirectory(),
    getSharingDirectory(),
  ];
}
