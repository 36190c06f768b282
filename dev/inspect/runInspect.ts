import { inspectImport } from './inspectImport';
import { inspectInsights } from './inspectInsights';
import { inspectProduct } from './inspectProduct';

type Inspector = (filePath: string) => unknown[] | Promise<unknown[]>;

const INSPECTORS: Record<string, Inspector | undefined> = {
  product: inspectProduct,
  import: inspectImport,
  insights: inspectInsights,
};

async function inspectFile(inspector: Inspector, filePath: string): Promise<unknown[]> {
  try {
    return await inspector(filePath);
  } catch (error) {
    return [{ error: 'unreadable', message: String(error) }];
  }
}

async function runInspect([kind, ...filePaths]: string[]): Promise<void> {
  const inspector = INSPECTORS[kind];
  if (!inspector || filePaths.length === 0) {
    console.error(`Usage: npm run -s inspect -- ${Object.keys(INSPECTORS).join('|')} FILE...`);
    process.exitCode = 2;
    return;
  }
  for (const filePath of filePaths) {
    for (const result of await inspectFile(inspector, filePath)) {
      console.log(JSON.stringify(result));
      if ('error' in Object(result)) process.exitCode = 1;
    }
  }
}

void runInspect(process.argv.slice(2));
