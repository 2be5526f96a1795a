/** Addresses of the end-to-end servers. They have their own database, Redis databases and ports. */
import path from "node:path";

import { DATA_DIRECTORY, DATABASE_URL, getPort, REDIS_URL } from "../../scripts/environment";

export const SAVES_SCREENSHOTS = Boolean(process.env.SAVE_SCREENSHOTS);

export const API_PORT = getPort(8010);
export const FAILING_READER_API_PORT = getPort(8011);
export const SMTP_PORT = getPort(1035);
export const INBOX_PORT = getPort(1036);

export const BASE_URL = `http://127.0.0.1:${API_PORT}`;
/** A second server on the same database, whose ticket reader always fails. */
export const FAILING_READER_BASE_URL = `http://127.0.0.1:${FAILING_READER_API_PORT}`;

function replaceUrlPath(address: string, pathname: string): string {
  const url = new URL(address);
  url.pathname = pathname;
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: "dev.settings",
  DATABASE_URL: replaceUrlPath(DATABASE_URL, `${new URL(DATABASE_URL).pathname}_e2e`),
  REDIS_URL: replaceUrlPath(REDIS_URL, "/11"),
  EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  MEDIA_ROOT: path.join(DATA_DIRECTORY, "e2e-media"),
  PUBLIC_URL: BASE_URL,
};

export const FAILING_READER_ENVIRONMENT = {
  ...SERVER_ENVIRONMENT,
  REDIS_URL: replaceUrlPath(REDIS_URL, "/12"),
  PUBLIC_URL: FAILING_READER_BASE_URL,
  TICKET_READER: "dev.tickets.readers.FailingTicketReader",
};
