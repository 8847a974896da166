import { COLORS } from '@/constants/theme';
import { getSketchPoints } from '@/core/artwork/sketching';
import { createLayer, createSheet } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createStroke } from '@/core/elements/stroke';
import { createContours, getContourPoints, subtractRing } from '@/core/fills/contours';
import { addVector, getDirection, getVector } from '@/core/geometry/vectors';
import { createPenStyle, PENS } from '@/core/pens/pens';
import { findSymbols } from '@/core/stencils/catalog';
import { createPlacement } from '@/core/stencils/createPlacement';
import { getSymbolStencil } from '@/core/stencils/symbolStencil';
import { drawWallMask, getWallOpening } from '@/core/stencils/wallMask';
import { getPxPerUnit } from '@/core/units/scale';
import type { Sheet } from '@/types/document';
import type { Note } from '@/types/drafting';
import type { ElementBase, PenKind, SheetElement, StencilPlacement } from '@/types/elements';
import type { Fill } from '@/types/fills';
import type { SheetPoint } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';
import { createId } from '@/utils/createId';

type StencilOptions = Partial<Pick<StencilPlacement, 'color' | 'scale' | 'isMirrored'>> & {
  readonly degrees?: number;
};
type FillOptions = Partial<Fill> & { readonly holes?: readonly Coordinates[] };
type NoteOptions = Partial<Pick<Note, 'align' | 'color' | 'font' | 'textSizeMm'>> & {
  readonly tip?: Coordinates;
};

const TEXT_SIZE_MM = 4;

/** Builds a sheet from the bottom layer up. Coordinates and thicknesses are real meters. */
export class SheetBuilder {
  private readonly layers: { name: string; elements: SheetElement[] }[] = [];
  private readonly pxPerMeter: number;
  private elementCount = 0;

  constructor(private readonly scaleRatio: number) {
    this.pxPerMeter = getPxPerUnit(scaleRatio, 'm');
  }

  addLayer(name: string): void {
    this.layers.push({ name, elements: [] });
  }

  addStroke(path: Coordinates, pen: PenKind, widthMm: number, color: string = COLORS.ink): void {
    const style = createPenStyle(pen, { ...PENS[pen].defaults, widthMm }, color);
    const points = getSketchPoints(path.map((value) => value * this.pxPerMeter));
    this.addElement(createStroke(style, points, this.elementCount++));
  }

  addFill(outline: Coordinates, color: string, { holes = [], ...options }: FillOptions = {}): void {
    const contours = holes.reduce<Coordinates[]>(
      (area, hole) => subtractRing(area, this.toSheetPoints(hole)),
      createContours([this.toSheetPoints(outline)]),
    );
    this.addElement({
      ...this.createBase(color),
      kind: 'fill',
      blend: 'multiply',
      contours,
      name: '',
      hatch: null,
      hatchAngleRadians: 0,
      isLabelVisible: options.name !== undefined,
      textSizeMm: TEXT_SIZE_MM,
      ...options,
    });
  }

  /** `corners` run along the walls' inside faces, and end where they start. */
  addRoom(name: string, corners: Coordinates, wallThickness: number): void {
    const [start, ...ends] = this.toSheetPoints(corners);
    this.addElement({
      ...this.createBase(),
      kind: 'room',
      name,
      start,
      walls: ends.map((end, index) => ({
        vector: getVector(ends[index - 1] ?? start, end),
        openings: [],
      })),
      wallThicknessPx: wallThickness * this.pxPerMeter,
      textSizeMm: TEXT_SIZE_MM,
      isErrorAccepted: false,
    });
  }

  addLine(path: Coordinates, widthMm: number, color?: string): void {
    const points = this.toSheetPoints(path);
    this.addElement({
      ...this.createBase(color),
      kind: 'shape',
      form: 'polyline',
      points,
      widthMm,
    });
  }

  addDimension(ends: Coordinates): void {
    const [start, end] = this.toSheetPoints(ends);
    const base = this.createBase(COLORS.primary);
    this.addElement({ ...base, kind: 'scaleLine', start, end, textSizeMm: TEXT_SIZE_MM });
  }

  addNote(text: string, position: Coordinates, { tip, ...options }: NoteOptions = {}): void {
    this.addElement({
      ...this.createBase(),
      kind: 'note',
      text,
      position: this.toSheetPoints(position)[0],
      angleRadians: 0,
      align: 'center',
      font: 'regular',
      textSizeMm: TEXT_SIZE_MM,
      ...(tip && { leaderTip: this.toSheetPoints(tip)[0] }),
      ...options,
    });
  }

  addStencil(name: string, center: Coordinates, options?: StencilOptions): void {
    this.addElement(this.createStencil(name, center, options));
  }

  /** Stands an elevation stencil on the point `base`. */
  addStandingStencil(name: string, base: Coordinates, options?: StencilOptions): void {
    const stencil = this.createStencil(name, base, options);
    const heightPx = (stencil.artwork.height / 1000) * stencil.scale * this.pxPerMeter;
    this.addElement({ ...stencil, y: stencil.y - heightPx / 2 });
  }

  /** Sets a door or a window in a wall. At 0 `degrees`, the wall lies below `faceCenter`. */
  addOpening(name: string, faceCenter: Coordinates, degrees: number, wallThickness: number): void {
    const stencil = this.createStencil(name, faceCenter, { degrees });
    const { artwork, angleRadians } = stencil;
    const opening = getWallOpening(artwork);
    if (!opening) throw new RangeError(`Stencil "${name}" has no wall opening`);
    const intoWall = getDirection(angleRadians + Math.PI / 2);
    const mask = drawWallMask(opening, wallThickness * 1000);
    this.addElement({
      ...stencil,
      ...addVector(stencil, intoWall, (-opening.faceY / 1000) * this.pxPerMeter),
      artwork: { ...artwork, paths: { ...artwork.paths, mask } },
    });
  }

  buildSheet(name: string): Sheet {
    const layers = this.layers.map((layer) => ({
      ...createLayer(layer.name),
      elements: createElementList(layer.elements),
    }));
    return { ...createSheet({ name, scaleRatio: this.scaleRatio, units: 'm' }), layers };
  }

  private addElement(element: SheetElement): void {
    this.layers[this.layers.length - 1].elements.push(element);
  }

  private createBase(color: string = COLORS.ink): ElementBase {
    return { id: createId(), order: this.elementCount++, color, opacity: 1, blend: 'normal' };
  }

  private createStencil(
    name: string,
    position: Coordinates,
    { degrees = 0, ...options }: StencilOptions = {},
  ): StencilPlacement {
    const symbol = findSymbols(name).find((candidate) => candidate.name === name);
    if (!symbol) throw new RangeError(`No stencil is named "${name}"`);
    const [center] = this.toSheetPoints(position);
    const { scaleRatio } = this;
    return {
      ...createPlacement(getSymbolStencil(symbol), { center, color: COLORS.ink, scaleRatio }),
      ...this.createBase(),
      angleRadians: (degrees * Math.PI) / 180,
      ...options,
    };
  }

  private toSheetPoints(path: Coordinates): SheetPoint[] {
    return getContourPoints(path).map(({ x, y }) => ({
      x: x * this.pxPerMeter,
      y: y * this.pxPerMeter,
    }));
  }
}
