import { assertTriangleCount, getModelFormat } from './modelFiles';

it('reads the format from the last extension, in any case', async () => {
  expect(await getModelFormat('House v1.2.GLB')).toBe('glb');
});

it.each([
  ['a.skp', /SketchUp.*GLB or DAE/],
  ['a.rvt', /Revit.*OBJ or STL/],
  ['a.dwg', /DWG.*STL or OBJ/],
  ['a.fbx', /GLB, glTF, OBJ, STL or DAE/],
])('says what to export instead of %s', async (name, expected) => {
  await expect(getModelFormat(name)).rejects.toThrow(expected);
});

it('accepts exactly 2 million triangles', () => {
  expect(() => assertTriangleCount(2_000_000)).not.toThrow();
});

it('refuses one triangle more', () => {
  expect(() => assertTriangleCount(2_000_001)).toThrow('2,000,001 triangles');
});

it('refuses a file without triangles', () => {
  expect(() => assertTriangleCount(0)).toThrow('no surfaces');
});
