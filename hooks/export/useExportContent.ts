import { useMemo } from 'react';

import type { ExportContent } from '@/formats/export/Exporter';
import { useApp } from '@/hooks/app/useApp';

export function useExportContent(projectId: string): ExportContent {
  const app = useApp();
  return useMemo(
    () => ({
      resources: app.inkResources,
      loadSheet: (sheetId) => app.library.loadSheet(projectId, sheetId),
      readAsset: (assetId) => app.services.files.read(app.library.getAssetPath(assetId)),
      getUnderlaySource: (underlay) => app.getUnderlaySource(underlay),
    }),
    [app, projectId],
  );
}
