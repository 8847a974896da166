import Joi from 'joi';

import { blendSchema } from '@/core/elements/schemas';
import type { LayerProperties } from '@/types/document';

import { createIncrementalCrc32 } from './createIncrementalCrc32';
import { HASH_PATTERN } from './hashes';
import { parseRecord, serializeRecord, validateRecord } from './recordText';
import { idSchema, opacitySchema } from './sheetProperties';

const MANIFEST_VERSION = 1;

export interface LayerManifest extends LayerProperties {
  readonly id: string;
  /** For each chunk in paint order, the hashes of its blobs. */
  readonly chunks: readonly (readonly string[])[];
}

/** An immutable blob that lists a sheet's layers and their chunks. */
export interface SheetManifest {
  readonly layers: readonly LayerManifest[];
}

export const LAYER_PROPERTY_KEYS: Record<keyof LayerProperties, Joi.Schema> = {
  name: Joi.string(),
  visible: Joi.boolean(),
  locked: Joi.boolean(),
  opacity: opacitySchema,
  blend: blendSchema,
};

/** Hash lists are immutable, so an autosave validates only those of its new chunks. */
const validHashLists = new WeakSet<object>();

function isHash(value: unknown): boolean {
  return typeof value === 'string' && HASH_PATTERN.test(value);
}

/** Replaces `items`, with which joi takes 15 ms for a sheet of 50,000 strokes without a JIT. */
function validateChunks(chunks: readonly object[]): readonly object[] {
  chunks.forEach((hashes, index) => {
    if (validHashLists.has(hashes)) return;
    if (!Array.isArray(hashes) || hashes.length === 0 || !hashes.every(isHash)) {
      throw new RangeError(`chunks[${index}] must be a non-empty array of hashes`);
    }
    validHashLists.add(hashes);
  });
  return chunks;
}

const LAYER_KEYS: Record<keyof LayerManifest, Joi.Schema> = {
  ...LAYER_PROPERTY_KEYS,
  id: idSchema,
  chunks: Joi.array().custom(validateChunks),
};

const manifestSchema = Joi.object<SheetManifest>({
  layers: Joi.array().items(Joi.object(LAYER_KEYS)).min(1),
});

/** New ink goes at the end of its layer, so consecutive manifests mostly begin alike. */
const computeManifestCrc = createIncrementalCrc32();

export function encodeManifest(manifest: SheetManifest): string {
  const validManifest = validateRecord(manifestSchema, manifest);
  return serializeRecord(MANIFEST_VERSION, validManifest, computeManifestCrc);
}

export function decodeManifest(blob: string): SheetManifest {
  return validateRecord(manifestSchema, parseRecord(blob, MANIFEST_VERSION));
}
