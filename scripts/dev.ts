/** `npm run dev`: starts the server, its workers, a local mail server and Expo. */
import { existsSync, mkdirSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";

import {
  DATA_DIRECTORY,
  DATABASE_URL,
  getPort,
  MOBILE_DIRECTORY,
  PYTHON_PATH,
  REDIS_URL,
} from "./environment";
import {
  defineApiProcess,
  definePythonProcess,
  defineWorkerProcess,
  runManagementCommand,
  runProcesses,
} from "./serverProcesses";

const apiPort = getPort(8000);
const expoPort = getPort(8081);
const smtpPort = getPort(1025);
const appUrl = `http://localhost:${expoPort}`;

const serverEnvironment = {
  DJANGO_SETTINGS_MODULE: "dev.settings",
  DATABASE_URL,
  REDIS_URL,
  EMAIL_URL: `smtp://127.0.0.1:${smtpPort}`,
};

/** Returns the address at which a phone on the same network reaches this machine. */
function getLocalNetworkAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return networkInterface?.address ?? "localhost";
}

if (!existsSync(PYTHON_PATH)) {
  console.error("The server's packages are missing. Run: poetry install --directory backend");
  process.exit(1);
}

mkdirSync(DATA_DIRECTORY, { recursive: true });
runManagementCommand(["prepare_services"], serverEnvironment);
runManagementCommand(["seed_demo"], serverEnvironment);
console.log(`\nOpen ${appUrl}. Sign-in codes appear below, marked [mail].\n`);

const beatSchedulePath = path.join(DATA_DIRECTORY, "beat-schedule");

runProcesses([
  definePythonProcess("mail", `-m dev.mail_server --smtp-port ${smtpPort}`, serverEnvironment),
  // Every interface, so that a phone on the same network can connect.
  defineApiProcess("0.0.0.0", apiPort, serverEnvironment),
  defineWorkerProcess("default", serverEnvironment),
  defineWorkerProcess("compute", serverEnvironment),
  definePythonProcess(
    "beat",
    `-m celery --app config --quiet beat --schedule "${beatSchedulePath}"`,
    serverEnvironment,
  ),
  {
    name: "expo",
    command: `npx expo start --port ${expoPort}`,
    cwd: MOBILE_DIRECTORY,
    // Expo prints its QR code and reads shortcuts only when it owns the terminal.
    raw: true,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: `http://${getLocalNetworkAddress()}:${apiPort}`,
      EXPO_PUBLIC_WEB_API_URL: `http://localhost:${apiPort}`,
    },
  },
]);
