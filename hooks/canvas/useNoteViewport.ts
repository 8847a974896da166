import { useEffect } from 'react';

import { PX_PER_MM } from '@/constants/sheet';
import { createAnchoredViewport } from '@/core/viewport/viewport';
import type { Note } from '@/types/drafting';
import type { ScreenPoint } from '@/types/geometry';

import { useCanvasSession } from './CanvasSession';

/** While mounted, shows the note upright at `anchor`, with text of `fontSize` screen points. */
export function useNoteViewport(note: Note, { x, y }: ScreenPoint, fontSize: number): void {
  const { viewport } = useCanvasSession();
  const { position, textSizeMm, angleRadians } = note;

  useEffect(() => {
    const previous = viewport.get();
    return () => viewport.set(previous);
  }, [viewport]);

  useEffect(() => {
    const zoom = fontSize / (textSizeMm * PX_PER_MM);
    viewport.set(createAnchoredViewport(position, { x, y }, zoom, -angleRadians));
  }, [viewport, position, textSizeMm, angleRadians, x, y, fontSize]);
}
