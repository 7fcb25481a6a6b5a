import { readFileSync } from 'node:fs';

import { waitUntil } from './waitUntil';

export interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

const RESET_CODE_PATTERN = /\b\d{8}\b/;

function readLatestResetCode(mailFile: string, recipient: string): string {
  const completeLines = readFileSync(mailFile, 'utf8').split('\n').slice(0, -1);
  const latestMail = completeLines
    .map((line): Mail => JSON.parse(line))
    .findLast((mail) => mail.recipient === recipient);
  return latestMail?.body.match(RESET_CODE_PATTERN)?.[0] ?? '';
}

/** Returns the code in the latest message to `recipient` in the mail sink's `mailFile`. */
export async function waitForResetCode(mailFile: string, recipient: string): Promise<string> {
  await waitUntil(`${recipient} has mail`, () => readLatestResetCode(mailFile, recipient) !== '');
  return readLatestResetCode(mailFile, recipient);
}
