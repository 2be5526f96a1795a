/** Starts the real server on a new database that holds only the demo company. */
import { rmSync } from "node:fs";

import {
  defineApiProcess,
  definePythonProcess,
  defineWorkerProcess,
  runManagementCommand,
  runProcesses,
} from "../../scripts/serverProcesses";
import { API_PORT, INBOX_PORT, SERVER_ENVIRONMENT, SMTP_PORT } from "./environment";

rmSync(SERVER_ENVIRONMENT.MEDIA_ROOT, { recursive: true, force: true });
runManagementCommand(["prepare_services", "--recreate-database"], SERVER_ENVIRONMENT);
runManagementCommand(["seed_demo"], SERVER_ENVIRONMENT);

runProcesses([
  definePythonProcess(
    "mail",
    `-m dev.mail_server --smtp-port ${SMTP_PORT} --inbox-port ${INBOX_PORT}`,
    SERVER_ENVIRONMENT,
  ),
  defineApiProcess("127.0.0.1", API_PORT, SERVER_ENVIRONMENT),
  defineWorkerProcess("default", SERVER_ENVIRONMENT),
  defineWorkerProcess("compute", SERVER_ENVIRONMENT),
]);
