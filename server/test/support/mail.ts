import { expect } from 'vitest';
import type { TestServer } from './test-server.ts';

/** `mailIndex` counts the mails to `email`, oldest first. */
export async function waitForMail(server: TestServer, email: string, mailIndex = 0) {
  const findMail = () => server.mails.filter(({ to }) => to === email)[mailIndex];
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

/** The code in the link of an invitation or a password reset. */
export async function waitForPasswordCode(server: TestServer, email: string, mailIndex = 0) {
  const { text } = await waitForMail(server, email, mailIndex);
  return new URL(text.match(/http\S+/)[0]).searchParams.get('code');
}
