import Joi from 'joi';

import { blendSchema } from '@/core/elements/schemas';
import type { LayerProperties } from '@/types/document';

import { hashSchema } from './hashes';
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

const LAYER_KEYS: Record<keyof LayerManifest, Joi.Schema> = {
  ...LAYER_PROPERTY_KEYS,
  id: idSchema,
  chunks: Joi.array().items(Joi.array().items(hashSchema).min(1)),
};

const manifestSchema = Joi.object<SheetManifest>({
  layers: Joi.array().items(Joi.object(LAYER_KEYS)).min(1),
});

export function encodeManifest(manifest: SheetManifest): string {
  return serializeRecord(MANIFEST_VERSION, validateRecord(manifestSchema, manifest));
}

export function decodeManifest(blob: string): SheetManifest {
  return validateRecord(manifestSchema, parseRecord(blob, MANIFEST_VERSION));
}
