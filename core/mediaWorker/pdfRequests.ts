import Joi from 'joi';

import type { MediaRequest } from './protocol';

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
