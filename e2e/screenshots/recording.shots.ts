import { closePanel, openImageCanvas, openLayers } from '../support/canvas';
import { chooseExportOption, openExport, selectFormat } from '../support/export';
import { setPreviewControls, test } from '../support/fixtures';
import { createPlanImage } from '../support/planImage';
import { chooseMenuItem, tapButton } from '../support/projects';
import { recordLines, seekPlayback } from '../support/recording';
import { saveScreenshots } from '../support/screenshots';

test('recording and playback', async ({ page, touch, openApp }) => {
  const playRecording = () => page.getByRole('button', { name: /^Play recording of / }).tap();
  await openApp();
  await openImageCanvas(page, createPlanImage());
  await chooseMenuItem(page, 'More', 'Recordings');
  await saveScreenshots(page, 'recording-none');
  await tapButton(page, 'Start recording');
  await saveScreenshots(page, 'recording-running');
  await tapButton(page, 'Stop recording');
  await recordLines(page, touch);
  await chooseMenuItem(page, 'More', 'Recordings');
  await saveScreenshots(page, 'recording-list');

  await setPreviewControls(page, { isStalled: true });
  await playRecording();
  await saveScreenshots(page, 'recording-loading');
  await setPreviewControls(page, { isStalled: false, unreadableStore: 'keyValue' });
  await page.getByText("Couldn't play this recording").waitFor();
  await saveScreenshots(page, 'recording-damaged');
  await setPreviewControls(page, { unreadableStore: null });
  await tapButton(page, 'Try again');
  await seekPlayback(page, 0.55);
  await saveScreenshots(page, 'recording-playback');
  await page.getByRole('radio', { name: '0.5×' }).tap();
  await setPreviewControls(page, { isStalled: true });
  await tapButton(page, 'Share video');
  await saveScreenshots(page, 'recording-progress');
  await tapButton(page, 'Cancel');
  await setPreviewControls(page, { isStalled: false });
  await tapButton(page, 'Close');

  await openLayers(page);
  await tapButton(page, 'Hide Layer 1');
  await closePanel(page);
  await chooseMenuItem(page, 'More', 'Recordings');
  await playRecording();
  await page.getByText('Nothing to play').waitFor();
  await saveScreenshots(page, 'recording-hidden');
  await tapButton(page, 'Back to sheet');
  await saveScreenshots(page, 'recording-deleted', {
    enterState: () => page.getByRole('button', { name: /^Delete recording of / }).tap(),
    leaveState: () => page.getByRole('alert').getByRole('button', { name: 'Undo' }).tap(),
  });
  await closePanel(page);
  await openExport(page);
  await saveScreenshots(page, 'export-locked-formats');
});

test('video on a device without an encoder', async ({ page, touch, openApp }) => {
  await page.addInitScript('delete window.VideoEncoder');
  await openApp({ tier: 'pro' });
  await openImageCanvas(page, createPlanImage());
  await recordLines(page, touch);
  await tapButton(page, 'Play');
  await tapButton(page, 'Share video');
  await page.getByText("This device can't make MP4 videos.").waitFor();
  await saveScreenshots(page, 'recording-no-encoder');
});

test('PSD and DXF options', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'pro' });
  await openImageCanvas(page, createPlanImage());
  await touch.drag({ x: 80, y: 330 }, { x: 300, y: 450 });
  await openExport(page);
  await selectFormat(page, 'PSD');
  await chooseExportOption(page, 'Paper', 'A1');
  await saveScreenshots(page, 'export-psd-refused');
  await selectFormat(page, 'DXF');
  await saveScreenshots(page, 'export-dxf');
});
