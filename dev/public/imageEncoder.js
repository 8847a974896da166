// The Web Worker of dev/browser/createBrowserImageEncoder.ts.
/* global importScripts, CanvasKitInit */
importScripts('/canvaskit.js');
const canvasKitPromise = CanvasKitInit();

async function encodePixels({ width, height, pixels, isOpaque, formatName, quality }) {
  const { AlphaType, ColorSpace, ColorType, ImageFormat, MakeImage } = await canvasKitPromise;
  const format = {
    colorType: ColorType.RGBA_8888,
    alphaType: isOpaque ? AlphaType.Opaque : AlphaType.Unpremul,
    colorSpace: ColorSpace.SRGB,
  };
  const image = MakeImage({ width, height, ...format }, pixels, width * 4);
  const bytes = image.encodeToBytes(ImageFormat[formatName], quality);
  image.delete();
  return bytes;
}

self.onmessage = async ({ data, ports: [port] }) => {
  port.postMessage(await encodePixels(data).catch((error) => error));
};
