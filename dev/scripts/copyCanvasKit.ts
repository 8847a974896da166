import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEV_DIRECTORY } from './expoCli';

/** Puts Skia's WebAssembly build where the browser preview loads it from. */
export function copyCanvasKit(): void {
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    copyFileSync(
      require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
      join(DEV_DIRECTORY, 'public', fileName),
    );
  }
}
