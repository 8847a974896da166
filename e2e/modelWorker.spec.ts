import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { OPEN_MODEL } from '@/core/mediaWorker/modelRequests';

import { createFileMediaWorker, FILE_ACCESS_OPTIONS } from './support/mediaWorker';

test.use(FILE_ACCESS_OPTIONS);

const TRIANGLE = Buffer.from(Float32Array.of(0, 0, 0, 4, 0, 0, 0, 3, 0).buffer);
const EMBEDDED_URI = `data:application/octet-stream;base64,${TRIANGLE.toString('base64')}`;

function createGltf(bufferUri: string) {
  return JSON.stringify({
    asset: { version: '2.0' },
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [{ attributes: { POSITION: 0 }, material: 0 }] }],
    materials: [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
    textures: [{ source: 0 }],
    images: [{ uri: 'texture.png' }],
    accessors: [{ bufferView: 0, componentType: 5126, count: 3, type: 'VEC3' }],
    bufferViews: [{ buffer: 0, byteLength: TRIANGLE.length }],
    buffers: [{ uri: bufferUri, byteLength: TRIANGLE.length }],
  });
}

/** The triangle is 4 units along x and 3 along y. */
function createCollada(upAxis: string) {
  return `<COLLADA version="1.4.1">
    <asset><unit meter="0.5"/><up_axis>${upAxis}</up_axis></asset>
    <library_geometries><geometry id="shape"><mesh>
      <source id="points">
        <float_array id="values" count="9">0 0 0 4 0 0 0 3 0</float_array>
        <technique_common><accessor source="#values" count="3" stride="3"/></technique_common>
      </source>
      <vertices id="vertices"><input semantic="POSITION" source="#points"/></vertices>
      <triangles count="1">
        <input semantic="VERTEX" source="#vertices" offset="0"/><p>0 1 2</p>
      </triangles>
    </mesh></geometry></library_geometries>
    <library_visual_scenes><visual_scene id="scene">
      <node><instance_geometry url="#shape"/></node>
    </visual_scene></library_visual_scenes>
    <scene><instance_visual_scene url="#scene"/></scene>
  </COLLADA>`;
}

async function openText(page, format, text: string) {
  const worker = await createFileMediaWorker(page, test.info().outputPath('worker'));
  await writeFile(test.info().outputPath('worker', 'triangle.bin'), TRIANGLE);
  const path = test.info().outputPath('model');
  await writeFile(path, text);
  const { url } = await worker.addInput(pathToFileURL(path).href);
  return (await worker.request(OPEN_MODEL, { url, format })).result;
}

test('a model opens without requesting its texture file', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  const actual = await openText(page, 'gltf', createGltf(EMBEDDED_URI));
  expect(actual.fileSize).toEqual([4, 3, 0]);
  expect(urls.join()).not.toContain('texture.png');
});

test('geometry in a neighboring file is not read', async ({ page }) => {
  await expect(openText(page, 'gltf', createGltf('triangle.bin'))).rejects.toThrow(/another file/);
});

for (const [fileAxis, upAxis, size] of [
  ['X_UP', 'y', [3, 4, 0]],
  ['Y_UP', 'y', [4, 3, 0]],
  ['Z_UP', 'z', [4, 3, 0]],
] as const) {
  test(`a DAE with ${fileAxis} stands upright`, async ({ page }) => {
    expect(await openText(page, 'dae', createCollada(fileAxis))).toMatchObject({
      declaredUnits: { metersPerUnit: 0.5, upAxis },
      fileSize: size.map((side) => expect.closeTo(side)),
    });
  });
}

test('an OBJ with CR line ends opens whole', async ({ page }) => {
  const lines = ['# Triangle', 'v 0 0 0', 'v 4 0 0', 'v 0 3 0', 'f 1 2 3'];
  const actual = await openText(page, 'obj', lines.join('\r'));
  expect(actual.fileSize).toEqual([4, 3, 0]);
});

test('a damaged file is refused', async ({ page }) => {
  await expect(openText(page, 'dae', '<COLLADA')).rejects.toThrow(/DAE file is damaged/);
});
