import Joi from 'joi';

import { getTemplatePrimitives, TEMPLATE_KINDS } from '@/core/templates/templates';
import type { TemplateBackground } from '@/types/templates';

import type { ElementDefinition } from './ElementDefinition';
import { createElementSchema } from './schemas';

/** Bounds the number of ruled lines. */
const paperSideSchema = Joi.number().min(100).max(2000);

/** The background belongs to the paper: no eraser, selection or change of scale moves it. */
export const templateBackgroundDefinition: ElementDefinition<TemplateBackground> = {
  schema: createElementSchema('templateBackground', {
    template: Joi.valid(...TEMPLATE_KINDS),
    paper: Joi.object({ widthMm: paperSideSchema, heightMm: paperSideSchema }),
  }),
  getPrimitives: ({ template, paper, opacity, blend }, scale) =>
    getTemplatePrimitives(template, paper, scale).map((primitive) => ({
      ...primitive,
      opacity: primitive.opacity * opacity,
      blend,
    })),
  transform: (background) => background,
  erase: () => null,
};
