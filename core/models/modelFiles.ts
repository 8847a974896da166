import type { ModelFormat } from '@/types/models';
import { UserFacingError } from '@/utils/UserFacingError';

const MAX_BYTE_COUNT = 100 * 1024 ** 2;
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

/** Throws a UserFacingError that says what to export instead. */
export function getModelFormat(fileName: string): ModelFormat {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  const format = FORMATS.find((candidate) => candidate === extension);
  if (format) return format;
  throw new UserFacingError(
    EXPORT_ADVICE.get(extension) ??
      "This type of file can't be opened. Export the model as GLB, glTF, OBJ, STL or DAE.",
  );
}

export function assertModelByteCount(byteCount: number): void {
  if (byteCount <= MAX_BYTE_COUNT) return;
  const megabyteCount = Math.ceil(byteCount / 1024 ** 2);
  throw new UserFacingError(`This model is ${megabyteCount} MB. The limit is 100 MB.`);
}

export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount === 0) throw new UserFacingError('This file has no surfaces to show.');
  if (triangleCount <= MAX_TRIANGLE_COUNT) return;
  throw new UserFacingError(
    `This model has ${triangleCount.toLocaleString('en-US')} triangles. The limit is 2 million. Export it without furniture or planting.`,
  );
}
