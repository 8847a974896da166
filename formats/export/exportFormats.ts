import type { Feature } from '@/core/tiers/tiers';
import { MAX_PSD_PIXEL_COUNT } from '@/formats/psd/psdMemory';
import { MAX_SURFACE_SIDE_PX } from '@/rendering/createSurface';

import type { Exporter } from './Exporter';

export interface ExportFormat {
  readonly label: string;
  readonly extension: string;
  readonly mimeType: string;
  /** Undefined for a free format. */
  readonly feature?: Feature;
  /** Whether one file holds a set. Otherwise several sheets become a ZIP archive. */
  readonly isMultiPage: boolean;
  /** Whether the title block and the scale bar start switched on. */
  readonly isFramedByDefault: boolean;
  /** Undefined for a vector format. */
  readonly raster?: {
    readonly maxSidePx: number;
    readonly maxPixelCount?: number;
    readonly hasAlpha: boolean;
  };
  /** Whether the file holds ink at real size, with no paper, printed scale, frame or underlay. */
  readonly isModelSpace?: boolean;
  loadExporter(): Promise<Exporter>;
}

/** In the order of the Export screen. The first is the default. */
export const EXPORT_FORMATS: readonly ExportFormat[] = [
  {
    label: 'PDF',
    extension: 'pdf',
    mimeType: 'application/pdf',
    isMultiPage: true,
    isFramedByDefault: true,
    loadExporter: async () => (await import('@/formats/pdf/exportPdf')).exportPdf,
  },
  {
    label: 'PNG',
    extension: 'png',
    mimeType: 'image/png',
    isMultiPage: false,
    isFramedByDefault: false,
    raster: { maxSidePx: Infinity, hasAlpha: true },
    loadExporter: async () => (await import('@/formats/raster/exportPng')).exportPng,
  },
  {
    label: 'JPEG',
    extension: 'jpg',
    mimeType: 'image/jpeg',
    isMultiPage: false,
    isFramedByDefault: false,
    raster: { maxSidePx: MAX_SURFACE_SIDE_PX, hasAlpha: false },
    loadExporter: async () => (await import('@/formats/raster/exportJpeg')).exportJpeg,
  },
  {
    label: 'PSD',
    extension: 'psd',
    mimeType: 'image/vnd.adobe.photoshop',
    feature: 'psdExport',
    isMultiPage: false,
    isFramedByDefault: false,
    raster: { maxSidePx: MAX_SURFACE_SIDE_PX, maxPixelCount: MAX_PSD_PIXEL_COUNT, hasAlpha: false },
    loadExporter: async () => (await import('@/formats/psd/exportPsd')).exportPsd,
  },
  {
    label: 'DXF',
    extension: 'dxf',
    mimeType: 'image/vnd.dxf',
    feature: 'dxfExport',
    isMultiPage: false,
    isFramedByDefault: false,
    isModelSpace: true,
    loadExporter: async () => (await import('@/formats/dxf/exportDxf')).exportDxf,
  },
];
