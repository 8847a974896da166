import Joi from 'joi';

import { MAX_NAME_LENGTHS } from '@/core/document/names';

import type { RecordDefinition } from './RecordDefinition';

/** A saved template has only a name. Its sheet is the record's content. */
export const templateRecord: RecordDefinition<object> = {
  maxNameLength: MAX_NAME_LENGTHS.template,
  schema: Joi.object({}),
};
