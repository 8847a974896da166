import type { ModelFormat } from '@/types/models';

const HEAD_BYTE_COUNT = 4096;
const STL_HEADER_BYTE_COUNT = 84;
const STL_TRIANGLE_BYTE_COUNT = 50;

const SIGNATURES: readonly (readonly [ModelFormat, RegExp])[] = [
  ['glb', /^glTF/],
  ['dae', /<COLLADA[\s>]/],
  ['stl', /^\s*solid\b/],
  ['gltf', /^\s*\{/],
  ['obj', /^(v|o|g|mtllib)[ \t]/m],
];

/** A binary STL file has no signature, but its triangle count gives its exact size. */
function isBinaryStl(bytes: Uint8Array): boolean {
  if (bytes.length < STL_HEADER_BYTE_COUNT) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const triangleCount = view.getUint32(STL_HEADER_BYTE_COUNT - 4, true);
  return bytes.length === STL_HEADER_BYTE_COUNT + triangleCount * STL_TRIANGLE_BYTE_COUNT;
}

/** For a file whose name has no extension. Returns null for content of no known format. */
export function detectModelFormat(bytes: Uint8Array): ModelFormat | null {
  if (isBinaryStl(bytes)) return 'stl';
  const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTE_COUNT));
  return SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0] ?? null;
}
