import type { Document, Message, Project, User } from '@/api/types';
import type { PickedFile } from '@/services/types';
import type { Session } from '@/session/createSession';
import { SessionManager } from '@/session/SessionManager';
import type { OutboxItem, Post } from '@/store/outboxItem';
import { FakeBooleanSource } from '@dev/fakes/FakeBooleanSource';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { FakeMemoryFileStore } from '@dev/fakes/FakeMemoryFileStore';
import { FakeMemoryFileTransfer } from '@dev/fakes/FakeMemoryFileTransfer';
import { FakeNetwork } from '@dev/fakes/FakeNetwork';
import type { FakeProject } from '@dev/fakes/FakeProject';
import { FakePushGateway } from '@dev/fakes/FakePushGateway';
import { FakeServer } from '@dev/fakes/FakeServer';

import {
  buildMembers,
  buildPage,
  CLIENT,
  createId,
  MEMBER,
  OWNER,
  PROJECT_ID,
  PROJECT_NAME,
} from './builders';
import { buildDocumentListItem, buildPickedFile } from './documentBuilders';
import { flushTasks } from './time';

function createSyncServices(network: FakeNetwork) {
  const fileStore = new FakeMemoryFileStore();
  return {
    apiUrl: 'https://chalkline.test',
    fetch: network.fetch,
    createSocket: network.createSocket,
    createUuid: () => createId('uuid'),
    connectivity: network.connectivity,
    foreground: new FakeBooleanSource(),
    keyValueStorage: new FakeKeyValueStorage(),
    secureStorage: new FakeKeyValueStorage(),
    fileStore,
    fileTransfer: new FakeMemoryFileTransfer(network.fetch, fileStore),
    // Logging an error fails the test.
    crashReporter: { reportError: (error: unknown) => console.error(error) },
    pushGateway: new FakePushGateway(() => {}),
  };
}

const runningDevices = new Set<TestDevice>();

afterEach(() => runningDevices.forEach((device) => device.closeApp()));

/**
 * A phone that runs the app's data layer, with its own server. `OWNER`, `MEMBER` and `CLIENT`
 * share `project` there.
 */
export class TestDevice {
  readonly server = new FakeServer();
  readonly project = this.addProject({ id: PROJECT_ID, name: PROJECT_NAME });
  readonly network = new FakeNetwork(this.server);
  readonly services = createSyncServices(this.network);
  sessionManager = new SessionManager(this.services);

  constructor() {
    this.server.users.push({ ...OWNER }, { ...MEMBER }, { ...CLIENT });
  }

  get session(): Session {
    const { session } = this.sessionManager.store.getState();
    if (!session) throw new Error('no user is signed in');
    return session;
  }

  addProject(fields: Partial<Project> = {}): FakeProject {
    return this.server.addProject(fields, buildMembers());
  }

  /** Sets what the document lists of the server return. */
  setDocuments(documents: Document[]): void {
    this.server.setRoute('GET /projects/{projectId}/documents', ({ project, query }) => {
      const matches = documents.filter(
        ({ projectId, kind }) => projectId === project.id && kind === (query.get('type') ?? kind),
      );
      return buildPage(matches.map(buildDocumentListItem));
    });
  }

  /** Records crash reports, which otherwise fail the test. */
  captureCrashReports() {
    return jest.spyOn(this.services.crashReporter, 'reportError').mockImplementation();
  }

  async signIn(user: User = OWNER): Promise<void> {
    runningDevices.add(this);
    await this.sessionManager.signIn(this.server.issueTokens({ ...user }));
    await flushTasks();
  }

  /** Ends the session on the server, as a password reset does. */
  async expireSession(): Promise<void> {
    this.server.accessTokens.clear();
    this.server.refreshTokens.clear();
    await this.goOnline();
  }

  closeApp(): void {
    runningDevices.delete(this);
    this.sessionManager.store.getState().session?.dispose();
  }

  /** Loses everything in memory, and launches from the same storage. */
  async restartApp(): Promise<void> {
    this.closeApp();
    runningDevices.add(this);
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
    await flushTasks();
  }

  restartOffline(): Promise<void> {
    this.network.goOffline();
    return this.restartApp();
  }

  async goOnline(): Promise<void> {
    this.network.goOnline();
    await flushTasks();
  }

  async runFullSync(): Promise<void> {
    void this.session.sync.fullSync.runSync();
    await flushTasks();
  }

  async sendPost(post: Post, file?: PickedFile, projectId = PROJECT_ID): Promise<void> {
    await this.session.sync.outbox.enqueuePost(projectId, post, file);
    await flushTasks();
  }

  sendText(body: string, projectId = PROJECT_ID): Promise<void> {
    return this.sendPost({ type: 'text', body }, undefined, projectId);
  }

  sendFile(file = buildPickedFile()): Promise<void> {
    return this.sendPost({ type: 'upload', kind: 'file', body: '' }, file);
  }

  /** Caches a message and a file, goes offline, then adds a queued file, a draft and a read marker. */
  async storeEveryKindOfData(): Promise<void> {
    await this.sendFile();
    const { sequence } = this.project.appendMessage();
    this.network.goOffline();
    this.session.stores.drafts.setEntry(PROJECT_ID, { text: 'Almost done' });
    this.session.sync.readMarkers.markRead(PROJECT_ID, sequence);
    await this.sendFile();
  }

  getProject(): Project | undefined {
    return this.session.stores.projects.getEntry(PROJECT_ID);
  }

  getMessages(projectId = PROJECT_ID): Message[] {
    return this.session.stores.timelines.getEntry(projectId)?.messages ?? [];
  }

  getMessageBodies(projectId = PROJECT_ID): string[] {
    return this.getMessages(projectId).map((message) => message.body);
  }

  getOutboxItems(): OutboxItem[] {
    return this.session.sync.outbox.getItems(PROJECT_ID);
  }

  getFilePaths(): string[] {
    return [...this.services.fileStore.files.keys()];
  }

  /** Every stored key, value and file path, as one text to search. */
  dumpStorage(): string {
    const { keyValueStorage, secureStorage } = this.services;
    return [...keyValueStorage.items, ...secureStorage.items, ...this.getFilePaths()].join('\n');
  }
}

export async function createSignedInDevice(user: User = OWNER): Promise<TestDevice> {
  const device = new TestDevice();
  await device.signIn(user);
  device.network.clearRequests();
  return device;
}
