import { spawnSync } from 'node:child_process';
import { PNG } from 'pngjs';

/** Runs a poppler-utils command on `pdf`, and fails on any syntax complaint that it prints. */
export function runPoppler(
  command: string,
  pdf: Uint8Array,
  options: string[],
  output: string[] = [],
) {
  const { stdout, stderr, error } = spawnSync(command, [...options, '-', ...output], {
    input: pdf,
    maxBuffer: Infinity,
  });
  if (error) throw error;
  if (stderr.length > 0) throw new Error(`${command}: ${stderr}`);
  return stdout;
}

export function readPdfText(pdf: Uint8Array, pageNumber = 1) {
  const range = ['-f', `${pageNumber}`, '-l', `${pageNumber}`];
  return runPoppler('pdftotext', pdf, range, ['-']).toString();
}

/** Returns [width, height] in points for each page. */
export function readPageSizes(pdf: Uint8Array) {
  const info = runPoppler('pdfinfo', pdf, ['-l', '9999']).toString();
  return [...info.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g)].map((match) =>
    match.slice(1).map(Number),
  );
}

export function listPdfImages(pdf: Uint8Array) {
  return runPoppler('pdfimages', pdf, ['-list']).toString();
}

export function listPdfFonts(pdf: Uint8Array) {
  return runPoppler('pdffonts', pdf, []).toString();
}

export function readBookmarkTitles(pdf: Uint8Array) {
  const xml = runPoppler('pdftohtml', pdf, ['-xml', '-stdout', '-i'], ['unused']).toString();
  return [...xml.matchAll(/<item page="\d+">(.*)<\/item>/g)].map((match) => match[1]);
}

export function renderPdfPage(pdf: Uint8Array, dpi: number, pageNumber = 1) {
  const options = ['-png', '-r', `${dpi}`, '-f', `${pageNumber}`, '-singlefile'];
  return PNG.sync.read(runPoppler('pdftoppm', pdf, options));
}

/** Returns the printed length in points of each stroked path that is one straight line. */
export function measurePdfLines(pdf: Uint8Array) {
  const svg = runPoppler('pdftocairo', pdf, ['-svg', '-noshrink', '-nocenter'], ['-']).toString();
  const linePattern =
    /<path [^>]*stroke-linecap\W+(\w+)[^>]* d="M (\S+) (\S+) L (\S+) (\S+) "(?: transform="matrix\((.*?)\)")?/g;
  return [...svg.matchAll(linePattern)].map(([, cap, x1, y1, x2, y2, matrix = '1, 0']) => {
    const [a, b] = matrix.split(',').map(Number);
    return { cap, lengthPt: Math.hypot(+x2 - +x1, +y2 - +y1) * Math.hypot(a, b) };
  });
}
