import { RENDER_PDF } from '@/core/mediaWorker/pdfRequests';

import { createRoute, type Route } from './Handler';

export const ROUTES: readonly Route[] = [createRoute(RENDER_PDF, () => import('./pdf/renderPdf'))];
