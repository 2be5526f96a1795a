/** Paths and service addresses that the development and end-to-end servers share. */
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "backend");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile");
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, ".data");
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, ".venv", "bin", "python");

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres:///walboord_dev";
export const REDIS_URL = process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0";

export type Environment = Record<string, string>;

/** Adds PORT_OFFSET to `basePort`, so that several checkouts can run on one machine. */
export function getPort(basePort: number): number {
  return basePort + Number(process.env.PORT_OFFSET ?? 0);
}
