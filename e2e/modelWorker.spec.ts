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

test('a damaged file is refused', async ({ page }) => {
  await expect(openText(page, 'dae', '<COLLADA')).rejects.toThrow(/DAE file is damaged/);
});
