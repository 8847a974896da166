import { buf as computeCrc32 } from 'crc-32';

import { MM_PER_UNIT } from '@/core/units/scale';
import type { Size } from '@/types/geometry';

export const PNG_SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);

/** The signature and the IHDR chunk, which every PNG file starts with. */
export const PNG_HEADER_BYTE_COUNT = 33;

/** A chunk is its data's length, its type, its data and a checksum. */
const CHUNK_DATA_OFFSET = 8;
const CHUNK_OVERHEAD_BYTE_COUNT = 12;

const COLOR_TYPE_RGBA = 6;
const UNIT_METER = 1;

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

export function createChunk(type: string, data: ArrayLike<number>): Uint8Array {
  const chunk = new Uint8Array(data.length + CHUNK_OVERHEAD_BYTE_COUNT);
  const checksumOffset = CHUNK_DATA_OFFSET + data.length;
  chunk.set([...encodeUint32(data.length), ...new TextEncoder().encode(type)]);
  chunk.set(data, CHUNK_DATA_OFFSET);
  chunk.set(encodeUint32(computeCrc32(chunk.subarray(4, checksumOffset))), checksumOffset);
  return chunk;
}

/** Declares 8-bit RGBA without interlacing. */
export function createHeaderChunk({ width, height }: Size): Uint8Array {
  const format = [8, COLOR_TYPE_RGBA, 0, 0, 0];
  return createChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), ...format]);
}

export function createResolutionChunk(dpi: number): Uint8Array {
  const pixelsPerMeter = encodeUint32(Math.round((dpi * MM_PER_UNIT.m) / MM_PER_UNIT.in));
  return createChunk('pHYs', [...pixelsPerMeter, ...pixelsPerMeter, UNIT_METER]);
}

/** Returns the data of the IDAT chunks, which together form one zlib stream. */
export function getImageDataChunks(png: Uint8Array): Uint8Array[] {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: Uint8Array[] = [];
  let offset = PNG_SIGNATURE.length;
  while (offset < png.length) {
    const byteCount = view.getUint32(offset);
    const dataOffset = offset + CHUNK_DATA_OFFSET;
    const type = String.fromCharCode(...png.subarray(offset + 4, dataOffset));
    if (type === 'IDAT') chunks.push(png.subarray(dataOffset, dataOffset + byteCount));
    offset += byteCount + CHUNK_OVERHEAD_BYTE_COUNT;
  }
  return chunks;
}
