import { ImageFormat } from '@shopify/react-native-skia';

import type { Exporter } from '@/formats/export/Exporter';

import { createPageRenderer } from './PageRenderer';

const JPEG_QUALITY = 92;

/** Skia starts a JPEG file with a JFIF segment: a unit, then the density along x and y. */
const JFIF_DENSITY_OFFSET = 13;
const JFIF_UNIT_INCH = 1;

export const exportJpeg: Exporter = async (job, append) => {
  const renderer = await createPageRenderer(job.pages[0], { ...job, isTransparent: false });
  const jpeg = await renderer.render((image) => {
    job.onProgress(0.5);
    return job.content.imageEncoder.encodeImage(image, ImageFormat.JPEG, JPEG_QUALITY);
  });
  const density = [job.dpi >> 8, job.dpi & 0xff];
  jpeg.set([JFIF_UNIT_INCH, ...density, ...density], JFIF_DENSITY_OFFSET);
  await append(jpeg);
  job.onProgress(1);
};
