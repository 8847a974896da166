import Joi from 'joi';

import type { Vector3 } from '@/core/camera/vectors';
import {
  modelFormatSchema,
  modelUnitsSchema,
  modelViewSchema,
  vectorSchema,
} from '@/core/models/schemas';
import type { Size } from '@/types/geometry';
import type { ModelFormat, ModelUnits, ModelView } from '@/types/models';

import type { MediaRequest } from './protocol';

export interface ModelParams {
  readonly url: string;
  readonly format: ModelFormat;
}

export interface ModelInfo {
  /** The bounding box, in the file's own axes and units. */
  readonly fileSize: Vector3;
  /** Null for a format that declares none. */
  readonly declaredUnits: ModelUnits | null;
  readonly triangleCount: number;
}

export interface RenderOptions extends Size {
  readonly view: ModelView;
  readonly mime: 'image/png' | 'image/jpeg';
}

const MODEL_KEYS = { url: Joi.string(), format: modelFormatSchema };
const IMAGE_SIDE_SCHEMA = Joi.number().integer().min(1).max(4096);
/** A render reads the file again after the page has restarted. */
const TIMEOUT_MS = 120_000;

export const OPEN_MODEL: MediaRequest<ModelParams, ModelInfo> = {
  type: 'openModel',
  paramsSchema: Joi.object(MODEL_KEYS),
  resultSchema: Joi.object({
    fileSize: vectorSchema,
    declaredUnits: modelUnitsSchema.allow(null),
    triangleCount: Joi.number().integer(),
  }),
  timeoutMs: TIMEOUT_MS,
};

/** The output is an image of type `mime`. */
export const RENDER_MODEL: MediaRequest<ModelParams & RenderOptions, null> = {
  type: 'renderModel',
  paramsSchema: Joi.object({
    ...MODEL_KEYS,
    view: modelViewSchema,
    width: IMAGE_SIDE_SCHEMA,
    height: IMAGE_SIDE_SCHEMA,
    mime: Joi.valid('image/png', 'image/jpeg'),
  }),
  resultSchema: Joi.valid(null),
  timeoutMs: TIMEOUT_MS,
};
