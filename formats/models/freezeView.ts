import { createSheet } from '@/core/document/createSheet';
import { truncateName } from '@/core/document/names';
import { planFrozenView } from '@/core/models/planFrozenView';
import type { BuildOptions } from '@/formats/images/buildTilePyramid';
import type { AssetAccess } from '@/formats/images/imageUnderlaySource';
import { storeUnderlay } from '@/formats/images/storeUnderlay';
import type { Sheet } from '@/types/document';
import type { Size } from '@/types/geometry';
import type { ModelView } from '@/types/models';
import type { Units } from '@/types/units';

import type { ModelFile } from './openModelFile';

interface FreezeRequest {
  /** The model's name. */
  readonly name: string;
  readonly view: ModelView;
  readonly viewportSize: Size;
  readonly units: Units;
}

function getViewName({ cameraPose: { projection }, sectionFraction }: ModelView): string {
  return projection === 'elevation' && sectionFraction < 1 ? 'section' : projection;
}

/** Returns a sheet whose underlay is a high-resolution image of the view. */
export async function freezeView(
  file: ModelFile,
  { name, view, viewportSize, units }: FreezeRequest,
  access: AssetAccess,
  options: BuildOptions = {},
): Promise<Sheet> {
  const { imageSize, scale, ...properties } = planFrozenView(
    view,
    file.fileSize,
    viewportSize,
    units,
  );
  const bytes = await file.render({ ...imageSize, view, mime: 'image/png' }, options.signal);
  const underlay = await storeUnderlay(
    bytes,
    {
      type: 'model3d',
      name,
      widthPx: imageSize.width,
      heightPx: imageSize.height,
      placement: { x: 0, y: 0, scale, angleRadians: 0 },
      model: { assetId: await file.storeAsset(), format: file.format, view },
    },
    access,
    options,
  );
  const sheetName = truncateName('sheet', name, ` ${getViewName(view)}`);
  return createSheet({ ...properties, name: sheetName, units, underlay });
}
