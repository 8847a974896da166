import { COLORS } from '@/constants/theme';
import type { PenSettings } from '@/core/pens/pens';
import type { PenKind } from '@/types/elements';
import type { HatchKind } from '@/types/fills';
import type { Units } from '@/types/units';

/** Preferences of this device, shared by all accounts. */
export interface Settings {
  readonly hasSeenWelcome: boolean;
  readonly hasSeenGestureHints: boolean;
  readonly defaultUnits: Units;
  readonly projectSort: 'updated' | 'created' | 'name';
  readonly isLeftHanded: boolean;
  /** With "auto", fingers draw until a stylus has touched the screen. */
  readonly fingerDrawing: 'auto' | 'always' | 'never';
  readonly hasUsedStylus: boolean;
  readonly isGridVisible: boolean;
  readonly isSnappingEnabled: boolean;
  /** The real thickness that a new room's walls start with. Null until the user sets one. */
  readonly wallThicknessMm: number | null;
  readonly pen: PenKind;
  /** Only the pens that the user has adjusted. */
  readonly penSettings: Readonly<Partial<Record<PenKind, PenSettings>>>;
  /** What `penSettings` was before a photo widened the pens. Null while they are not widened. */
  readonly paperPenSettings: Settings['penSettings'] | null;
  readonly color: string;
  readonly recentColors: readonly string[];
  readonly fillHatch: HatchKind | null;
  /** The widest opening that smart fill closes, on paper. */
  readonly fillGapMm: number;
  /** A built-in or saved palette. Null until the user chooses one. */
  readonly paletteId: string | null;
  readonly eraserMode: 'partial' | 'whole';
  /** In screen points. */
  readonly eraserDiameter: number;
}

export const DEFAULT_SETTINGS: Settings = {
  hasSeenWelcome: false,
  hasSeenGestureHints: false,
  defaultUnits: 'm',
  projectSort: 'updated',
  isLeftHanded: false,
  fingerDrawing: 'auto',
  hasUsedStylus: false,
  isGridVisible: false,
  isSnappingEnabled: true,
  wallThicknessMm: null,
  pen: 'technical',
  penSettings: {},
  paperPenSettings: null,
  color: COLORS.ink,
  recentColors: [],
  fillHatch: null,
  fillGapMm: 3,
  paletteId: null,
  eraserMode: 'partial',
  eraserDiameter: 20,
};
