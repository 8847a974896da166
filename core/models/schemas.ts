import Joi from 'joi';

const numberSchema = Joi.number().unsafe();

export const vectorSchema = Joi.array().items(numberSchema).length(3);

export const modelFormatSchema = Joi.valid('glb', 'gltf', 'obj', 'stl', 'dae');

export const modelUnitsSchema = Joi.object({
  metersPerUnit: numberSchema.positive(),
  upAxis: Joi.valid('y', 'z'),
});

export const modelViewSchema = modelUnitsSchema.keys({
  cameraPose: Joi.object({
    projection: Joi.valid('perspective', 'plan', 'elevation'),
    target: vectorSchema,
    azimuthRadians: numberSchema,
    pitchRadians: numberSchema,
    span: numberSchema.positive(),
  }),
  style: Joi.valid('shaded', 'lines'),
  sectionFraction: Joi.number().min(0).max(1),
});
