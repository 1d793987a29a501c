import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

/** Returns every message that the mail fake has recorded for `recipient`, oldest first. */
export function listMail(recipient) {
  return fs
    .readFileSync(
      path.join(process.env.DEV_DATA_DIRECTORY, 'mail.jsonl'),
      'utf8',
    )
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line))
    .filter(message => message.recipient === recipient);
}

/** Waits for a message to `recipient` whose subject matches, and returns the newest. */
export async function readMail(recipient, subjectPattern = /./) {
  const findMessage = () =>
    listMail(recipient).findLast(({ subject }) => subjectPattern.test(subject));
  await expect
    .poll(findMessage, `mail to ${recipient} matching ${subjectPattern}`)
    .toBeDefined();
  return findMessage();
}
