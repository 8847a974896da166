import type { ModelFormat } from '@/types/models';
import { UserFacingError } from '@/utils/UserFacingError';

import { detectModelFormat } from './detectModelFormat';

const MAX_TRIANGLE_COUNT = 2_000_000;

const FORMATS: readonly ModelFormat[] = ['glb', 'gltf', 'obj', 'stl', 'dae'];

const EXPORT_ADVICE = new Map([
  [
    'skp',
    "SketchUp files can't be opened. In SketchUp, choose File > Export > 3D Model and save as GLB or DAE.",
  ],
  ['rvt', "Revit files can't be opened. In Revit, open a 3D view and export it as OBJ or STL."],
  [
    'dwg',
    "DWG files can't be opened. Export the model as STL or OBJ, or print a flat drawing to PDF.",
  ],
  ['3dm', "Rhino files can't be opened. In Rhino, choose File > Export and save as GLB or OBJ."],
]);

/** Starts with a letter or is "3dm", so that "House v1.2" has none. */
const EXTENSION_PATTERN = /\.(3?[a-z][a-z\d]{1,3})$/i;

/**
 * Reads the file only when its name has no extension. Rejects with a UserFacingError that says what
 * to export instead.
 */
export async function getModelFormat(
  fileName: string,
  readBytes: () => Promise<Uint8Array>,
): Promise<ModelFormat> {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? '';
  const format = extension
    ? FORMATS.find((candidate) => candidate === extension)
    : detectModelFormat(await readBytes());
  if (format) return format;
  throw new UserFacingError(
    EXPORT_ADVICE.get(extension) ??
      "This type of file can't be opened. Export the model as GLB, glTF, OBJ, STL or DAE.",
  );
}

export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount === 0) throw new UserFacingError('This file has no surfaces to show.');
  if (triangleCount <= MAX_TRIANGLE_COUNT) return;
  throw new UserFacingError(
    `This model has ${triangleCount.toLocaleString('en-US')} triangles. The limit is 2 million. Export it without furniture or planting.`,
  );
}
