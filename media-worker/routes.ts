import { OPEN_MODEL, RENDER_MODEL } from '@/core/mediaWorker/modelRequests';
import { OPEN_PDF, READ_PDF_SCALES, RENDER_PDF } from '@/core/mediaWorker/pdfRequests';
import {
  CLOSE_VIDEO,
  FINISH_VIDEO,
  PATCH_VIDEO,
  START_VIDEO,
} from '@/core/mediaWorker/videoRequests';

import { createRoute, type Route } from './Handler';

export const ROUTES: readonly Route[] = [
  createRoute(OPEN_MODEL, () => import('./models/openModel')),
  createRoute(RENDER_MODEL, () => import('./models/renderModel')),
  createRoute(OPEN_PDF, () => import('./pdf/openPdf')),
  createRoute(READ_PDF_SCALES, () => import('./pdf/readPdfScales')),
  createRoute(RENDER_PDF, () => import('./pdf/renderPdf')),
  createRoute(START_VIDEO, () => import('./video/startVideo')),
  createRoute(PATCH_VIDEO, () => import('./video/patchVideo')),
  createRoute(FINISH_VIDEO, () => import('./video/finishVideo')),
  createRoute(CLOSE_VIDEO, () => import('./video/closeVideo')),
];
