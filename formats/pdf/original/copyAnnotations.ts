import {
  PDFName,
  PDFNull,
  type PDFDict,
  type PDFObject,
  type PDFPageLeaf,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { transformPoint } from '@/core/geometry/matrix';
import type { SheetPage } from '@/formats/pdf/createPage';
import type { Matrix } from '@/types/geometry';

import { findDestination, type NamedDestinations } from './destinations';
import { getAnnotations, getItems, getNumbers } from './lookUp';
import type { ObjectCopier } from './ObjectCopier';

const POINT_LIST_KEYS = ['Rect', 'QuadPoints', 'L', 'Vertices', 'CL'].map((key) => PDFName.of(key));
const APPEARANCE_KEYS = ['Rect', 'AP', 'AS', 'F', 'OC'].map((key) => PDFName.of(key));
/** The keys by which the annotations of one page refer to each other. */
const SIBLING_KEYS = ['Popup', 'Parent', 'IRT'].map((key) => PDFName.of(key));
const SUBTYPE_KEY = PDFName.of('Subtype');

/** One use of an imported page in the export. */
export interface PageCopy extends SheetPage {
  readonly original: PDFPageLeaf;
  /** Maps the original's user space to the copy's. Null when the page keeps its geometry. */
  readonly moveMatrix: Matrix | null;
}

interface AnnotationContext {
  readonly copier: ObjectCopier;
  readonly namedDestinations: NamedDestinations;
  /** Every use of a page of the same PDF. */
  readonly pageCopies: readonly PageCopy[];
}

function transformPointList(list: PDFObject | undefined, matrix: Matrix): number[] {
  const values = getNumbers(list);
  return values.flatMap((x, index) => {
    if (index % 2 === 1) return [];
    const point = transformPoint({ x, y: values[index + 1] ?? 0 }, matrix);
    return [point.x, point.y];
  });
}

/** `matrix` only scales and translates. A reader fits the appearance to the new /Rect. */
function moveAnnotation(annotation: PDFDict, matrix: Matrix): void {
  const { context } = annotation;
  for (const key of POINT_LIST_KEYS.filter((candidate) => annotation.has(candidate))) {
    annotation.set(key, context.obj(transformPointList(annotation.lookup(key), matrix)));
  }
  const inkKey = PDFName.of('InkList');
  const paths = getItems(annotation.lookup(inkKey)).map((path) => transformPointList(path, matrix));
  if (paths.length > 0) annotation.set(inkKey, context.obj(paths));
  // Its conversion factor holds for the original size only.
  annotation.delete(PDFName.of('Measure'));
}

/** Returns null for an annotation that has no meaning in the export. */
function copyAnnotation(
  annotation: PDFDict,
  { copier, namedDestinations, pageCopies }: AnnotationContext,
): PDFDict | null {
  const original = annotation.clone();
  // The form's field tree spans all pages, so a field keeps only its appearance.
  if (original.lookup(SUBTYPE_KEY) === PDFName.of('Widget')) {
    if (!original.has(PDFName.of('AP'))) return null;
    const fieldKeys = original.keys().filter((key) => !APPEARANCE_KEYS.includes(key));
    fieldKeys.forEach((key) => original.delete(key));
    original.set(SUBTYPE_KEY, PDFName.of('Stamp'));
  }
  const destination = findDestination(original, namedDestinations);
  if (!destination) return copier.copy(original) as PDFDict;

  const [targetPage, ...view] = destination;
  const target = pageCopies.find((candidate) => candidate.original === targetPage);
  if (!target) return null;
  original.delete(PDFName.of('A'));
  const link = copier.copy(original) as PDFDict;
  const targetView = target.moveMatrix ? ['Fit'] : view.map((item) => copier.copy(item ?? PDFNull));
  link.set(PDFName.of('Dest'), link.context.obj([target.page.ref, ...targetView]));
  return link;
}

/** An annotation belongs to one page, so each use of a page gets its own. */
export function copyAnnotations(
  { original, page, moveMatrix }: PageCopy,
  annotationContext: AnnotationContext,
): void {
  const { context } = page.doc;
  const copies = new Map<
    PDFObject | undefined,
    { annotation: PDFDict; copy: PDFDict; ref: PDFRef }
  >();
  for (const annotation of getAnnotations(original)) {
    const copy = copyAnnotation(annotation, annotationContext);
    if (copy) copies.set(annotation, { annotation, copy, ref: context.register(copy) });
  }
  for (const { annotation, copy, ref } of copies.values()) {
    copy.set(PDFName.of('P'), page.ref);
    for (const key of SIBLING_KEYS) {
      const sibling = copies.get(annotation.lookup(key));
      if (sibling) copy.set(key, sibling.ref);
      else copy.delete(key);
    }
    if (moveMatrix) moveAnnotation(copy, moveMatrix);
    page.node.addAnnot(ref);
  }
}
