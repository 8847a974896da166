import Joi from 'joi';

import { colorSchema } from '@/core/elements/schemas';
import { HATCH_KINDS } from '@/core/fills/hatches/patterns';
import { PENS } from '@/core/pens/pens';
import { unitsSchema } from '@/core/records/sheetProperties';

import type { Settings } from './Settings';

const penSchema = Joi.valid(...Object.keys(PENS));

const penSettingsSchema = Joi.object().pattern(
  penSchema,
  Joi.object({ widthMm: Joi.number().positive(), opacity: Joi.number().min(0).max(1) }),
);

export const SETTINGS_SCHEMAS: Record<keyof Settings, Joi.Schema> = {
  hasSeenWelcome: Joi.boolean(),
  hasSeenGestureHints: Joi.boolean(),
  defaultUnits: unitsSchema,
  projectSort: Joi.valid('updated', 'created', 'name'),
  isLeftHanded: Joi.boolean(),
  fingerDrawing: Joi.valid('auto', 'always', 'never'),
  hasUsedStylus: Joi.boolean(),
  isGridVisible: Joi.boolean(),
  isSnappingEnabled: Joi.boolean(),
  wallThicknessMm: Joi.number().positive().allow(null),
  pen: penSchema,
  penSettings: penSettingsSchema,
  paperPenSettings: penSettingsSchema.allow(null),
  color: colorSchema,
  recentColors: Joi.array().items(colorSchema),
  fillHatch: Joi.valid(null, ...HATCH_KINDS),
  fillGapMm: Joi.number().min(0),
  paletteId: Joi.string().allow(null),
  eraserMode: Joi.valid('partial', 'whole'),
  eraserDiameter: Joi.number().positive(),
};
