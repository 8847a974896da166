import Joi from 'joi';

import type { Place } from '@/types/maps';

export const MAX_QUERY_LENGTH = 200;

export const searchRequestSchema = Joi.object<{ query: string }>({
  query: Joi.string().max(MAX_QUERY_LENGTH),
});

export const searchReplySchema = Joi.object<{ places: Place[] }>({
  places: Joi.array()
    .items(
      Joi.object({
        name: Joi.string().required(),
        region: Joi.string().required(),
        latitude: Joi.number().min(-90).max(90).required(),
        longitude: Joi.number().min(-180).max(180).required(),
      }),
    )
    .required(),
}).required();
