import type { ComponentType } from 'react';

/** Everything that the app needs from the device or the network. `App` takes one of these. */
export interface Services {
  /** Origin of the Chalkline server, without a trailing slash. */
  apiUrl: string;
  fetch: Fetch;
  createSocket: SocketFactory;
  createUuid: () => string;
  connectivity: BooleanSource;
  foreground: BooleanSource;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  mediaPicker: MediaPicker;
  sharing: Sharing;
  systemLinks: SystemLinks;
  InAppBrowser: ComponentType<InAppBrowserProps>;
  notifications: Notifications;
  crashReporter: CrashReporter;
  /** Absent when this platform has no client id configured. */
  platformSignIn?: PlatformSignIn;
  pushGateway?: PushGateway;
}

export type Unsubscribe = () => void;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: (code: number) => void;
}

export interface Socket {
  send(data: string): void;
  /** No listener is called after this. */
  close(): void;
}

export type SocketFactory = (
  url: string,
  protocols: string[],
  listeners: SocketListeners,
) => Socket;

/** A device condition: "has a network connection" or "is in the foreground". */
export interface BooleanSource {
  getValue(): boolean;
  /** `connectivity` also calls `listener` with `true` when one network replaces another. */
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecureStorage {
  /** Rejects while the keychain is locked. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StoredFile {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * Files in the app's document directory. Every `path` is relative to it, because iOS moves the
 * directory on update. Paths are plain text, not URL-encoded; parent directories are created as needed.
 */
export interface FileStore {
  /** The URI of an existing file, for an image source or the share sheet. */
  getUri(path: string): string;
  /** Copies a picker result to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Lists a directory recursively; empty when it does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  /** Deletes a file or a directory tree; a missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes picker results, shared copies and partial transfers, even those still in use. */
  deleteTemporaryFiles(): Promise<void>;
}

interface TransferRequest {
  url: string;
  /** The `FileStore` path to read or write. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called whenever bytes move, with the completed fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadRequest extends TransferRequest {
  method: 'POST' | 'PUT';
  mimeType: string;
  /** Multipart fields besides the part named `file`. */
  fields: Record<string, string>;
}

export type DownloadRequest = TransferRequest;

export interface DownloadResult {
  status: number;
  sizeBytes: number;
}

/** Both methods resolve on any HTTP status, and reject when no complete response arrives. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<Response>;
  /** `path` exists afterwards only when `status` is 200 and the file is complete. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
}

export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  /** Measured on disk, because pickers may omit it. */
  sizeBytes: number;
  /** Set for photos, which are upright JPEGs without location data. */
  dimensions?: { width: number; height: number };
}

export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'canceled' } | { status: 'denied' };

export interface MediaPicker {
  /** `maxSidePixels` bounds the long side; a smaller photo is not enlarged. */
  takePhoto(options: { maxSidePixels: number }): Promise<PickResult>;
  pickPhotos(options: { maxSidePixels: number; maxCount: number }): Promise<PickResult>;
  /** The file is returned byte for byte. */
  pickFile(options: { mimeTypes?: string[] }): Promise<PickResult>;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the share sheet with the `FileStore` file at `path`, presented as `fileName`. */
  shareFile(file: { path: string; fileName: string; mimeType: string }): Promise<void>;
}

export interface SystemLinks {
  /** Opens a web, `tel:` or `mailto:` URL outside the app. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  onIncomingUrl(listener: (url: string) => void): Unsubscribe;
}

/**
 * The page area only; the screen draws the header and the loading and error states.
 * Remount it to retry after `onError`.
 */
export interface InAppBrowserProps {
  url: string;
  /** Called before each top-level navigation; returning false cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  onLoad: (url: string) => void;
  onError: () => void;
}

export type DevicePlatform = 'ios' | 'android';

export interface DeviceToken {
  token: string;
  platform: DevicePlatform;
}

export interface PushNotification {
  projectId: string;
  messageId: string;
  category: 'messages' | 'changeOrders' | 'planUpdates';
  title: string;
  body: string;
}

export interface Notifications {
  /**
   * Asks for permission while the system still allows a prompt; null when it is not granted.
   * Rejects when the platform issues no token.
   */
  requestDeviceToken(): Promise<DeviceToken | null>;
  /** Calls `listener` once for each tapped system notification, the one that launched the app included. */
  onOpen(listener: (projectId: string) => void): Unsubscribe;
}

export interface PushGateway {
  register(token: string, platform: DevicePlatform): Promise<void>;
  unregister(): Promise<void>;
  onReceive(listener: (notification: PushNotification) => void): Unsubscribe;
}

export interface PlatformCredential {
  idToken: string;
  displayName?: string;
}

export interface PlatformSignIn {
  provider: 'apple' | 'google';
  /** Null when the user cancels. Apple supplies `displayName` on the first sign-in only. */
  requestCredential(): Promise<PlatformCredential | null>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
