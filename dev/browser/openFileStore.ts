const CACHE_NAME = 'andante-files';
const DOCUMENT_PREFIX = 'document/';

/** Copies document files to the browser's Cache Storage, so that photos survive a reload. */
class PersistentFileStore extends Map<string, Uint8Array> {
  cache: Cache | null = null;

  override set(key: string, bytes: Uint8Array): this {
    if (key.startsWith(DOCUMENT_PREFIX))
      void this.cache?.put(`/${key}`, new Response(bytes.slice()));
    return super.set(key, bytes);
  }

  override delete(key: string): boolean {
    void this.cache?.delete(`/${key}`);
    return super.delete(key);
  }
}

/** Returns a `store` for `createFakeFiles`. */
export async function openFileStore(): Promise<Map<string, Uint8Array>> {
  const store = new PersistentFileStore();
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const buffer = await (await cache.match(request))?.arrayBuffer();
    if (buffer) store.set(new URL(request.url).pathname.slice(1), new Uint8Array(buffer));
  }
  store.cache = cache;
  return store;
}
