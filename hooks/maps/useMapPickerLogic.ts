import { useCallback, useState } from 'react';

import { getSeriesName } from '@/core/document/defaultNames';
import { createMapCamera, zoomMap } from '@/core/maps/mercator';
import { getAreaSizeMeters } from '@/core/maps/planCapture';
import { isImperial } from '@/core/units/scale';
import { captureMap } from '@/formats/maps/captureMap';
import { requirePermission } from '@/hooks/app/requirePermission';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useCancellableTask, type CancellableTask } from '@/hooks/app/useCancellableTask';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import type { MapTiles } from '@/services/maps/MapTiles';
import type { SheetSummary } from '@/types/document';
import type { Size } from '@/types/geometry';
import type { GeoPoint, MapCamera } from '@/types/maps';
import type { Units } from '@/types/units';
import { getErrorMessage } from '@/utils/UserFacingError';

import { useMapCamera, type MapCameraControl } from './useMapCamera';

const GREENWICH: GeoPoint = { latitude: 51.4779, longitude: -0.0015 };
const ZOOMS = { town: 15, site: 17 };
/** Room around the frame for the controls above the map, in points. */
const FRAME_MARGINS = { x: 24, y: 68 };

export interface MapPickerLogic extends MapCameraControl, Omit<CancellableTask, 'runTask'> {
  readonly viewportSize: Size;
  readonly frameSize: Size;
  readonly areaSizeMeters: Size;
  /** The frame's width divided by its height. */
  readonly aspectRatio: number;
  readonly units: Units;
  readonly isLocating: boolean;
  readonly hasFailedTiles: boolean;
  /** Adds `change` to the number of tiles in view that failed to load. */
  addFailedTiles(change: number): void;
  setViewportSize(size: Size): void;
  setAspectRatio(aspectRatio: number): void;
  showPoint(point: GeoPoint, extent: keyof typeof ZOOMS): void;
  showMyLocation(): Promise<void>;
  zoomBy(factor: number): void;
  addMapSheet(): Promise<void>;
}

/** Starts at the project's last map. */
function getInitialCamera(sheets: readonly SheetSummary[]): MapCamera {
  const lastMap = sheets.flatMap(({ underlay }) => underlay?.map ?? []).at(-1);
  return createMapCamera(lastMap ?? GREENWICH, ZOOMS.site);
}

function fitFrame({ width, height }: Size, aspectRatio: number): Size {
  const maxHeight = height - 2 * FRAME_MARGINS.y;
  const frameWidth = Math.max(1, Math.min(width - 2 * FRAME_MARGINS.x, maxHeight * aspectRatio));
  return { width: frameWidth, height: frameWidth / aspectRatio };
}

export function useMapPickerLogic(projectId: string, mapTiles: MapTiles): MapPickerLogic {
  const app = useApp();
  const { services, library, feedback, inkResources } = app;
  const units = useSettings(({ defaultUnits }) => (isImperial(defaultUnits) ? 'ft' : 'm'));
  const addSheets = useAddSheets(projectId);
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isLocating, setIsLocating] = useState(false);
  const [failedTileCount, setFailedTileCount] = useState(0);
  const addFailedTiles = useCallback(
    (change: number) => setFailedTileCount((count) => count + change),
    [],
  );
  const getSheets = (): readonly SheetSummary[] => library.store.getState().sheets[projectId] ?? [];
  // One step beyond the sharpest tiles, to frame a small plot.
  const maxZoom = mapTiles.maxZoom + 1;
  const control = useMapCamera(getInitialCamera(getSheets()), viewportSize, maxZoom);
  const frameSize = fitFrame(viewportSize, aspectRatio);

  const showPoint: MapPickerLogic['showPoint'] = (point, extent) =>
    control.setCamera(createMapCamera(point, Math.min(maxZoom, ZOOMS[extent])));

  async function showMyLocation(): Promise<void> {
    setIsLocating(true);
    try {
      if (!(await requirePermission(app, 'location'))) return;
      showPoint(await services.location.getPosition(), 'site');
    } catch (error) {
      feedback.showError(error, "Couldn't find your location.");
    } finally {
      setIsLocating(false);
    }
  }

  async function addMapSheet(): Promise<void> {
    const name = getSeriesName('Map', getSheets());
    const request = { name, camera: control.camera.get(), frameSize, units } as const;
    const dependencies = { ...services, library, mapTiles, inkResources };
    try {
      await runTask(async (context) =>
        addSheets([await captureMap(request, dependencies, context)]),
      );
    } catch (error) {
      const shouldRetry = await feedback.requestConfirmation({
        title: "Couldn't capture the map",
        message: getErrorMessage(error, 'Your project has not changed.'),
        confirmLabel: 'Try again',
      });
      if (shouldRetry) await addMapSheet();
    }
  }

  return {
    ...control,
    viewportSize,
    frameSize,
    areaSizeMeters: getAreaSizeMeters(control.sampledCamera, frameSize),
    aspectRatio,
    units,
    isLocating,
    hasFailedTiles: failedTileCount > 0,
    addFailedTiles,
    progress,
    cancelTask,
    setViewportSize,
    setAspectRatio,
    showPoint,
    showMyLocation,
    zoomBy: (factor) =>
      control.setCamera(zoomMap(control.camera.get(), factor, { x: 0, y: 0 }, maxZoom)),
    addMapSheet,
  };
}
