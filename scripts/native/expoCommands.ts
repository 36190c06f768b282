import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src/i18n/locales',
  'targets',
];

/** Runs a Node program offline and returns its standard output. */
function runProgram(moduleName: string, argumentList: string[], cwd: string): string {
  return execFileSync(process.execPath, [require.resolve(moduleName), ...argumentList], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Copies the configuration to `projectDirectory` and generates android/ and ios/ there. */
export function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runProgram('expo/bin/cli', ['prebuild', '--no-install'], projectDirectory);
}

export function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));
  const argumentList = ['export', '-p', 'android', '-p', 'ios', '--source-maps'];
  if (!hasHermesCompiler) argumentList.push('--no-bytecode');
  runProgram('expo/bin/cli', [...argumentList, '--output-dir', outputDirectory], ROOT_DIRECTORY);
}

/** Returns the JSON that an `expo-modules-autolinking` command prints. */
export function queryAutolinking<Result>(
  projectDirectory: string,
  command: 'resolve' | 'react-native-config',
  platform: 'android' | 'apple',
): Result {
  const argumentList = [command, '--platform', platform, '--json'];
  return JSON.parse(runProgram('expo/bin/autolinking', argumentList, projectDirectory));
}
