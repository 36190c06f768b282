import type { FileLocation, Files } from '@/services/files/files';

import { createModeControl, type ModeControl } from './modeControl';

export type FakeFiles = Files & { control: ModeControl<'working' | 'full'> };

export interface FakeFilesOptions {
  /** Holds the contents by `root/path`. Pass one to inspect or persist them. */
  store?: Map<string, Uint8Array>;
  /** Returns a URI that a browser can display. Defaults to a `file:` URI. */
  createUri?: (bytes: Uint8Array) => string;
}

function toKey({ root, path }: FileLocation): string {
  return `${root}/${path}`;
}

/** Keeps files in memory. In the mode `full`, every write fails. */
export function createFakeFiles(options: FakeFilesOptions = {}): FakeFiles {
  const { store = new Map<string, Uint8Array>(), createUri } = options;
  const control = createModeControl(['working', 'full']);

  function getContent(location: FileLocation): Uint8Array {
    const bytes = store.get(toKey(location));
    if (!bytes) throw new Error(`file "${toKey(location)}" does not exist`);
    return bytes;
  }

  function setContent(location: FileLocation, bytes: Uint8Array): void {
    if (control.getMode() === 'full') throw new Error('no space left on device');
    store.set(toKey(location), bytes);
  }

  function listDescendantPaths(directory: FileLocation): string[] {
    const prefix = `${toKey(directory)}/`;
    return [...store.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  return {
    control,
    getUri(location) {
      const bytes = store.get(toKey(location));
      return bytes && createUri ? createUri(bytes) : `file:///${toKey(location)}`;
    },
    getSize: async (location) => store.get(toKey(location))?.length ?? null,
    listFileNames: async (directory) =>
      listDescendantPaths(directory).filter((path) => !path.includes('/')),
    readBytes: async (location) => getContent(location).slice(),
    readRange: async (location, offset, length) =>
      getContent(location).slice(offset, offset + length),
    writeBytes: async (location, bytes) => setContent(location, bytes.slice()),
    async appendBytes(location, bytes) {
      const previousBytes = store.get(toKey(location)) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
      joinedBytes.set(previousBytes);
      joinedBytes.set(bytes, previousBytes.length);
      setContent(location, joinedBytes);
    },
    deleteFile: async (location) => void store.delete(toKey(location)),
    deleteDirectory: async (directory) =>
      listDescendantPaths(directory).forEach((path) => store.delete(`${toKey(directory)}/${path}`)),
  };
}
