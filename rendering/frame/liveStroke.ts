'worklet';

import { Skia, type SkCanvas, type SkPathBuilder, type SkShader } from '@shopify/react-native-skia';

import { POINT_STRIDE } from '@/constants/sheet';
import { thinPolyline } from '@/core/geometry/thinPolyline';
import { RUN_SEGMENT_COUNT } from '@/core/pens/outline';
import { createPassPrimitive, getPassPolylines, getRunPolylines } from '@/core/pens/passes';
import { PENS, type PenPass } from '@/core/pens/pens';
import {
  appendSample,
  getStrokeValues,
  type PointerSample,
  type StrokeInput,
} from '@/core/pens/strokeInput';
import { createPathPaint, drawPathPrimitive } from '@/rendering/drawPath';
import { addPolylines } from '@/rendering/skiaGeometry';
import type { PenStyle } from '@/types/elements';

/** In screen points. Every frame fills the finished runs again, at a cost per vertex. */
const FINISHED_RUN_TOLERANCE = 0.06;

/** What the UI thread needs to draw with a pen. */
export interface LivePen {
  readonly style: PenStyle;
  /** For each pass of the pen. */
  readonly grainShaders: readonly (SkShader | null)[];
}

/** A stroke that the UI thread draws until the tiles include it. */
export interface LiveStroke {
  /** Increases with each stroke. */
  readonly serial: number;
  readonly pen: LivePen;
  readonly input: StrokeInput;
  /** For each pass of the pen, the path of the runs that can no longer change. */
  readonly finishedRuns: readonly SkPathBuilder[];
  /** The first point that is not in `finishedRuns`. */
  tailIndex: number;
  /** The points of a constrained or straightened stroke, which replace those of `input`. */
  exactValues: number[] | null;
}

export function createLiveStroke(serial: number, pen: LivePen, input: StrokeInput): LiveStroke {
  const finishedRuns = PENS[input.style.pen].passes.map(() => Skia.PathBuilder.Make());
  return { serial, pen, input, finishedRuns, tailIndex: 0, exactValues: null };
}

export function disposeLiveStroke(stroke: LiveStroke): void {
  stroke.finishedRuns.forEach((builder) => builder.dispose());
}

/** A center line continues the builder's polyline, so that its dashes and joins are unbroken. */
function addRun(
  builder: SkPathBuilder,
  pass: PenPass,
  polylines: number[][],
  isFirst: boolean,
): void {
  if (pass.shape !== 'center' || isFirst)
    return addPolylines(builder, polylines, pass.shape === 'body');
  const [values] = polylines;
  for (let index = 2; index < values.length; index += 2) {
    builder.lineTo(values[index], values[index + 1]);
  }
}

export function extendLiveStroke(stroke: LiveStroke, sample: PointerSample): void {
  const { input, finishedRuns } = stroke;
  const { passes } = PENS[input.style.pen];
  appendSample(input, sample);
  while (input.values.length / POINT_STRIDE > stroke.tailIndex + RUN_SEGMENT_COUNT + 1) {
    const ends = { hasStart: stroke.tailIndex === 0, hasEnd: false };
    getRunPolylines(input.style, input.values, stroke.tailIndex, ends).forEach(
      (polylines, index) => {
        const thinned = polylines.map((values) =>
          thinPolyline(values, 2, FINISHED_RUN_TOLERANCE / input.zoom),
        );
        const isBody = passes[index].shape === 'body';
        addRun(finishedRuns[index], passes[index], isBody ? thinned : polylines, ends.hasStart);
      },
    );
    stroke.tailIndex += RUN_SEGMENT_COUNT;
  }
}

export function drawLiveStroke(
  canvas: SkCanvas,
  { pen, input, finishedRuns, tailIndex, exactValues }: LiveStroke,
): void {
  const { style } = input;
  const isWhole = exactValues !== null || tailIndex === 0;
  const tail = getPassPolylines(style, exactValues ?? getStrokeValues(input, tailIndex), isWhole);
  PENS[style.pen].passes.forEach((pass, index) => {
    const finishedPath = isWhole ? null : finishedRuns[index].build();
    const builder = finishedPath
      ? Skia.PathBuilder.MakeFromPath(finishedPath)
      : Skia.PathBuilder.Make();
    if (finishedPath) addRun(builder, pass, tail[index], false);
    const primitive = createPassPrimitive(style, pass, finishedPath ? [] : tail[index]);
    const paint = createPathPaint(primitive, pen.grainShaders[index]);
    drawPathPrimitive(canvas, primitive, builder, paint);
    paint.dispose();
    builder.dispose();
    finishedPath?.dispose();
  });
}
