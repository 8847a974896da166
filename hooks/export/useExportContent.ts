import { useMemo } from 'react';

import type { ExportContent } from '@/formats/export/Exporter';
import { useApp } from '@/hooks/app/useApp';

import { createExportContent } from './createExportContent';

export function useExportContent(projectId: string): ExportContent {
  const app = useApp();
  return useMemo(() => createExportContent(app, projectId), [app, projectId]);
}
