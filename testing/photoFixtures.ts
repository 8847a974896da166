import { Skia } from '@shopify/react-native-skia';

import { createImageUnderlaySource } from '@/formats/images/imageUnderlaySource';
import { storePhoto } from '@/formats/photos/storePhoto';

import { createLibraryFixture } from './createLibraryFixture';
import { testImageEncoder } from './skia';

export function fillPath(canvas, pathData, color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  const path = Skia.Path.MakeFromSVGString(pathData);
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}

/** Stores what `draw` paints as a JPEG photo in a new library. */
export async function createPhotoFixture({ width, height }, draw) {
  const { library, files } = await createLibraryFixture();
  const access = { library, files, imageEncoder: testImageEncoder };
  const placement = { x: 0, y: 0, scale: 1, angleRadians: 0 };
  const properties = { name: 'Photo', widthPx: width, heightPx: height, placement };
  const photo = await storePhoto(properties, draw, access, {});
  return { photo, access, source: createImageUnderlaySource(photo, access) };
}
