import { OPEN_MODEL, RENDER_MODEL } from '@/core/mediaWorker/modelRequests';
import { OPEN_PDF, READ_PDF_SCALES, RENDER_PDF } from '@/core/mediaWorker/pdfRequests';

import { createRoute, type Route } from './Handler';

export const ROUTES: readonly Route[] = [
  createRoute(OPEN_MODEL, () => import('./models/openModel')),
  createRoute(RENDER_MODEL, () => import('./models/renderModel')),
  createRoute(OPEN_PDF, () => import('./pdf/openPdf')),
  createRoute(READ_PDF_SCALES, () => import('./pdf/readPdfScales')),
  createRoute(RENDER_PDF, () => import('./pdf/renderPdf')),
];
