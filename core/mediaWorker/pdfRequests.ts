import Joi from 'joi';

import type { PrintedScale } from '@/core/pdf/findPrintedScales';
import type { PdfPageInfo } from '@/core/pdf/pdfSheets';

import type { MediaRequest } from './protocol';

export interface OpenPdfParams {
  readonly url: string;
  readonly password: string;
}

export type OpenPdfResult =
  | { readonly status: 'needsPassword' }
  | { readonly status: 'ready'; readonly pages: PdfPageInfo[]; readonly isRewritten: boolean };

export interface PdfPageParams {
  readonly url: string;
  /** One-based. */
  readonly pageNumber: number;
}

export interface RenderPdfParams extends PdfPageParams {
  /** The size of the whole displayed page, in image pixels. It need not be whole. */
  readonly pageWidth: number;
  readonly pageHeight: number;
  /** The part of the page to render, in the same pixels. */
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

const PAGE_KEYS = { url: Joi.string(), pageNumber: Joi.number().integer().min(1) };
const IMAGE_SIDE_SCHEMA = Joi.number().integer().min(1).max(4096);

const PAGE_INFO_SCHEMA = Joi.object({
  paper: Joi.object({ widthMm: Joi.number().positive(), heightMm: Joi.number().positive() }),
  label: Joi.string().allow(''),
});

/** With `isRewritten`, the output is a decrypted or repaired copy, which replaces the file. */
export const OPEN_PDF: MediaRequest<OpenPdfParams, OpenPdfResult> = {
  type: 'openPdf',
  paramsSchema: Joi.object({ url: Joi.string(), password: Joi.string().allow('') }),
  resultSchema: Joi.alternatives(
    Joi.object({ status: Joi.valid('needsPassword') }),
    Joi.object({
      status: Joi.valid('ready'),
      pages: Joi.array().items(PAGE_INFO_SCHEMA),
      isRewritten: Joi.boolean(),
    }),
  ),
  timeoutMs: 120_000,
};

export const READ_PDF_SCALES: MediaRequest<PdfPageParams, PrintedScale[]> = {
  type: 'readPdfScales',
  paramsSchema: Joi.object(PAGE_KEYS),
  resultSchema: Joi.array().items(
    Joi.object({ ratio: Joi.number().positive(), isImperial: Joi.boolean() }).optional(),
  ),
  timeoutMs: 60_000,
};

/** The output is a PNG. */
export const RENDER_PDF: MediaRequest<RenderPdfParams, null> = {
  type: 'renderPdf',
  paramsSchema: Joi.object({
    ...PAGE_KEYS,
    pageWidth: Joi.number().positive(),
    pageHeight: Joi.number().positive(),
    x: Joi.number().integer(),
    y: Joi.number().integer(),
    width: IMAGE_SIDE_SCHEMA,
    height: IMAGE_SIDE_SCHEMA,
  }),
  resultSchema: Joi.valid(null),
  timeoutMs: 60_000,
};
