/** Reads the file behind a `MediaInput.url`. `fetch` does not support file: URLs. */
export function readInput(url: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(new Uint8Array(request.response));
    request.onerror = () => reject(new Error(`Cannot read the input "${url}"`));
    request.send();
  });
}
