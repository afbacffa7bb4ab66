import { screen } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@/api/validation';
import type { PickedFile } from '@/services/types';
import {
  buildDocument,
  buildDocumentListItem,
  buildPickedFile,
  buildPickedPhoto,
  buildPlan,
} from '@dev/testing/builders';
import {
  emitLayoutEvents,
  fillFields,
  getButton,
  getFieldError,
  getHeading,
  pressButton,
  pressElement,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { openChat, TestApp } from '@dev/testing/TestApp';

const UPLOAD_ROUTE = 'POST /projects/{projectId}/documents';

let app: TestApp;

async function pickFile(fields: Partial<PickedFile>) {
  app.services.mediaPicker.pickFile.mockResolvedValue({
    status: 'picked',
    files: [buildPickedFile(fields)],
  });
  await pressButton('File');
}

beforeEach(() => {
  app = new TestApp();
});

describe('attaching', () => {
  beforeEach(async () => {
    await app.launchIntoChat();
    await pressButton('Attach');
  });

  test('links to the settings when the camera permission is denied', async () => {
    app.services.mediaPicker.takePhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(app.services.systemLinks.openAppSettings).toHaveBeenCalled();
  });

  test.each([
    [0, 'This file is empty'],
    [MAX_FILE_BYTES + 1, 'This file is over the 100 MB limit'],
  ])('refuses a file of %i bytes before the upload', async (sizeBytes, expectedText) => {
    await pickFile({ sizeBytes });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryButton('Send')).toBeNull();
  });

  test('sends photos in order, with the caption on the last', async () => {
    const files = [buildPickedPhoto(), buildPickedPhoto()];
    app.services.mediaPicker.pickPhotos.mockResolvedValue({ status: 'picked', files });
    await pressButton('Photo library');
    await fillFields({ 'Add a caption': 'Subfloor' });

    await pressButton('Send');

    expect(app.network.getRequestBodies(UPLOAD_ROUTE)).toMatchObject([
      { kind: 'photo', file: files[0]!.uri, body: '' },
      { kind: 'photo', file: files[1]!.uri, body: 'Subfloor' },
    ]);
  });

  test('shows an upload at once, with progress and Cancel', async () => {
    app.network.stallRequests(UPLOAD_ROUTE);
    await pickFile({ fileName: '12" tile.pdf' });
    await pressButton('Send');

    await runAndRender(() => app.services.fileTransfer.lastUpload?.onProgress(0.4));
    expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue({
      now: 40,
    });

    await pressButton('Cancel upload');
    expect(screen.queryByText('12" tile.pdf')).toBeNull();
  });
});

describe('the plan form', () => {
  beforeEach(async () => {
    app.device.setDocuments([buildPlan({ planName: 'Level 1', version: 2 })]);
    await app.launchIntoChat();
    await pressButton('Attach');
    await pressButton('Plan update');
  });

  test('predicts the version for another spelling of an existing name', async () => {
    await fillFields({ 'Plan name': 'level  1 ' });

    expect(screen.getByText('This will be version 3')).toBeOnTheScreen();
  });

  test('requires a name and a PDF or image', async () => {
    await pressButton('Add a PDF or image');
    await pickFile({ fileName: 'notes.txt', mimeType: 'text/plain' });

    await pressButton('Post plan');

    expect(getFieldError('Plan name')).toHaveTextContent('Give the plan a name.');
    expect(
      screen.getByRole('alert', { name: 'A plan must be a PDF or an image.' }),
    ).toBeOnTheScreen();
  });
});

describe('the Documents tab', () => {
  test('offers Retry when it cannot load, then says that it is empty', async () => {
    const endFault = app.network.failRequests('GET /projects/{projectId}/documents', {
      status: 500,
    });
    await app.launchIntoChat();
    await pressButton('Documents');
    endFault();

    await pressButton('Retry');

    expect(getHeading('No documents yet')).toBeOnTheScreen();
  });

  test('lists the earlier versions of a plan', async () => {
    const latestPlan = buildPlan({ version: 2 });
    const versions = [latestPlan, buildPlan({ latestVersion: 2 })].map(buildDocumentListItem);
    app.device.setDocuments([latestPlan]);
    app.server.setRoute('GET /documents/{documentId}/versions', () => versions);
    await app.launchIntoChat();
    await pressButton('Documents');

    await pressButton('Level 1');

    expect(getButton('Version 2')).toHaveTextContent(/Latest/);
    expect(getButton('Version 1')).toHaveTextContent(/Outdated/);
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

  test('that is a photo opens in the viewer, and loads when the signal returns', async () => {
    const document = buildDocument({
      kind: 'photo',
      mimeType: 'image/jpeg',
      previewState: 'ready',
    });
    app.project.appendMessage({ type: 'photo', document, body: 'Subfloor' });
    await app.launchOffline();
    await openChat();

    await pressButton('Photo');
    await emitLayoutEvents();
    expect(screen.getByText(/^This isn't saved on your phone/)).toBeOnTheScreen();

    await runAndRender(() => app.network.goOnline());
    expect(screen.getByLabelText('Subfloor')).toBeOnTheScreen();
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
