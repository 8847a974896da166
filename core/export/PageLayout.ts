import type { Paper, SheetProperties, Underlay } from '@/types/document';
import type { Bounds, Placement } from '@/types/geometry';
import type { Primitive, TextPrimitive } from '@/types/primitives';

/** What the layout needs to know about a sheet, so that a set need not stay in memory. */
export interface PageSource extends Pick<
  SheetProperties,
  'name' | 'paper' | 'scaleRatio' | 'units'
> {
  readonly sheetId: string;
  /** Null when nothing is visible. */
  readonly contentBounds: Bounds | null;
  /** Null unless the sheet is a page of an imported PDF. */
  readonly pdfUnderlay: Underlay | null;
  /** Set when the sheet shows a map whose own label cannot be read. */
  readonly mapAttribution?: string;
  /** Whether a visible template already prints a title block. */
  readonly hasOwnTitleBlock: boolean;
  /** Whether visible ink lies on the paper. */
  readonly isMarked: boolean;
  /** The one-based position in the project. */
  readonly sheetNumber: number;
}

export interface PageOptions {
  /** Null is the sheet's own paper, or its content plus a margin when it is unbounded. */
  readonly paper: Paper | null;
  /** Null is the sheet's own ratio. A sheet that is not to scale ignores it. */
  readonly scaleRatio: number | null;
  /** Whether a sheet that does not fit takes the next standard ratio that does. */
  readonly isReducedToFit: boolean;
  readonly hasTitleBlock: boolean;
  readonly hasScaleBar: boolean;
}

export type MeasureText = (
  run: Pick<TextPrimitive, 'text' | 'font' | 'sizePx' | 'color'>,
) => number;

/** What all pages of one export share. */
export interface SetContext {
  readonly projectName: string;
  readonly sheetCount: number;
  readonly dateText: string;
  readonly measureText: MeasureText;
}

/** A page pixel is 0.1 mm of the exported paper, from its top left corner. */
export interface PageLayout {
  readonly source: PageSource;
  readonly paper: Paper;
  /** Maps sheet pixels to page pixels. Its angle is 0. */
  readonly placement: Placement;
  /** The part of the sheet that is printed, in sheet pixels. */
  readonly sheetBounds: Bounds;
  /** The ratio that a ruler finds on the print. Null when the sheet is not to scale. */
  readonly printedRatio: number | null;
  /** The border, title block, scale bar and map attribution, in page pixels. */
  readonly framePrimitives: readonly Primitive[];
  /** The drawing fills the sheet's own paper, which leaves no room for the requested frame. */
  readonly isFrameOmitted: boolean;
}

export type LayoutResult =
  | ({ readonly status: 'ready' } & PageLayout)
  | { readonly status: 'empty' | 'overflow'; readonly source: PageSource };
