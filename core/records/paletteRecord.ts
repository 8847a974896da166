import Joi from 'joi';

import { MAX_NAME_LENGTHS } from '@/core/document/names';
import { colorSchema } from '@/core/elements/schemas';

import type { RecordDefinition } from './RecordDefinition';

export const MAX_SWATCH_COUNT = 24;

export const paletteRecord: RecordDefinition<{ readonly colors: readonly string[] }> = {
  maxNameLength: MAX_NAME_LENGTHS.palette,
  schema: Joi.object({ colors: Joi.array().items(colorSchema).unique().max(MAX_SWATCH_COUNT) }),
};
