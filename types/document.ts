import type { BlendMode, ElementList } from './elements';
import type { Placement, SheetPoint } from './geometry';
import type { SavedMap } from './maps';
import type { SavedModel } from './models';
import type { RecordingSummary } from './recording';
import type { SheetScale } from './units';

export interface Project {
  readonly id: string;
  readonly name: string;
  readonly folderId: string | null;
  readonly sheetIds: readonly string[];
  /** Milliseconds since the epoch, as are all stored times. */
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly deletedAt: number | null;
}

/** The paper spans (0, 0) to (widthMm, heightMm) × PX_PER_MM. */
export interface Paper {
  readonly widthMm: number;
  readonly heightMm: number;
}

export type UnderlayType = 'image' | 'photo' | 'pdfPage' | 'map' | 'model3d' | 'template';

export interface Underlay {
  readonly type: UnderlayType;
  readonly name: string;
  /** The SHA-256 of the asset's bytes, in hexadecimal. */
  readonly assetId: string;
  /** The one-based page of the asset, for a `pdfPage`. */
  readonly pdfPage?: number;
  /** For a `model3d`, whose `assetId` is the frozen image. */
  readonly model?: SavedModel;
  readonly map?: SavedMap;
  /** The source's size in its own pixels. */
  readonly widthPx: number;
  readonly heightPx: number;
  /** Maps source pixels to sheet pixels. */
  readonly placement: Placement;
  readonly visible: boolean;
  readonly locked: boolean;
  /** An integer in 0..100. */
  readonly opacity: number;
}

export interface LayerProperties {
  readonly name: string;
  readonly visible: boolean;
  readonly locked: boolean;
  /** An integer in 0..100, applied to the layer as a group. */
  readonly opacity: number;
  readonly blend: BlendMode;
}

export interface Layer extends LayerProperties {
  readonly id: string;
  readonly elements: ElementList;
}

/** A drawing aid, absent from exports. Create one with `createPerspectiveGuide`. */
export interface PerspectiveGuide {
  /**
   * One, two or three finite points, at any distance, or none for an isometric guide. The first two
   * lie on the horizon, and vertical lines converge on the third.
   */
  readonly vanishingPoints: readonly SheetPoint[];
  readonly isVisible: boolean;
  /** Whether strokes follow the nearest axis. */
  readonly isAssistOn: boolean;
}

export interface SheetProperties extends SheetScale {
  readonly name: string;
  /** Null for unbounded paper. */
  readonly paper: Paper | null;
  readonly underlay: Underlay | null;
  readonly isTemplate: boolean;
  readonly perspective?: PerspectiveGuide;
}

export interface Sheet extends SheetProperties {
  readonly id: string;
  /** Bottom layer first. Never empty. */
  readonly layers: readonly Layer[];
}

/** What a list needs to know about a sheet, without its elements. */
export interface SheetSummary extends SheetProperties {
  readonly id: string;
  readonly layerCount: number;
  /** Changes whenever the sheet's appearance may have; keys its thumbnail. */
  readonly contentVersion: string;
  readonly recordings?: readonly RecordingSummary[];
}
