import { execFileSync } from 'node:child_process';

import { openBlankCanvas, waitForCanvas } from './support/canvas';
import { captureSharedFile } from './support/files';
import { expect, test } from './support/fixtures';
import { decodePng, isDark } from './support/pixels';
import { chooseMenuItem, getButton, openSheet, tapButton } from './support/projects';
import { recordLines, seekPlayback } from './support/recording';

/** Returns the first, the middle and the last frame, each as one gray byte a pixel. */
function decodeFrames(path: string) {
  const probeOptions = ['-v', 'error', '-show_streams', '-of', 'json', path];
  const [stream] = JSON.parse(execFileSync('ffprobe', probeOptions).toString()).streams;
  const frames = [0, Math.floor(stream.nb_frames / 2), stream.nb_frames - 1].map((frameIndex) => {
    const output = ['-vf', `select=eq(n\\,${frameIndex})`, '-frames:v', '1', '-pix_fmt', 'gray'];
    const options = ['-v', 'error', '-i', path, ...output, '-f', 'rawvideo', '-'];
    return execFileSync('ffmpeg', options, { maxBuffer: Infinity });
  });
  return { codec: stream.codec_name, frames };
}

const countInk = (grays: Uint8Array) => grays.filter((gray) => gray < 128).length;

/** Counts the dark runs that the middle column of the picture crosses on white paper. */
async function countPlayedLines(page) {
  const image = decodePng(await page.getByRole('img', { name: 'Recorded drawing' }).screenshot());
  const getColor = (y: number) => image.getPixel({ x: image.width / 2, y });
  const rows = Array.from({ length: image.height }, (_, y) => isDark(getColor(y)));
  const paperRows = rows.slice(rows.indexOf(false), rows.lastIndexOf(false));
  return paperRows.filter((isDarkRow, y) => isDarkRow && !paperRows[y - 1]).length;
}

test('plays a recording after a restart, and shares it as a video', async ({
  page,
  touch,
  openApp,
}) => {
  await openApp();
  await openBlankCanvas(page);
  await recordLines(page, touch);
  await page.reload();
  await openSheet(page, 'Studio', 'Sheet 1');
  await waitForCanvas(page);
  await chooseMenuItem(page, 'More', 'Recordings');
  await page.getByRole('button', { name: /^Play recording of / }).tap();

  await expect.poll(() => countPlayedLines(page)).toBe(3);
  await seekPlayback(page, 0);
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect.poll(() => countPlayedLines(page)).toBe(0);

  await page.getByRole('radio', { name: '4×' }).tap();
  const { name, path } = await captureSharedFile(page, () => tapButton(page, 'Share video'));
  const { codec, frames } = decodeFrames(path);
  const [first, middle, last] = frames.map(countInk);
  expect([name, codec]).toEqual(['Studio - Sheet 1.mp4', 'h264']);
  expect(first).toBe(0);
  expect(middle).toBeGreaterThan(first);
  expect(last).toBeGreaterThan(middle);
});
