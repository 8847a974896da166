import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/hashes/utils.js';
import { Zlib } from 'fflate';

import type { Bounds, Matrix } from '@/types/geometry';

type ResourceCategory = 'ExtGState' | 'Font' | 'Pattern' | 'XObject';

interface FormEntries {
  /** The optional content group that shows and hides the form. */
  readonly OC?: PDFRef;
  /** Makes the form a transparency group. `I` isolates it from its backdrop. */
  readonly Group?: { S: 'Transparency'; I: boolean };
}

const MAX_PENDING_LENGTH = 32_768;

/** PDF numbers have no exponent notation. */
export function formatNumbers(values: readonly number[]): string {
  return values.map((value) => Number(value.toFixed(6))).join(' ');
}

/** Writes the content stream of a form XObject as text, compressing it as it grows. */
export class FormWriter {
  private readonly resources: Record<string, Record<string, PDFRef>> = {};
  private readonly chunks: Uint8Array[] = [];
  private readonly compressor = new Zlib({ level: 1 }, (chunk) => this.chunks.push(chunk));
  private pendingText = '';

  constructor(private readonly context: PDFContext) {}

  /** Returns the name by which operators refer to the resource. */
  addResource(category: ResourceCategory, ref: PDFRef): string {
    const name = `R${ref.objectNumber}`;
    (this.resources[category] ??= {})[name] = ref;
    return `/${name}`;
  }

  /** `operators` is ASCII, and holds none of the user's text. */
  write(operators: string): void {
    this.pendingText += `${operators}\n`;
    if (this.pendingText.length > MAX_PENDING_LENGTH) this.compressPendingText(false);
  }

  /** Paints an image or a form, through `matrix` and with the graphics state `state` if given. */
  paintObject(ref: PDFRef, { matrix, state }: { matrix?: Matrix; state?: PDFRef }): void {
    this.write('q');
    if (state) this.write(`${this.addResource('ExtGState', state)} gs`);
    if (matrix) this.write(`${formatNumbers(matrix)} cm`);
    this.write(`${this.addResource('XObject', ref)} Do Q`);
  }

  /** Adds the form to the document. It is clipped to `bounds`. */
  finish({ minX, minY, maxX, maxY }: Bounds, entries: FormEntries = {}): PDFRef {
    this.compressPendingText(true);
    const stream = this.context.stream(concatBytes(...this.chunks), {
      Type: 'XObject',
      Subtype: 'Form',
      Filter: 'FlateDecode',
      BBox: [minX, minY, maxX, maxY],
      Resources: this.resources,
      ...entries,
    });
    return this.context.register(stream);
  }

  private compressPendingText(isFinal: boolean): void {
    this.compressor.push(new TextEncoder().encode(this.pendingText), isFinal);
    this.pendingText = '';
  }
}
