import { RENDER_PDF } from '@/core/mediaWorker/pdfRequests';
import {
  getMinLevel,
  getTilePath,
  getTileSize,
  type TilePyramid,
} from '@/formats/images/buildTilePyramid';
import { decodeImage } from '@/rendering/renderImage';
import type { TileAddress } from '@/rendering/tiles/tileGrid';
import { UNDERLAY_TILE_SIZE, type UnderlaySource } from '@/rendering/UnderlaySource';
import type { Underlay } from '@/types/document';
import { UserFacingError } from '@/utils/UserFacingError';

import { withPdfPage, type PdfAccess } from './withPdfPage';

/** Level 0 is 254 dpi. This level is sharp at the canvas's highest zoom. */
const MAX_LEVEL = 5;
/** Sharper levels have too many tiles to keep, and each is quick to render. */
const MAX_STORED_LEVEL = 0;

/** Renders tiles from the original file, and keeps the coarser ones as files. */
export function createPdfUnderlaySource(underlay: Underlay, access: PdfAccess): UnderlaySource {
  const { files, library, mediaWorker } = access;
  const size = { width: underlay.widthPx, height: underlay.heightPx };
  const pyramid: TilePyramid = {
    files,
    directory: `${library.cacheDirectory}/tiles/${underlay.assetId}/${underlay.pdfPage}`,
    size,
  };

  async function renderTile(address: TileAddress): Promise<Uint8Array> {
    const region = {
      pageWidth: size.width * 2 ** address.level,
      pageHeight: size.height * 2 ** address.level,
      x: address.column * UNDERLAY_TILE_SIZE,
      y: address.row * UNDERLAY_TILE_SIZE,
      ...getTileSize(size, address),
    };
    const response = await withPdfPage(underlay, access, (page) =>
      mediaWorker.request(RENDER_PDF, { ...page, ...region }),
    );
    return response.bytes;
  }

  async function loadTileBytes(address: TileAddress): Promise<Uint8Array> {
    if (address.level > MAX_STORED_LEVEL) return renderTile(address);
    const path = getTilePath(pyramid, address);
    if (await files.exists(path)) return files.read(path);
    const bytes = await renderTile(address);
    // With full storage the page is still shown, and is rendered again next time.
    await files.write(path, bytes).catch(() => undefined);
    return bytes;
  }

  return {
    minLevel: getMinLevel(size),
    maxLevel: MAX_LEVEL,
    async loadTile(level, column, row) {
      const tile = await decodeImage(await loadTileBytes({ level, column, row }));
      if (!tile) throw new UserFacingError(`A page of “${underlay.name}” can't be shown.`);
      return tile;
    },
  };
}
