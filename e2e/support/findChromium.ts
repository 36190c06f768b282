import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(
      existsSync,
    );
  if (!executablePath)
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}
