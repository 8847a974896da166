import type { FontName } from '@/types/primitives';

export interface FontFiles extends Readonly<Record<FontName, Uint8Array>> {
  /** Searched for glyphs that the bundled fonts lack, before the system's fonts. */
  readonly fallbacks: readonly Uint8Array[];
}

export interface Fonts {
  /** The TrueType files of the text on sheets. */
  loadFontFiles(): Promise<FontFiles>;
}
