declare const CanvasKitInit: (options: {
  locateFile(fileName: string): string;
}) => Promise<unknown>;

let loadPromise: Promise<void> | undefined;

function loadScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );
}

/** Installs the global that Skia needs in a browser. Importing `LoadSkiaWeb` breaks phone bundles. */
export function loadCanvasKit(): Promise<void> {
  loadPromise ??= loadScript('/canvaskit.js').then(async () => {
    Object.assign(globalThis, {
      CanvasKit: await CanvasKitInit({ locateFile: (fileName) => `/${fileName}` }),
    });
  });
  return loadPromise;
}
