import { definePythonProcess } from "../../scripts/serverProcesses";
import { INBOX_PORT, SERVER_ENVIRONMENT, SMTP_PORT } from "./environment";

export const MAIL_PROCESS = definePythonProcess(
  "mail",
  `-m dev.mail_server --smtp-port ${SMTP_PORT} --inbox-port ${INBOX_PORT}`,
  SERVER_ENVIRONMENT,
);
