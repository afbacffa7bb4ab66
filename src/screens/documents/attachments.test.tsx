import { screen } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@/api/validation';
import type { PickedFile } from '@/services/types';
import { buildPickedFile, buildPickedPhoto, buildPlan } from '@dev/testing/documentBuilders';
import {
  fillFields,
  getFieldError,
  pressButton,
  queryButton,
  runAndRender,
} from '@dev/testing/interactions';
import { TestApp } from '@dev/testing/TestApp';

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

  describe('an upload in flight', () => {
    beforeEach(async () => {
      app.network.stallRequests(UPLOAD_ROUTE);
      await pickFile({ fileName: '12" tile.pdf' });
      await pressButton('Send');
    });

    test('shows its progress', async () => {
      await runAndRender(() => app.services.fileTransfer.lastUpload?.onProgress(0.4));

      expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue(
        {
          now: 40,
        },
      );
    });

    test('can be canceled', async () => {
      await pressButton('Cancel upload');
      await pressButton('Discard');

      expect(screen.queryByText('12" tile.pdf', { includeHiddenElements: true })).toBeNull();
    });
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
