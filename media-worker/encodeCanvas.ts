export async function encodeCanvas(
  canvas: HTMLCanvasElement,
  mime: 'image/png' | 'image/jpeg',
  quality?: number,
): Promise<Uint8Array> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, mime, quality));
  if (!blob) throw new Error(`Cannot encode a ${canvas.width} × ${canvas.height} px canvas`);
  return new Uint8Array(await blob.arrayBuffer());
}
