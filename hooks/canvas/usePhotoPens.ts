import { useEffect, useEffectEvent } from 'react';

import { getPhotoLineWidthMm, widenPens } from '@/core/pens/penWidths';
import { useApp } from '@/hooks/app/useApp';

import { useCanvasState } from './CanvasSession';

/** Widens thin pens on a sheet with a photo, and restores them on the next sheet without one. */
export function usePhotoPens(): void {
  const { settingsStore } = useApp();
  const minWidthMm = useCanvasState(({ sheet }) => getPhotoLineWidthMm(sheet));
  const hasPhoto = minWidthMm !== null;

  // Not run for a new width: moving the photo must not override a width that the user has chosen.
  const updatePens = useEffectEvent(() => {
    const { penSettings, paperPenSettings } = settingsStore.getState();
    if (minWidthMm !== null) {
      settingsStore.setState({
        penSettings: widenPens(penSettings, minWidthMm),
        paperPenSettings: paperPenSettings ?? penSettings,
      });
    } else if (paperPenSettings) {
      settingsStore.setState({ penSettings: paperPenSettings, paperPenSettings: null });
    }
  });
  useEffect(() => updatePens(), [hasPhoto]);
}
