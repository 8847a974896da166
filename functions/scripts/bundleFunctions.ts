import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '@/functions/package.json';
import { buildPlaceTable } from '@/functions/places/buildPlaceTable';
import { PLACE_TABLE_FILE_NAME } from '@/functions/places/placeTable';

/** Writes a package that the Firebase CLI can run or deploy. Its dependencies stay external. */
export function bundleFunctions(entryPath: string, outputDirectory: string): void {
  buildSync({
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  writeFileSync(join(outputDirectory, PLACE_TABLE_FILE_NAME), JSON.stringify(buildPlaceTable()));
  const manifest = { private: true, main: 'index.js', dependencies };
  writeFileSync(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
