import { createContours, getContoursArea, simplifyRing } from '@/core/fills/contours';
import { addFill, findFillAt } from '@/core/fills/fillCommands';
import { flattenPoints, getDistance } from '@/core/geometry/points';
import { findInkSnap } from '@/core/snapping/findInkSnap';
import { Snapper } from '@/core/snapping/Snapper';
import { formatArea } from '@/core/units/formatArea';
import type { Fill, HatchKind } from '@/types/fills';
import type { SheetPoint } from '@/types/geometry';

import {
  createOverlayFill,
  createOverlayLine,
  getHandlePrimitives,
  HANDLE_TOUCH_RADIUS,
  TAP_DISTANCE,
} from './overlays';
import type { Tool, ToolContext, ToolPreview } from './Tool';

/** In screen points. */
const FREEHAND_TOLERANCE = 0.4;
const CORNER_RADIUS = 12;

interface OutlineFillOptions {
  getHatch(): HatchKind | null;
  onFillTap(fill: Fill): void;
  onCornerCountChange(cornerCount: number): void;
}

export interface OutlineFillTool extends Tool {
  removeLastCorner(): void;
}

/** A drag fills its freehand outline. Taps place corners, until the first one is tapped again. */
export function createOutlineFillTool(options: OutlineFillOptions): OutlineFillTool {
  let corners: SheetPoint[] = [];
  let gesture:
    | { readonly type: 'freehand'; readonly points: SheetPoint[]; isTap: boolean }
    | { readonly type: 'corner'; readonly snapper: Snapper; point: SheetPoint }
    | null = null;

  function setCorners(nextCorners: SheetPoint[]): void {
    corners = nextCorners;
    options.onCornerCountChange(corners.length);
  }

  function commitRing(ring: SheetPoint[], context: ToolContext): void {
    const contours = createContours([ring]);
    const isVisible = getContoursArea(contours) > (TAP_DISTANCE / context.zoom) ** 2;
    if (isVisible) addFill(contours, options.getHatch(), context);
  }

  function handleFirstTap(point: SheetPoint, context: ToolContext): void {
    // A tap on a fill's corner starts a neighboring outline instead of editing the fill.
    const isOnCorner = findInkSnap(context.editor, point, CORNER_RADIUS / context.zoom) !== null;
    const fill = isOnCorner ? undefined : findFillAt(point, context);
    if (fill) options.onFillTap(fill);
    else setCorners([new Snapper(context).snapPoint(point)]);
  }

  function placeCorner(point: SheetPoint, context: ToolContext): void {
    const isClosing =
      corners.length >= 3 && getDistance(point, corners[0]) < HANDLE_TOUCH_RADIUS / context.zoom;
    if (isClosing) commitRing(corners, context);
    setCorners(isClosing ? [] : [...corners, point]);
  }

  function pointerMove(point: SheetPoint, { zoom }: ToolContext): void {
    if (gesture?.type === 'corner')
      gesture.point = gesture.snapper.snapPoint(point, corners.at(-1));
    if (gesture?.type !== 'freehand') return;
    gesture.points.push(point);
    gesture.isTap &&= getDistance(gesture.points[0], point) < TAP_DISTANCE / zoom;
  }

  function getPreview({ editor, zoom, penStyle }: ToolContext): ToolPreview {
    const corner = gesture?.type === 'corner' ? gesture : null;
    const ring =
      gesture?.type === 'freehand' ? gesture.points : corners.concat(corner?.point ?? []);
    if (ring.length === 0) return {};
    const values = flattenPoints(ring);
    const { scaleRatio, units } = editor.sheet;
    const hasReadout = corner && ring.length >= 3 && scaleRatio !== null;
    return {
      overlay: [
        createOverlayFill(values, penStyle.color, 0.15),
        createOverlayLine([values], 1.5 / zoom),
        ...(corners.length > 0 ? getHandlePrimitives(corners[0], zoom) : []),
        ...corners.map(({ x, y }) => createOverlayLine([[x, y, x, y]], 6 / zoom)),
      ],
      marker: corner?.snapper.getMarker(),
      magnifierPoint: corner?.point,
      readout: hasReadout
        ? {
            text: formatArea(getContoursArea(createContours([ring])), scaleRatio, units),
            point: corners[0],
          }
        : undefined,
    };
  }

  return {
    editsActiveLayer: true,
    pointerDown(point, context) {
      gesture =
        corners.length > 0
          ? { type: 'corner', snapper: new Snapper(context), point }
          : { type: 'freehand', points: [], isTap: true };
      pointerMove(point, context);
    },
    pointerMove,
    pointerUp(point, context) {
      pointerMove(point, context);
      const ended = gesture;
      gesture = null;
      if (ended?.type === 'corner') placeCorner(ended.point, context);
      else if (ended?.isTap) handleFirstTap(ended.points[0], context);
      else if (ended)
        commitRing(simplifyRing(ended.points, FREEHAND_TOLERANCE / context.zoom), context);
    },
    cancel() {
      gesture = null;
    },
    getPreview,
    removeLastCorner: () => setCorners(corners.slice(0, -1)),
  };
}
