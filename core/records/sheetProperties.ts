import Joi from 'joi';

import { MAX_NAME_LENGTHS } from '@/core/document/names';
import { coordinateSchema, pointSchema } from '@/core/elements/schemas';
import { modelFormatSchema, modelViewSchema } from '@/core/models/schemas';
import type { SheetProperties, Underlay } from '@/types/document';

import { hashSchema } from './hashes';

// To add a property, declare it in types/document.ts and here, optional in both so that stored
// sheets stay valid. The compiler reports a key that is missing here. A key that names an
// asset must end in `assetId` or `AssetId`, so that `listReferences` finds it.

const positiveSchema = Joi.number().positive().unsafe();

export const idSchema = Joi.string().pattern(/^[\w-]{1,64}$/);

export const opacitySchema = Joi.number().integer().min(0).max(100);

export const unitsSchema = Joi.valid('mm', 'cm', 'm', 'in', 'ft');

export const UNDERLAY_TYPES = ['image', 'photo', 'pdfPage', 'map', 'model3d', 'template'];

const UNDERLAY_KEYS: Record<keyof Underlay, Joi.Schema> = {
  type: Joi.valid(...UNDERLAY_TYPES),
  name: Joi.string().allow(''),
  assetId: hashSchema,
  pdfPage: Joi.number().integer().min(1).optional(),
  model: Joi.object({
    assetId: hashSchema,
    format: modelFormatSchema,
    view: modelViewSchema,
  }).optional(),
  map: Joi.object({
    latitude: Joi.number().min(-90).max(90),
    longitude: Joi.number().min(-180).max(180),
    zoom: Joi.number(),
    attribution: Joi.string(),
  }).optional(),
  widthPx: positiveSchema,
  heightPx: positiveSchema,
  placement: Joi.object({
    x: coordinateSchema,
    y: coordinateSchema,
    scale: positiveSchema,
    angleRadians: Joi.number(),
  }),
  visible: Joi.boolean(),
  locked: Joi.boolean(),
  opacity: opacitySchema,
};

export const SHEET_PROPERTY_KEYS: Record<keyof SheetProperties, Joi.Schema> = {
  name: Joi.string().max(MAX_NAME_LENGTHS.sheet),
  scaleRatio: positiveSchema.allow(null),
  units: unitsSchema,
  paper: Joi.object({ widthMm: positiveSchema, heightMm: positiveSchema }).allow(null),
  underlay: Joi.object(UNDERLAY_KEYS).allow(null),
  isTemplate: Joi.boolean(),
  perspective: Joi.object({
    vanishingPoints: Joi.array().items(pointSchema.optional()).max(3),
    isVisible: Joi.boolean(),
    isAssistOn: Joi.boolean(),
  }).optional(),
};
