import type { PageLayout } from '@/core/export/PageLayout';
import type { InkResources } from '@/rendering/InkResources';
import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { ImageEncoder } from '@/services/images/ImageEncoder';
import type { Sheet, Underlay } from '@/types/document';

/** Where an export reads its content. */
export interface ExportContent {
  readonly resources: InkResources;
  readonly imageEncoder: ImageEncoder;
  loadSheet(sheetId: string): Promise<Sheet>;
  readAsset(assetId: string): Promise<Uint8Array>;
  getUnderlaySource(underlay: Underlay): UnderlaySource;
}

export interface ExportJob {
  readonly title: string;
  /** Not empty. Exactly one for a format that is not `isMultiPage`. */
  readonly pages: readonly PageLayout[];
  readonly dpi: number;
  readonly isTransparent: boolean;
  readonly content: ExportContent;
  readonly signal?: AbortSignal;
  /** `fraction` is in 0..1. */
  onProgress(fraction: number): void;
}

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

/** Writes one file. Rejects with CancelledError once `job.signal` is aborted. */
export type Exporter = (job: ExportJob, append: AppendBytes) => Promise<void>;
