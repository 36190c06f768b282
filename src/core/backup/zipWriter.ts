import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipWriter {
  /** `onChunkWritten` receives the uncompressed length of each chunk. */
  addEntry(
    name: string,
    bytes: Uint8Array,
    options: { isCompressed: boolean; onChunkWritten: (length: number) => Promise<void> },
  ): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

const CHUNK_LENGTH = 256 * 1024;
/** The fastest level. Compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;

/** Passes the archive to `writeBytes` chunk by chunk, and retains only each entry's header. */
export function createZipWriter(writeBytes: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeBytes(chunk);
  }

  return {
    async addEntry(name, bytes, { isCompressed, onChunkWritten }) {
      const stream = isCompressed
        ? new ZipDeflate(name, { level: COMPRESSION_LEVEL })
        : new ZipPassThrough(name);
      zip.add(stream);
      let offset = 0;
      do {
        const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
        offset += chunk.length;
        stream.push(chunk, offset === bytes.length);
        await flushChunks();
        await onChunkWritten(chunk.length);
      } while (offset < bytes.length);
    },

    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
