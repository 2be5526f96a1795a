import { expect } from "@playwright/test";

import { INBOX_PORT } from "./environment";

interface ReceivedMessage {
  subject: string;
  body: string;
  code: string | null;
}

async function listMessages(recipient: string): Promise<ReceivedMessage[]> {
  const response = await fetch(`http://127.0.0.1:${INBOX_PORT}/${encodeURIComponent(recipient)}`);
  return response.json();
}

/** Runs `requestCode` and returns the sign-in code that it mails to `recipient`. */
export async function receiveSignInCode(
  recipient: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const listCodes = async () => (await listMessages(recipient)).flatMap(({ code }) => code ?? []);
  const previousCount = (await listCodes()).length;
  await requestCode();
  await expect.poll(async () => (await listCodes()).length).toBeGreaterThan(previousCount);
  return (await listCodes())[previousCount];
}
