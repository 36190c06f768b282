import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileLocation, Files } from './files';

function toFile({ root, path }: FileLocation): File {
  return new File(Paths[root], path);
}

function toDirectory({ root, path }: FileLocation): Directory {
  return new Directory(Paths[root], path);
}

/** Creates the missing parent directories. */
export function toFileWithParent(location: FileLocation): File {
  const file = toFile(location);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createDeviceFiles(): Files {
  return {
    getUri: (location) => toFile(location).uri,

    async getSize(location) {
      const file = toFile(location);
      return file.exists ? file.size : null;
    },

    async listFileNames(location) {
      const directory = toDirectory(location);
      const children = directory.exists ? directory.list() : [];
      return children.filter((child) => child instanceof File).map((file) => file.name);
    },

    readBytes: async (location) => toFile(location).bytes(),

    async readRange(location, offset, length) {
      const handle = toFile(location).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    writeBytes: async (location, bytes) => toFileWithParent(location).write(bytes),

    appendBytes: async (location, bytes) =>
      toFileWithParent(location).write(bytes, { append: true }),

    async deleteFile(location) {
      const file = toFile(location);
      if (file.exists) file.delete();
    },

    async deleteDirectory(location) {
      const directory = toDirectory(location);
      if (directory.exists) directory.delete();
    },
  };
}
