import Joi from 'joi';

export const coordinateSchema = Joi.number().unsafe();

export const pointSchema = Joi.object({ x: coordinateSchema, y: coordinateSchema });

export const colorSchema = Joi.string().pattern(/^#[0-9a-f]{6}$/i);

export const blendSchema = Joi.valid('normal', 'multiply');

/** Every key is required unless it is marked optional, and no value is converted. */
export function createElementSchema(kind: string, keys: Joi.SchemaMap): Joi.ObjectSchema {
  return Joi.object({
    kind: Joi.valid(kind),
    id: Joi.string().max(64),
    order: Joi.number(),
    color: colorSchema,
    opacity: Joi.number().min(0).max(1),
    blend: blendSchema,
    ...keys,
  }).prefs({ presence: 'required', convert: false });
}
