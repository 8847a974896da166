import Joi from 'joi';

import { MAX_NAME_LENGTHS } from '@/core/document/names';

import type { RecordDefinition } from './RecordDefinition';

/** A custom stencil has only a name. Its drawing is the record's content. */
export const stencilRecord: RecordDefinition<object> = {
  maxNameLength: MAX_NAME_LENGTHS.stencil,
  schema: Joi.object({}),
};
