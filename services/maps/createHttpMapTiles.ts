import type { MapTiles } from './MapTiles';

const DEFAULT_MAX_ZOOM = 19;
const TIMEOUT_MS = 10_000;

interface MapSettings {
  /** Contains {z}, {x} and {y}. */
  readonly urlTemplate?: string;
  readonly attribution?: string;
  readonly maxZoom?: string;
}

/** Returns null unless both the template and the attribution are set. */
export function createHttpMapTiles(settings: MapSettings): MapTiles | null {
  const { urlTemplate, attribution, maxZoom } = settings;
  if (!urlTemplate || !attribution) return null;
  return {
    attribution,
    maxZoom: Number(maxZoom) || DEFAULT_MAX_ZOOM,
    async fetchTile({ zoom, column, row }) {
      const url = urlTemplate
        .replace('{z}', String(zoom))
        .replace('{x}', String(column))
        .replace('{y}', String(row));
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(url, { signal: controller.signal });
        // The URL may hold an API key, so the message omits it.
        if (!response.ok) throw new Error(`Tile ${zoom}/${column}/${row}: HTTP ${response.status}`);
        return new Uint8Array(await response.arrayBuffer());
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
