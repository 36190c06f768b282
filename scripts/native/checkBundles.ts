import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MB = 1_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

/** Asserts that neither release bundle contains a file of dev/, and prints their sizes. */
export function checkBundles(exportDirectory: string): void {
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

    // Without this, a change in the format of the paths would let the next assertion always pass.
    assert.ok(sources.includes('/index.ts'), `the ${platform} source map does not list /index.ts`);
    const devSources = sources.filter((source) => source.startsWith('/dev/'));
    assert.deepEqual(devSources, [], `the ${platform} bundle contains ${devSources.join(', ')}`);

    const sizeMb = (statSync(bundlePath).size / BYTES_PER_MB).toFixed(2);
    console.log(`${platform} bundle: ${sizeMb} MB, ${sources.length} modules, none from dev/`);
  }
}
