import {
  buildChangeOrdersQuery,
  buildDocumentsQuery,
  buildMembersQuery,
  buildPlansQuery,
} from '@/api/queries';
import { selectActivities } from '@/store/projectActivity';
import { selectCurrentPlanFiles } from '@/sync/files/prefetchedFiles';
import { PROJECT_ID } from '@dev/testing/builders';
import { TestDevice } from '@dev/testing/TestDevice';

import cacheEntries from './fixtures/v1/cache.json';
import userInputEntries from './fixtures/v1/userInput.json';

// The fixtures and these paths are what installed phones hold. When a test here fails, add a
// migration and leave them unchanged.
const OUTBOX_PATHS = [
  'users/owner/outbox/photo.bin',
  'users/owner/outbox/plan.bin',
  'users/owner/outbox/order.bin',
];
const PLAN_PATHS = [
  'users/owner/cache/kitchen/plan/thumbnail.jpg',
  'users/owner/cache/kitchen/plan/page-1.jpg',
];

describe('a launch on storage format v1', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = new TestDevice();
    const { keyValueStorage, secureStorage, fileStore } = device.services;
    for (const [key, value] of Object.entries({ ...userInputEntries, ...cacheEntries })) {
      await keyValueStorage.setItem(key, JSON.stringify(value));
    }
    for (const path of [...OUTBOX_PATHS, ...PLAN_PATHS]) await fileStore.importFile(path, path);
    const { refreshToken } = device.server.issueTokens(userInputEntries['v1/activeUser']);
    await secureStorage.setItem('v1.refreshToken', refreshToken);
    device.project.appendMessage();
    await device.restartOffline();
  });

  test('restores the pending invite and the draft', () => {
    expect(device.sessionManager.store.getState().pendingInvite).toEqual({ code: 'K7M4QX' });
    expect(device.session.stores.drafts.getEntry(PROJECT_ID)).toEqual({
      text: 'Almost done',
      replyToId: 'message-1',
    });
  });

  test('restores the project with its messages and read marker', () => {
    expect(selectActivities(device.session.stores)).toMatchObject([
      {
        project: { name: 'Smith Kitchen Floor' },
        lastMessage: { body: 'Tile arrives Tuesday' },
        unreadCount: 0,
      },
    ]);
  });

  test('restores the offline lists', () => {
    const { api, queryClient } = device.session;
    const queryKeys = [
      buildMembersQuery,
      buildChangeOrdersQuery,
      buildPlansQuery,
      buildDocumentsQuery,
    ].map((buildQuery) => [...buildQuery(api, PROJECT_ID, {}).queryKey]);

    expect(queryKeys.filter((queryKey) => !queryClient.getQueryData(queryKey))).toEqual([]);
  });

  test('finds the downloaded plan', () => {
    expect(selectCurrentPlanFiles(device.session).map(({ path }) => path)).toEqual(PLAN_PATHS);
    expect(Object.keys(device.session.stores.cachedFiles.getState())).toEqual(PLAN_PATHS);
  });

  test('sends every kind of queued post, in order', async () => {
    await device.goOnline();

    const posts = device.network
      .getRequests('*')
      .filter(({ method, accessToken }) => method === 'POST' && accessToken);
    expect(posts.map(({ url, body }) => [url.pathname.split('/').at(-1), body])).toEqual([
      ['messages', { clientTempId: 'text', body: 'On my way', replyToId: 'message-1' }],
      [
        'documents',
        {
          clientTempId: 'photo',
          kind: 'photo',
          body: 'Subfloor',
          fileName: 'IMG_1.jpg',
          file: OUTBOX_PATHS[0],
        },
      ],
      [
        'documents',
        {
          clientTempId: 'plan',
          kind: 'plan',
          body: '',
          planName: 'Level 1',
          fileName: 'plan.pdf',
          file: OUTBOX_PATHS[1],
        },
      ],
      ['messages', { clientTempId: 'repost', body: '', documentId: 'plan' }],
      [
        'change-orders',
        {
          clientTempId: 'order',
          title: 'Less trim',
          description: 'Hall',
          amount: '-75.00',
          currency: 'USD',
          fileName: 'quote.pdf',
          file: OUTBOX_PATHS[2],
        },
      ],
      ['measurement-links', { clientTempId: 'link', body: '', externalProjectId: 'm1' }],
    ]);
  });

  test('keeps a failed post for the user to decide on', async () => {
    await device.goOnline();

    expect(device.getOutboxItems()).toMatchObject([
      { state: 'failed', failureCode: 'project_archived' },
    ]);
  });
});
