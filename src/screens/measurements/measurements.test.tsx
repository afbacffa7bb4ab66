import { screen } from '@testing-library/react-native';

import type { DocumentListItem, ErrorCode } from '@/api/types';
import { buildMeasurementLink, buildPage, CLIENT } from '@dev/testing/builders';
import { buildDocument, buildDocumentListItem } from '@dev/testing/documentBuilders';
import {
  fillFields,
  getButton,
  getHeading,
  pressButton,
  pressElement,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { TestApp } from '@dev/testing/TestApp';

const LIST_ROUTE = 'GET /projects/{projectId}/measurement-projects';
const REDIRECT_URI = 'https://chalkline.test/measurement/callback';
const MEASUREMENT_PROJECT = {
  id: 'm1',
  name: 'Smith Kitchen',
  modifiedAt: '2025-01-10T09:00:00Z',
  isShared: false,
  isUpdated: false,
};

let app: TestApp;

async function openPicker() {
  await app.launchIntoChat();
  await pressButton('Attach');
  await pressButton('Measurement project');
}

function getBrowserProps() {
  return app.services.InAppBrowser.mock.lastCall![0];
}

beforeEach(() => {
  app = new TestApp();
  app.server.setRoute(LIST_ROUTE, ({ query }) =>
    buildPage(query.has('query') ? [] : [MEASUREMENT_PROJECT]),
  );
});

describe('the picker', () => {
  test.each<[ErrorCode, string, string[]]>([
    ['measurement_not_configured', 'Not set up', []],
    ['measurement_not_connected', 'Bring in your measurements', ['Connect account']],
    ['measurement_unreachable', "Can't reach measurement account", ['Retry']],
    ['measurement_token_rejected', "Can't reach measurement account", ['Reconnect', 'Retry']],
  ])('explains %s and offers what helps', async (code, expectedTitle, expectedActions) => {
    app.network.failRequests(LIST_ROUTE, { status: 424, code });

    await openPicker();

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(['Connect account', 'Reconnect', 'Retry'].filter(queryButton)).toEqual(expectedActions);
  });

  test('shows a skeleton, then says that the account is empty', async () => {
    app.server.setRoute(LIST_ROUTE, () => buildPage([]));
    const deliverResponses = app.network.delayResponses(LIST_ROUTE);
    await openPicker();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await runAndRender(deliverResponses);
    expect(getHeading('No measurement projects')).toBeOnTheScreen();
  });

  test('says when nothing matches the search', async () => {
    await openPicker();

    await fillFields({ 'Search measurement projects': 'skylight' });

    expect(getHeading('No results')).toBeOnTheScreen();
  });

  test('shares a card that offers Retry when the provider fails', async () => {
    const endFault = app.network.failRequests('POST /projects/{projectId}/measurement-links', {
      status: 424,
      code: 'measurement_unreachable',
    });
    await openPicker();
    await pressElement('radio', 'Smith Kitchen');
    await pressButton('Share in chat');
    expect(
      screen.getByRole('alert', { name: "Can't reach measurement account" }),
    ).toBeOnTheScreen();

    endFault();
    await pressButton('Retry');
    expect(getButton('Open viewer')).toBeOnTheScreen();
  });
});

describe('connecting an account', () => {
  async function redirectBrowser(queryString: string) {
    await runAndRender(() => getBrowserProps().shouldLoadUrl(`${REDIRECT_URI}?${queryString}`));
  }

  beforeEach(async () => {
    const endFault = app.network.failRequests(LIST_ROUTE, {
      status: 424,
      code: 'measurement_not_connected',
    });
    app.server.setRoute('POST /measurement/authorization', () => ({
      authorizationUrl: 'https://provider.test/authorize',
      redirectUri: REDIRECT_URI,
    }));
    app.server.setRoute('PUT /measurement/connection', () => {
      endFault();
      return { isConfigured: true, isConnected: true, connectedAt: new Date().toISOString() };
    });
    await openPicker();
    await pressButton('Connect account');
  });

  test("sends the redirect's code and state, then lists the projects", async () => {
    await redirectBrowser('code=a%2Fb&state=xyz');

    expect(app.network.getRequestBodies('PUT /measurement/connection')).toEqual([
      { code: 'a/b', state: 'xyz' },
    ]);
    expect(screen.getByRole('radio', { name: 'Smith Kitchen' })).toBeOnTheScreen();
  });

  test('returns quietly when the user denies access', async () => {
    await redirectBrowser('error=access_denied&state=xyz');

    expect(getButton('Connect account')).toBeOnTheScreen();
  });
});

test('Account disconnects a connected measurement account', async () => {
  let connectedAt: string | null = new Date().toISOString();
  app.server.setRoute('GET /measurement/connection', () => ({
    isConfigured: true,
    isConnected: connectedAt !== null,
    connectedAt,
  }));
  app.server.setRoute('DELETE /measurement/connection', () => {
    connectedAt = null;
  });
  await app.launchAs();
  await pressButton('Account');

  await pressButton('Disconnect');
  await pressButton('Disconnect account');

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

test('Documents marks a link whose measurement project was modified', async () => {
  const measurementLink = buildMeasurementLink({ isUpdated: true });
  const item: DocumentListItem = {
    ...buildDocumentListItem(buildDocument()),
    type: 'measurement',
    document: null,
    measurementLink,
  };
  app.server.setRoute('GET /projects/{projectId}/documents', ({ query }) =>
    buildPage(query.has('type') ? [] : [item]),
  );
  await app.launchIntoChat();

  await pressButton('Documents');

  expect(getButton('Smith Kitchen')).toHaveTextContent(/Updated/);
});

describe('a shared card', () => {
  test('opens the viewer for a client, with Retry when the page fails', async () => {
    const measurementLink = buildMeasurementLink();
    app.project.appendMessage({ type: 'measurement', measurementLink });
    await app.launchIntoChat(CLIENT);
    await pressButton('Open viewer');

    await runAndRender(getBrowserProps().onError);
    await pressButton('Retry');

    expect(screen.getByLabelText(measurementLink.viewerUrl)).toBeOnTheScreen();
  });

  test('keeps its name when its measurement project is deleted', async () => {
    app.project.appendMessage({
      type: 'measurement',
      measurementLink: buildMeasurementLink({ isDeleted: true }),
    });

    await app.launchIntoChat();

    expect(screen.getByText('Smith Kitchen')).toBeOnTheScreen();
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});
