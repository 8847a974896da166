import {
  createPaper,
  findPaperSize,
  getPaperLabel,
  PAPER_SIZES,
  type Orientation,
} from '@/core/document/papers';
import { formatRatio } from '@/core/units/formatScale';
import { isImperial } from '@/core/units/scale';
import { findScalePreset, getScalePresets } from '@/core/units/scalePresets';
import type { Paper } from '@/types/document';

import { fitDrawing, isEmptyPage, isFrameOmitted } from './layOutPage';
import type { LayoutResult, PageLayout, PageOptions, PageSource } from './PageLayout';

interface Offer {
  readonly label: string;
  readonly changes: Partial<PageOptions>;
}

/** What the user should know about a page, with the changes that would resolve it. */
export interface PageNotice {
  readonly message: string;
  readonly offers: readonly Offer[];
}

const ORIENTATIONS: readonly Orientation[] = ['landscape', 'portrait'];

/** The smallest paper in the series of `source` that holds every sheet with its frame. */
function findLargerPaper(
  source: PageSource,
  sources: readonly PageSource[],
  options: PageOptions,
): Paper | undefined {
  const currentPaper = options.paper ?? source.paper;
  const series =
    (currentPaper && findPaperSize(currentPaper)?.series) ??
    (isImperial(source.units) ? 'us' : 'iso');
  const holdsSheet = (paper: Paper, sheet: PageSource): boolean => {
    const drawing = fitDrawing(sheet, { ...options, paper });
    return drawing !== null && !isFrameOmitted(drawing, options);
  };
  return PAPER_SIZES.filter((size) => size.series === series)
    .flatMap((size) => ORIENTATIONS.map((orientation) => createPaper(size, orientation)))
    .find((paper) => sources.every((sheet) => isEmptyPage(sheet) || holdsSheet(paper, sheet)));
}

function getPaperOffers(paper: Paper | undefined): Offer[] {
  return paper ? [{ label: `Use ${getPaperLabel(paper)}`, changes: { paper } }] : [];
}

function getOverflowNotice(
  source: PageSource,
  sources: readonly PageSource[],
  options: PageOptions,
): PageNotice {
  const paper = options.paper ?? source.paper;
  const ratio = source.scaleRatio && (options.scaleRatio ?? source.scaleRatio);
  const ratioText = ratio ? ` at ${formatRatio(ratio, source.units)}` : '';
  const offers = getPaperOffers(findLargerPaper(source, sources, options));
  const reducedRatio = fitDrawing(source, { ...options, isReducedToFit: true })?.printedRatio;
  if (reducedRatio) {
    const label = `Print at ${formatRatio(reducedRatio, source.units)}`;
    offers.push({ label, changes: { isReducedToFit: true } });
  }
  const paperText = paper ? getPaperLabel(paper) : 'one page';
  return { message: `“${source.name}” does not fit ${paperText}${ratioText}.`, offers };
}

/** A calibrated image has a ratio that no scale rule shows. */
function getOddRatioNotice(
  { source, printedRatio }: PageLayout,
  sheetCount: number,
): PageNotice | null {
  if (printedRatio === null || findScalePreset(printedRatio, source.units)) return null;
  const presets = getScalePresets(source.units);
  const neighbors = [
    ...presets.filter(({ ratio }) => ratio < printedRatio).slice(-1),
    ...presets.filter(({ ratio }) => ratio > printedRatio).slice(0, 1),
  ];
  // A chosen ratio applies to every sheet, so it is offered for a single one only.
  const offers = (sheetCount === 1 ? neighbors : []).map(({ label, ratio }) => ({
    label: `Print at ${label}`,
    changes: { scaleRatio: ratio },
  }));
  const ratioText = formatRatio(printedRatio, source.units);
  return { message: `${ratioText} prints true to size, but is not a standard scale.`, offers };
}

/** `sources` is every sheet of the export. */
export function getPageNotice(
  result: LayoutResult,
  sources: readonly PageSource[],
  options: PageOptions,
): PageNotice | null {
  const { source } = result;
  if (result.status !== 'ready') {
    return result.status === 'overflow' ? getOverflowNotice(source, sources, options) : null;
  }
  if (!result.isFrameOmitted) {
    // An imported page goes back at the size that it came in, whatever its ratio.
    return source.pdfUnderlay ? null : getOddRatioNotice(result, sources.length);
  }
  const omitted = options.hasTitleBlock ? 'title block' : 'scale bar';
  return {
    message: `The ${source.pdfUnderlay ? 'PDF page' : 'drawing'} fills its paper, so the ${omitted} is left off.`,
    offers: getPaperOffers(findLargerPaper(source, sources, options)),
  };
}
