/** Defined by the script element in dev/public/index.html. */
declare function CanvasKitInit(): Promise<unknown>;

export async function loadCanvasKit(): Promise<void> {
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
