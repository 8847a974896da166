import { assertModelByteCount, assertTriangleCount, getModelFormat } from './modelFiles';

it('reads the format from the last extension, in any case', () => {
  expect(getModelFormat('House v1.2.GLB')).toBe('glb');
});

it.each([
  ['a.skp', /SketchUp.*GLB or DAE/],
  ['a.rvt', /Revit.*OBJ or STL/],
  ['a.dwg', /DWG.*STL or OBJ/],
  ['a.fbx', /GLB, glTF, OBJ, STL or DAE/],
])('says what to export instead of %s', (name, expected) => {
  expect(() => getModelFormat(name)).toThrow(expected);
});

it('accepts exactly 100 MB', () => {
  expect(() => assertModelByteCount(100 * 1024 ** 2)).not.toThrow();
  expect(() => assertModelByteCount(100 * 1024 ** 2 + 1)).toThrow('101 MB');
});

it('accepts exactly 2 million triangles', () => {
  expect(() => assertTriangleCount(2_000_000)).not.toThrow();
  expect(() => assertTriangleCount(2_000_001)).toThrow('2,000,001 triangles');
});

it('refuses a file without triangles', () => {
  expect(() => assertTriangleCount(0)).toThrow('no surfaces');
});
