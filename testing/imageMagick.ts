import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';

function runConvert(psd: Uint8Array, commandArguments: string[]) {
  return execFileSync('convert', commandArguments, { input: psd, maxBuffer: Infinity });
}

/** Bottom first. ImageMagick omits a layer without pixels. */
export function readPsdLayers(psd: Uint8Array) {
  const format = '%l\t%[compose]\n';
  const lines = runConvert(psd, ['psd:-', '-format', format, 'info:']).toString().split('\n');
  return lines.slice(1, -1).map((line) => {
    const [name, compose] = line.split('\t');
    return { name, compose };
  });
}

export function readPsdComposite(psd: Uint8Array) {
  return PNG.sync.read(runConvert(psd, ['psd:-', '-delete', '1--1', 'png32:-']));
}

/** Blends the layers on white, without the stored composite. */
export function flattenPsdLayers(psd: Uint8Array) {
  const whitePage = ['(', '-clone', '0', '-fill', 'white', '-colorize', '100', ')'];
  const replaceComposite = [...whitePage, '-swap', '0,-1', '+delete'];
  return PNG.sync.read(runConvert(psd, ['psd:-', ...replaceComposite, '-flatten', 'png32:-']));
}
