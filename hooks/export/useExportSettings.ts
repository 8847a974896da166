import { useMemo, useState } from 'react';

import type { PageOptions } from '@/core/export/PageLayout';
import { EXPORT_FORMATS, type ExportFormat } from '@/formats/export/exportFormats';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

const DEFAULT_DPI = 300;

/** Model space has no page, so its layout only has to hold the drawing for the preview. */
const MODEL_SPACE_OPTIONS: PageOptions = {
  paper: null,
  scaleRatio: null,
  isReducedToFit: true,
  hasTitleBlock: false,
  hasScaleBar: false,
};

export interface ExportSettings {
  readonly format: ExportFormat;
  readonly pageOptions: PageOptions;
  readonly dpi: number;
  readonly isTransparent: boolean;
  selectFormat(format: ExportFormat): void;
  changePageOptions(changes: Partial<PageOptions>): void;
  setDpi(dpi: number): void;
  setIsTransparent(isTransparent: boolean): void;
}

/** `hasOwnFrames` says that every sheet brings its own title block, as a PDF page or a form does. */
export function useExportSettings(hasOwnFrames: boolean): ExportSettings {
  const { requireFeature } = useFeatureGate();
  const [format, setFormat] = useState(EXPORT_FORMATS[0]);
  const [chosenOptions, setChosenOptions] = useState<Partial<PageOptions>>({});
  const [dpi, setDpi] = useState(DEFAULT_DPI);
  const [isTransparent, setIsTransparent] = useState(false);

  const isFramedByDefault = format.isFramedByDefault && !hasOwnFrames;
  const pageOptions = useMemo(
    () => ({
      paper: null,
      scaleRatio: null,
      isReducedToFit: false,
      hasTitleBlock: isFramedByDefault,
      hasScaleBar: isFramedByDefault,
      ...chosenOptions,
    }),
    [isFramedByDefault, chosenOptions],
  );

  return {
    format,
    pageOptions: format.isModelSpace ? MODEL_SPACE_OPTIONS : pageOptions,
    dpi,
    isTransparent,
    selectFormat(selectedFormat) {
      if (requireFeature(selectedFormat.feature)) setFormat(selectedFormat);
    },
    changePageOptions: (changes) => setChosenOptions((options) => ({ ...options, ...changes })),
    setDpi,
    setIsTransparent,
  };
}
