import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundles } from './native/checkBundles';
import { checkIosProject } from './native/checkIosProject';
import { exportBundles, generateNativeProjects } from './native/expoCommands';

/** Works in a temporary directory, so it changes neither the work tree nor android/ and ios/. */
async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'andante-native-'));
  try {
    const projectDirectory = path.join(temporaryDirectory, 'project');
    generateNativeProjects(projectDirectory);
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('The Android and iOS projects passed their checks.');

    if (process.argv.includes('--skip-bundles')) return;
    const exportDirectory = path.join(temporaryDirectory, 'export');
    exportBundles(exportDirectory);
    checkBundles(exportDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
