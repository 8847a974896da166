import { fromByteArray } from 'base64-js';
import { useCallback, useMemo, type ReactElement } from 'react';

import { PreviewImage, PrimitivesPreview } from '@/components/canvas/PreviewImage';
import { getDefaultRatio } from '@/core/units/scalePresets';
import { getTemplatePrimitives } from '@/core/templates/templates';
import { useApp, useSettings } from '@/hooks/app/useApp';
import type { PreviewOptions } from '@/rendering/previewImages';
import { renderThumbnail } from '@/rendering/renderThumbnail';
import type { TemplateKind } from '@/types/templates';

import { TEMPLATE_PREVIEW_SIZE } from './TemplateCard';

/** Square like the card, and small enough for the ruling to show. */
const PREVIEW_PAPER = { widthMm: 148, heightMm: 148 };
/** Three sets of lines need a closer view to be told apart. */
const ISOMETRIC_PREVIEW_PAPER = { widthMm: 60, heightMm: 60 };

export function BuiltInTemplatePreview({ template }: { template: TemplateKind }): ReactElement {
  const units = useSettings((settings) => settings.defaultUnits);
  const paper = template === 'isometric' ? ISOMETRIC_PREVIEW_PAPER : PREVIEW_PAPER;
  const primitives = useMemo(
    () => getTemplatePrimitives(template, paper, { units, scaleRatio: getDefaultRatio(units) }),
    [template, paper, units],
  );
  return <PrimitivesPreview primitives={primitives} {...TEMPLATE_PREVIEW_SIZE} />;
}

export function SavedTemplatePreview({ templateId }: { templateId: string }): ReactElement {
  const { library, getUnderlaySource } = useApp();
  const render = useCallback(
    async ({ resources, signal }: PreviewOptions) => {
      const sheet = await library.loadRecordContent('template', templateId);
      const underlaySource = sheet.underlay && getUnderlaySource(sheet.underlay);
      const bytes = await renderThumbnail(sheet, { resources, underlaySource, signal });
      return bytes && `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
    [library, getUnderlaySource, templateId],
  );
  return <PreviewImage render={render} {...TEMPLATE_PREVIEW_SIZE} />;
}
