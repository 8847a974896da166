import {
  Colors,
  Dxfier,
  DxfWriter,
  LWPolylineFlags,
  point2d,
  point3d,
  TextHorizontalAlignment,
  Units as DxfUnits,
  type CommonEntityOptions,
} from '@tarikjabiri/dxf';
import { colord } from 'colord';

import { PX_PER_MM } from '@/constants/sheet';
import { getPxPerUnit } from '@/core/units/scale';
import type { SheetProperties } from '@/types/document';
import type { Bounds, Point } from '@/types/geometry';
import type { Coordinates, Primitive, TextPrimitive } from '@/types/primitives';
import type { Units } from '@/types/units';

import { escapeText } from './dxfText';

const INSERTION_UNITS: Record<Units, DxfUnits> = {
  mm: DxfUnits.Millimeters,
  cm: DxfUnits.Centimeters,
  m: DxfUnits.Meters,
  in: DxfUnits.Inches,
  ft: DxfUnits.Feet,
};

const ALIGNMENTS: Record<TextPrimitive['align'], TextHorizontalAlignment> = {
  left: TextHorizontalAlignment.Left,
  center: TextHorizontalAlignment.Center,
  right: TextHorizontalAlignment.Right,
};

/** A DXF text's height is that of its capitals. This is Inter's, as a fraction of its size. */
const CAP_HEIGHT_RATIO = 0.727;
const MAX_BLACK_CHANNEL = 64;
/** Hexadecimal, and above every handle that a drawing can use. */
const HANDLE_SEED = '10000000';

/** Six decimals also keep a number out of exponent notation. */
function roundValue(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

/** Black ink takes the layer's color, which CAD programs invert on a dark background. */
function getTrueColor(color: string): string | undefined {
  const { r, g, b } = colord(color).toRgb();
  return Math.max(r, g, b) <= MAX_BLACK_CHANNEL ? undefined : String((r << 16) | (g << 8) | b);
}

function formatGroups(writeGroups: (output: Dxfier) => void): string {
  const output = new Dxfier();
  writeGroups(output);
  return output.lines.length > 0 ? `${output.stringify()}\n` : '';
}

/** The model space of one sheet: real units, y up, and the origin at the paper's bottom left. */
export class DxfDrawing {
  private readonly writer = new DxfWriter();
  private readonly pxPerUnit: number;
  private readonly originY: number;
  private readonly lineTypesByPattern = new Map<string, string>();

  constructor({ scaleRatio, units, paper }: SheetProperties) {
    this.writer.setUnits(scaleRatio === null ? DxfUnits.Unitless : INSERTION_UNITS[units]);
    this.pxPerUnit = scaleRatio === null ? PX_PER_MM : getPxPerUnit(scaleRatio, units);
    this.originY = (paper?.heightMm ?? 0) * PX_PER_MM;
    // The default, a shape font, has Latin letters only.
    this.writer.document.styleStandard.fontFileName = 'arial.ttf';
  }

  /** `layerName` must be valid and unique. */
  addLayer(layerName: string): void {
    this.writer.addLayer(layerName, Colors.White);
  }

  /** A filled shape becomes its closed outlines. */
  addPrimitive(primitive: Primitive, layerName: string): void {
    const options = { layerName, trueColor: getTrueColor(primitive.color) };
    if (primitive.type === 'text') return this.addText(primitive, options);
    if (primitive.type === 'fill') {
      return primitive.contours.forEach((contour) => this.addPolyline(contour, true, options));
    }
    const { polylines, isClosed = false, dashPx } = primitive;
    const lineOptions = { ...options, lineType: dashPx && this.getLineType(dashPx) };
    polylines.forEach((polyline) => this.addPolyline(polyline, isClosed, lineOptions));
  }

  /** Returns the entities that were added since the last call, and releases them. */
  flushEntities(): string {
    const entities = this.writer.modelSpace.entities.splice(0);
    return formatGroups((output) => entities.forEach((entity) => entity.dxfy(output)));
  }

  /** The text before the entities. Call it after the last `addPrimitive`. CAD opens on `view`. */
  formatPrologue(view: Bounds): string {
    const { document } = this.writer;
    const center = this.toModelPoint((view.minX + view.maxX) / 2, (view.minY + view.maxY) / 2);
    document.setViewCenter(point3d(center.x, center.y));
    document.activeVPort.viewHeight = this.toUnits(view.maxY - view.minY);
    document.header.setVariable('$HANDSEED', { 5: HANDLE_SEED });
    const sections = [document.header, document.classes, document.tables, document.blocks];
    return formatGroups((output) => {
      sections.forEach((section) => section.dxfy(output));
      output.start('ENTITIES');
    });
  }

  /** The text after the entities. */
  formatEpilogue(): string {
    return formatGroups((output) => {
      output.end();
      this.writer.document.objects.dxfy(output);
    });
  }

  private toUnits(lengthPx: number): number {
    return roundValue(lengthPx / this.pxPerUnit);
  }

  private toModelPoint(x: number, y: number): Point {
    return point2d(this.toUnits(x), this.toUnits(this.originY - y));
  }

  private getLineType(dashPx: readonly number[]): string {
    const lengths = dashPx.map((length, index) => this.toUnits(index % 2 ? -length : length));
    const pattern = lengths.join();
    let name = this.lineTypesByPattern.get(pattern);
    if (!name) {
      name = `DASHED_${this.lineTypesByPattern.size + 1}`;
      this.writer.addLType(name, 'Dashed', lengths);
      this.lineTypesByPattern.set(pattern, name);
    }
    return name;
  }

  private addPolyline(values: Coordinates, isClosed: boolean, options: CommonEntityOptions): void {
    const vertices = Array.from({ length: values.length / 2 }, (_, index) => ({
      point: this.toModelPoint(values[2 * index], values[2 * index + 1]),
    }));
    const flags = isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
    if (vertices.length > 1) this.writer.addLWPolyline(vertices, { ...options, flags });
    else vertices.forEach(({ point }) => this.writer.addPoint(point.x, point.y, 0, options));
  }

  private addText(primitive: TextPrimitive, options: CommonEntityOptions): void {
    const { text, sizePx, angleRadians, align } = primitive;
    if (text.trim() === '') return;
    const { x, y } = this.toModelPoint(primitive.x, primitive.y);
    const anchor = point3d(x, y);
    this.writer.addText(anchor, this.toUnits(sizePx * CAP_HEIGHT_RATIO), escapeText(text), {
      ...options,
      rotation: roundValue((-angleRadians * 180) / Math.PI),
      horizontalAlignment: ALIGNMENTS[align],
      secondAlignmentPoint: anchor,
    });
  }
}
