import type { ExportContent } from '@/formats/export/Exporter';
import type { App } from '@/hooks/app/useApp';
import type { Sheet, SheetSummary } from '@/types/document';

export function createExportContent(app: App, projectId: string): ExportContent {
  const { library, services } = app;
  // The layout, the preview and the export each ask for the same sheet.
  let lastLoaded: { readonly summary: SheetSummary; readonly sheet: Sheet } | null = null;

  async function loadSheet(sheetId: string): Promise<Sheet> {
    // Any stored change to a sheet replaces its summary.
    const summary = library.store.getState().sheets[projectId]?.find(({ id }) => id === sheetId);
    if (lastLoaded && lastLoaded.summary === summary) return lastLoaded.sheet;
    const sheet = await library.loadSheet(projectId, sheetId);
    lastLoaded = summary ? { summary, sheet } : null;
    return sheet;
  }

  return {
    resources: app.inkResources,
    imageEncoder: services.imageEncoder,
    loadSheet,
    readAsset: (assetId) => services.files.read(library.getAssetPath(assetId)),
    getUnderlaySource: (underlay) => app.getUnderlaySource(underlay),
  };
}
