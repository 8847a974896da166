import initializeCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { COLORS } from '@/constants/theme';

import { ROOT_DIRECTORY } from './expoCli';

const SIZE_PX = 1024;

// The mark is a plumb bob that is also a leaf. Its coordinates are pixels from the icon's center.
const LEFT_HALF = 'M0 -190 C-120 -190 -205 -110 -205 10 C-205 150 -80 260 0 390 Z';
const RIGHT_HALF = 'M0 -190 C120 -190 205 -110 205 10 C205 150 80 260 0 390 Z';
const VEINS = 'M0 -200 V290 M0 -110 L-112 -6 M0 -40 L112 64 M0 40 L-84 118 M0 116 L58 170';
const CAP = 'M-30 -262 H30 Q44 -262 44 -248 V-210 H-44 V-248 Q-44 -262 -30 -262 Z';

interface Icon {
  readonly fileName: string;
  readonly scale: number;
  /** An opaque icon's line hangs from its top edge. */
  readonly isOpaque?: boolean;
  readonly isMonochrome?: boolean;
}

// Android masks an adaptive icon and a splash icon to about the central 60%.
const ICONS: readonly Icon[] = [
  { fileName: 'icon.png', scale: 1, isOpaque: true },
  { fileName: 'adaptive-icon.png', scale: 0.72 },
  { fileName: 'monochrome-icon.png', scale: 0.72, isMonochrome: true },
  { fileName: 'splash-icon.png', scale: 1 },
];

function drawMark(skia: CanvasKit, canvas: Canvas, icon: Icon): void {
  function drawShape(svgPath: string, color: string | null, strokeWidth?: number): void {
    const path = skia.Path.MakeFromSVGString(svgPath);
    if (!path) throw new SyntaxError(`svgPath is invalid: "${svgPath}"`);
    const paint = new skia.Paint();
    paint.setAntiAlias(true);
    if (color === null) paint.setBlendMode(skia.BlendMode.Clear);
    else paint.setColor(skia.parseColorString(icon.isMonochrome ? COLORS.onPrimary : color));
    if (strokeWidth) {
      paint.setStyle(skia.PaintStyle.Stroke);
      paint.setStrokeCap(skia.StrokeCap.Round);
      paint.setStrokeWidth(strokeWidth);
    }
    canvas.drawPath(path, paint);
  }

  canvas.saveLayer();
  canvas.translate(SIZE_PX / 2, SIZE_PX / 2);
  canvas.scale(icon.scale, icon.scale);
  drawShape(`M0 ${icon.isOpaque ? -SIZE_PX / 2 : -390} V-250`, COLORS.text, 16);
  drawShape(`${LEFT_HALF} ${RIGHT_HALF}`, COLORS.measurement);
  drawShape(RIGHT_HALF, COLORS.measurementOnPaper);
  drawShape(VEINS, null, 18);
  drawShape(CAP, COLORS.text);
  canvas.restore();
}

function writeIcon(skia: CanvasKit, icon: Icon): void {
  const surface = skia.MakeSurface(SIZE_PX, SIZE_PX);
  if (!surface) throw new Error(`Cannot create a surface of ${SIZE_PX} px`);
  const canvas = surface.getCanvas();
  canvas.clear(icon.isOpaque ? skia.parseColorString(COLORS.background) : skia.TRANSPARENT);
  drawMark(skia, canvas, icon);
  const bytes = surface.makeImageSnapshot().encodeToBytes();
  if (!bytes) throw new Error(`Cannot encode ${icon.fileName}`);
  writeFileSync(join(ROOT_DIRECTORY, 'assets/images', icon.fileName), bytes);
}

void initializeCanvasKit().then((skia) => ICONS.forEach((icon) => writeIcon(skia, icon)));
