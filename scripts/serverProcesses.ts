/** Prepares and runs the server's processes through its dev entry point. */
import { spawnSync } from "node:child_process";

import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

import { BACKEND_DIRECTORY, type Environment, PYTHON_PATH } from "./environment";

/** Runs `manage.py`, and exits with its status when it fails. */
export function runManagementCommand(commandArguments: string[], environment: Environment): void {
  const { status } = spawnSync(PYTHON_PATH, ["manage.py", ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function definePythonProcess(
  name: string,
  pythonArguments: string,
  environment: Environment,
): ConcurrentlyCommandInput {
  return {
    name,
    command: `exec .venv/bin/python -u ${pythonArguments}`,
    cwd: BACKEND_DIRECTORY,
    env: environment,
  };
}

export function defineApiProcess(
  host: string,
  port: number,
  environment: Environment,
): ConcurrentlyCommandInput {
  return definePythonProcess(
    "api",
    `-m daphne --verbosity 0 --bind ${host} --port ${port} config.asgi:application`,
    environment,
  );
}

/** Each queue has its own worker, so a slow ticket read never delays a notification. */
export function defineWorkerProcess(
  queue: "default" | "compute",
  environment: Environment,
): ConcurrentlyCommandInput {
  return definePythonProcess(
    `${queue} worker`,
    `-m celery --app config --quiet worker --queues ${queue} --hostname ${queue}@%h --concurrency 1`,
    environment,
  );
}

/** Runs `processes` until one of them exits or a signal arrives, then stops the others. */
export function runProcesses(processes: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(processes, {
    killOthersOn: ["success", "failure"],
    prefixColors: ["auto"],
    successCondition: "first",
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
