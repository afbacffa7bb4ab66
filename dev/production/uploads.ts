import path from 'node:path';

import { ROOT_DIRECTORY } from '@dev/scripts/paths';

export const SAMPLE_IMAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');

export function buildFormData(fields: Record<string, string>, file: Blob): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', file);
  return formData;
}
