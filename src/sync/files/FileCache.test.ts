import type { Document } from '@/api/types';
import { OWNER } from '@dev/testing/builders';
import { buildDocument, buildPlan } from '@dev/testing/documentBuilders';
import { TestDevice } from '@dev/testing/TestDevice';
import { advanceTime, flushTasks, SECOND_MS } from '@dev/testing/time';

import { getContentFile } from './filePaths';

const MEGABYTE = 1024 * 1024;
const CONTENT_ROUTE = 'GET /documents/{documentId}/content';
const THUMBNAIL_ROUTE = 'GET /documents/{documentId}/thumbnail';

let device: TestDevice;

/** Each stored file as "document id/name", in download order. */
function getCachedFiles() {
  return device.getFilePaths().map((path) => path.match(/([^/]+\/[^/]+)\.\w+$/)?.[1]);
}

async function openDocument(document: Document) {
  await device.session.sync.fileCache.fetchFile(getContentFile(OWNER.id, document));
  await advanceTime(SECOND_MS);
}

beforeEach(() => {
  device = new TestDevice();
});

describe('an opened document', () => {
  beforeEach(() => device.signIn());

  test('is downloaded once, by concurrent callers and across restarts', async () => {
    const file = getContentFile(OWNER.id, buildDocument());
    const fetchFile = () => device.session.sync.fileCache.fetchFile(file);

    await Promise.all([fetchFile(), fetchFile()]);
    await device.restartApp();
    await fetchFile();

    expect(device.network.getRequests(CONTENT_ROUTE)).toHaveLength(1);
  });

  test('is not confused with another version of the same file name', async () => {
    await openDocument(buildPlan({ id: 'v1', fileName: 'plan.pdf' }));
    await openDocument(buildPlan({ id: 'v2', fileName: 'plan.pdf' }));

    expect(getCachedFiles()).toEqual(['v1/content', 'v2/content']);
  });

  test('can be downloaded again after a failure', async () => {
    const document = buildDocument({ id: 'quote' });
    const endFault = device.network.failRequests(CONTENT_ROUTE, { status: 500 });
    await expect(openDocument(document)).rejects.toMatchObject({ status: 500 });
    endFault();

    await openDocument(document);

    expect(getCachedFiles()).toEqual(['quote/content']);
  });

  test('is deleted with its message', async () => {
    const document = buildDocument();
    const message = device.project.appendMessage({ type: 'file', document });
    await openDocument(document);

    device.project.deleteMessage(message.id);

    expect(getCachedFiles()).toEqual([]);
  });
});

describe('eviction above 500 MB', () => {
  test('removes the least recently opened file', async () => {
    device.services.fileTransfer.downloadSizeBytes = 200 * MEGABYTE;
    await device.signIn();

    for (const id of ['a', 'b', 'a', 'c']) await openDocument(buildDocument({ id }));

    expect(getCachedFiles()).toEqual(['a/content', 'c/content']);
  });

  test('removes current plans last', async () => {
    device.services.fileTransfer.downloadSizeBytes = 150 * MEGABYTE;
    device.setDocuments([buildPlan({ id: 'plan' })]);
    await device.signIn();

    for (const id of ['a', 'b']) await openDocument(buildDocument({ id }));

    expect(getCachedFiles()).toEqual(['plan/thumbnail', 'plan/page-1', 'b/content']);
  });
});

describe('automatic downloads', () => {
  test('fetch every image of current plans, most recently active project first', async () => {
    const recentProject = device.addProject({ lastActivityAt: '2025-01-14' });
    device.setDocuments([
      buildDocument(),
      buildPlan({ id: 'old', pageCount: 2 }),
      buildPlan({ id: 'recent', projectId: recentProject.id }),
    ]);

    await device.signIn();

    expect(getCachedFiles()).toEqual([
      'recent/thumbnail',
      'recent/page-1',
      'old/thumbnail',
      'old/page-1',
      'old/page-2',
    ]);
  });

  test('start when the preview of a new plan is ready', async () => {
    await device.signIn();
    const plan = buildPlan({ id: 'plan' });
    const pendingPlan: Document = { ...plan, previewState: 'pending', pageCount: null };
    device.setDocuments([pendingPlan]);
    const message = device.project.appendMessage({ type: 'planUpdate', document: pendingPlan });
    await flushTasks();
    expect(getCachedFiles()).toEqual([]);

    device.setDocuments([plan]);
    device.project.updateMessage(message.id, { document: plan });
    await flushTasks();
    expect(getCachedFiles()).toEqual(['plan/thumbnail', 'plan/page-1']);
  });

  test('stop at the limit and evict nothing', async () => {
    device.services.fileTransfer.downloadSizeBytes = 15 * MEGABYTE;
    device.setDocuments([buildPlan({ pageCount: 100 })]);

    await device.signIn();
    await device.runFullSync();

    expect(getCachedFiles()).toHaveLength(Math.floor(500 / 15));
    expect(
      device.network.getRequests('GET /documents/{documentId}/pages/{pageNumber}'),
    ).toHaveLength(32);
  });

  test('continue past an image that the server refuses, and repeat it after the next sync', async () => {
    device.setDocuments([buildPlan({ id: 'plan' })]);
    const endFault = device.network.failRequests(THUMBNAIL_ROUTE, { status: 404 });
    await device.signIn();
    endFault();

    await device.runFullSync();

    expect(getCachedFiles()).toEqual(['plan/page-1', 'plan/thumbnail']);
  });

  describe('in progress', () => {
    async function runDuringFirstDownload(action: () => void) {
      device.setDocuments([buildPlan({ id: 'v1', pageCount: 50 })]);
      const deliverResponses = device.network.delayResponses(THUMBNAIL_ROUTE);
      await device.signIn();
      action();
      await flushTasks();
      deliverResponses();
      await flushTasks();
    }

    test('switch to a newer version', async () => {
      await runDuringFirstDownload(() => {
        const document = buildPlan({ id: 'v2', version: 2 });
        device.setDocuments([document]);
        device.project.appendMessage({ type: 'planUpdate', document });
      });

      expect(getCachedFiles()).toEqual(['v1/thumbnail', 'v2/thumbnail', 'v2/page-1']);
    });

    test('stop when the project is archived', async () => {
      await runDuringFirstDownload(() => device.project.updateFields({ status: 'archived' }));

      expect(getCachedFiles()).toEqual(['v1/thumbnail']);
    });
  });
});
