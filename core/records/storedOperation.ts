import Joi from 'joi';

import type { Layer, LayerProperties, SheetProperties } from '@/types/document';

import { LAYER_PROPERTY_KEYS } from './sheetManifest';
import { idSchema, SHEET_PROPERTY_KEYS } from './sheetProperties';

/** An Operation without what the replayed sheet already holds. Elements are chunk texts. */
export type StoredOperation =
  | { type: 'editElements'; layerId: string; removedIds: string[]; added: string[] }
  | { type: 'insertLayer'; index: number; layer: Omit<Layer, 'elements'>; added: string[] }
  | { type: 'removeLayer'; index: number }
  | { type: 'moveLayer'; fromIndex: number; toIndex: number }
  | { type: 'updateLayer'; layerId: string; after: Partial<LayerProperties> }
  | { type: 'updateSheet'; after: Partial<SheetProperties> };

const indexSchema = Joi.number().integer().min(0);
const textsSchema = Joi.array().items(Joi.string().optional());

function createPartialSchema(keys: Joi.SchemaMap): Joi.Schema {
  return Joi.object(keys).fork(Object.keys(keys), (schema) => schema.optional());
}

const KEYS_BY_TYPE: Record<StoredOperation['type'], Joi.SchemaMap> = {
  editElements: { layerId: idSchema, removedIds: textsSchema, added: textsSchema },
  insertLayer: {
    index: indexSchema,
    layer: Joi.object({ id: idSchema, ...LAYER_PROPERTY_KEYS }),
    added: textsSchema,
  },
  removeLayer: { index: indexSchema },
  moveLayer: { fromIndex: indexSchema, toIndex: indexSchema },
  updateLayer: { layerId: idSchema, after: createPartialSchema(LAYER_PROPERTY_KEYS) },
  updateSheet: { after: createPartialSchema(SHEET_PROPERTY_KEYS) },
};

export const storedStepSchema = Joi.object<{ timeMs: number; operations: StoredOperation[] }>({
  timeMs: Joi.number().integer().min(0),
  operations: Joi.array().items(
    Joi.alternatives(
      ...Object.entries(KEYS_BY_TYPE).map(([type, keys]) =>
        Joi.object({ type: Joi.valid(type), ...keys }),
      ),
    ),
  ),
});
