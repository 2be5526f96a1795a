/** Starts the real server on a new database that holds only the demo company. */
import { rmSync } from "node:fs";

import {
  defineApiProcess,
  defineWorkerProcess,
  runManagementCommand,
  runProcesses,
} from "../../scripts/serverProcesses";
import {
  API_PORT,
  FAILING_READER_API_PORT,
  FAILING_READER_ENVIRONMENT,
  SERVER_ENVIRONMENT,
} from "./environment";
import { MAIL_PROCESS } from "./mailProcess";

rmSync(SERVER_ENVIRONMENT.MEDIA_ROOT, { recursive: true, force: true });
runManagementCommand(["prepare_services", "--recreate-database"], SERVER_ENVIRONMENT);
runManagementCommand(["seed_demo"], SERVER_ENVIRONMENT);

runProcesses([
  MAIL_PROCESS,
  defineApiProcess("127.0.0.1", API_PORT, SERVER_ENVIRONMENT),
  defineWorkerProcess("default", SERVER_ENVIRONMENT),
  defineWorkerProcess("compute", SERVER_ENVIRONMENT),
  defineApiProcess("127.0.0.1", FAILING_READER_API_PORT, FAILING_READER_ENVIRONMENT),
  defineWorkerProcess("compute", FAILING_READER_ENVIRONMENT),
]);
