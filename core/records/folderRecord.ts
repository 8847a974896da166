import Joi from 'joi';

import { MAX_NAME_LENGTHS } from '@/core/document/names';

import type { RecordDefinition } from './RecordDefinition';

/** A folder has only a name. Each project holds the id of its folder. */
export const folderRecord: RecordDefinition<object> = {
  maxNameLength: MAX_NAME_LENGTHS.folder,
  schema: Joi.object({}),
};
