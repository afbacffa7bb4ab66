import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { EMAIL_DIRECTORY } from './environment';

/** The text of every e-mail that the server has sent to `address`. */
export async function readEmailsTo(address: string): Promise<string> {
  const fileNames = await readdir(EMAIL_DIRECTORY);
  const emails = await Promise.all(
    fileNames.map((name) => readFile(path.join(EMAIL_DIRECTORY, name), 'utf8')),
  );
  return emails.filter((email) => email.includes(`To: ${address}`)).join('\n');
}
