import { existsSync } from 'node:fs';
import { appendFile, mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileLocation, Files } from '@/services/files/files';

/** Keeps files on disk under `rootDirectory`, so that they do not count as the benchmark's memory. */
export function createNodeFiles(rootDirectory: string): Files {
  const toPath = ({ root, path }: FileLocation): string => join(rootDirectory, root, path);

  async function toPathWithParent(location: FileLocation): Promise<string> {
    await mkdir(dirname(toPath(location)), { recursive: true });
    return toPath(location);
  }

  return {
    getUri: (location) => pathToFileURL(toPath(location)).href,
    getSize: async (location) =>
      existsSync(toPath(location)) ? (await stat(toPath(location))).size : null,
    listFileNames: async (directory) =>
      existsSync(toPath(directory)) ? readdir(toPath(directory)) : [],
    readBytes: (location) => readFile(toPath(location)),
    async readRange(location, offset, length) {
      const handle = await open(toPath(location));
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    writeBytes: async (location, bytes) => writeFile(await toPathWithParent(location), bytes),
    appendBytes: async (location, bytes) => appendFile(await toPathWithParent(location), bytes),
    deleteFile: (location) => rm(toPath(location), { force: true }),
    deleteDirectory: (directory) => rm(toPath(directory), { force: true, recursive: true }),
  };
}
