import { existsSync } from "node:fs";
import path from "node:path";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const COMPUTER = { viewport: { width: 1440, height: 900 }, hasTouch: false };

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}
