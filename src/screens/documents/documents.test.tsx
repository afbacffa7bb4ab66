import { screen } from '@testing-library/react-native';

import { buildDocument, buildDocumentListItem, buildPlan } from '@dev/testing/documentBuilders';
import {
  emitLayoutEvents,
  fillFields,
  getButton,
  getHeading,
  pressButton,
  pressElement,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { openChat, TestApp } from '@dev/testing/TestApp';

const PHOTO = buildDocument({ kind: 'photo', mimeType: 'image/jpeg', previewState: 'ready' });

let app: TestApp;

async function launchIntoDocuments() {
  await app.launchIntoChat();
  await pressButton('Documents');
}

beforeEach(() => {
  app = new TestApp();
});

describe('the Documents tab', () => {
  test('offers Retry when it cannot load, then says that it is empty', async () => {
    const endFault = app.network.failRequests('GET /projects/{projectId}/documents', {
      status: 500,
    });
    await launchIntoDocuments();
    endFault();

    await pressButton('Retry');

    expect(getHeading('No documents yet')).toBeOnTheScreen();
  });

  test('lists the earlier versions of a plan', async () => {
    const latestPlan = buildPlan({ version: 2 });
    const versions = [latestPlan, buildPlan({ latestVersion: 2 })].map(buildDocumentListItem);
    app.device.setDocuments([latestPlan]);
    app.server.setRoute('GET /documents/{documentId}/versions', () => versions);
    await launchIntoDocuments();

    await pressButton('Level 1');

    expect(getButton('Version 2')).toHaveTextContent(/Latest/);
    expect(getButton('Version 1')).toHaveTextContent(/Outdated/);
  });

  test('shows photos as a grid that opens the viewer', async () => {
    app.device.setDocuments([PHOTO]);
    await launchIntoDocuments();
    await pressButton('Photos');

    await pressButton(/^Photo\b/);

    expect(getHeading('Marco Diaz')).toBeOnTheScreen();
  });

  test('posts a document again without uploading it', async () => {
    const document = buildDocument({ fileName: 'quote.pdf' });
    app.device.setDocuments([document]);
    await launchIntoDocuments();

    await pressButton('Options for quote.pdf');
    await pressButton('Post again');

    expect(app.network.getRequestBodies('POST /projects/{projectId}/messages')).toMatchObject([
      { documentId: document.id },
    ]);
  });

  describe('offline', () => {
    beforeEach(async () => {
      app.device.setDocuments([
        buildPlan({ pageCount: 3 }),
        buildDocument({ fileName: 'quote.pdf' }),
      ]);
      await app.launchOffline();
      await openChat();
      await pressButton('Documents');
    });

    test('marks what is available', () => {
      expect(getButton('Available offline')).toHaveTextContent(/Level 1/);
    });

    test('filters the cached list', async () => {
      await pressButton('Files');

      expect(['quote.pdf', 'Level 1'].filter(queryButton)).toEqual(['quote.pdf']);
    });

    test('says when nothing in a completely cached list matches', async () => {
      await fillFields({ 'Search documents': 'skylight' });

      expect(getHeading('No results')).toBeOnTheScreen();
    });

    test('shows page 3 of a plan that was never opened', async () => {
      await pressButton('Level 1');
      await pressButton('Version 1');

      await pressElement('tab', 'Page 3');
      await emitLayoutEvents();

      expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
      const images = screen.getAllByLabelText('Page 3').flatMap(({ props }) => props.source ?? []);
      expect(images).toEqual([{ uri: expect.stringMatching(/page-3\.jpg$/) }]);
    });

    test('explains that a file is not on the phone', async () => {
      await pressButton('quote.pdf');

      expect(screen.getByText(/^This file isn't saved on your phone/)).toBeOnTheScreen();
    });
  });
});

describe('a document in the chat', () => {
  test('without a preview opens in the share sheet under its own name', async () => {
    const fileName = 'Küche 50% #2 план.pdf';
    app.project.appendMessage({ type: 'file', document: buildDocument({ fileName }) });
    await app.launchIntoChat();

    await pressButton(fileName);

    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName }),
    );
  });

  test('that is a plan without a preview can still be downloaded', async () => {
    const document = buildPlan({ previewState: 'unavailable', pageCount: null });
    app.project.appendMessage({ type: 'planUpdate', document });
    await app.launchIntoChat();

    await pressButton('Level 1');

    expect(getHeading('No preview')).toBeOnTheScreen();
    expect(getButton('Download')).toBeOnTheScreen();
  });

  test('that is a photo opens offline from its thumbnail, without ever having been seen', async () => {
    app.project.appendMessage({ type: 'photo', document: PHOTO, body: 'Subfloor' });
    await app.launchOffline();
    await openChat();

    await pressButton('Photo');
    await emitLayoutEvents();

    expect(screen.getByLabelText('Subfloor')).toBeOnTheScreen();
  });

  test('that is not cached says so in the viewer, and loads when the signal returns', async () => {
    const document = buildDocument({ fileName: 'order.pdf', previewState: 'ready', pageCount: 1 });
    app.project.appendMessage({ type: 'file', document });
    await app.launchOffline();
    await openChat();

    await pressButton('order.pdf');
    await emitLayoutEvents();
    expect(screen.getByText(/^This isn't saved on your phone/)).toBeOnTheScreen();

    await runAndRender(() => app.network.goOnline());
    expect(screen.getByLabelText('Page 1')).toBeOnTheScreen();
  });

  test('that is an open plan warns as soon as it is outdated, and links to the latest', async () => {
    const plan = buildPlan();
    const message = app.project.appendMessage({ type: 'planUpdate', document: plan });
    await app.launchIntoChat();
    await pressButton('v1 · Latest');

    await runAndRender(() => {
      app.project.appendMessage({
        type: 'planUpdate',
        document: buildPlan({ id: 'v2', version: 2 }),
      });
      app.project.updateMessage(message.id, {
        document: { ...plan, latestVersion: 2, latestDocumentId: 'v2' },
      });
    });
    await pressButton('This version is outdated.');

    expect(getHeading('Level 1 · v2')).toBeOnTheScreen();
  });
});

test('the history of a plan that was deleted says so', async () => {
  app.project.appendMessage({ type: 'planUpdate', document: buildPlan() });
  app.network.failRequests('GET /documents/{documentId}/versions', { status: 404 });
  await app.launchIntoChat();

  await pressButton('Version history');

  expect(getHeading('This plan was deleted')).toBeOnTheScreen();
});
