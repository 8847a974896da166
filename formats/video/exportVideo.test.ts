import { createElementEdit } from '@/core/document/operations';
import { createTestTimeline, createTimedLine } from '@/testing/createRecordingFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { createTestInkResources } from '@/testing/skia';

import { exportVideo, getVideoDurationMs } from './exportVideo';

const sheet = createTestSheet();
const operations = [createElementEdit(sheet.layers[0].id, [], [createTimedLine(0)])];

async function createJob() {
  const requests = [];
  const mediaWorker = {
    request: async ({ type }, params) => void requests.push({ type, ...params }),
  };
  const timeline = await createTestTimeline(sheet, operations);
  const content = { resources: createTestInkResources() };
  return { requests, job: { timeline, speed: 5, content, mediaWorker, onProgress: () => {} } };
}

it('sends only the frames that change', async () => {
  const { job, requests } = await createJob();
  await exportVideo(job, jest.fn());
  const patches = requests.filter(({ type }) => type === 'patchVideo');
  expect(patches.map(({ frameIndex }) => frameIndex)).toEqual([0, 3, 4, 5, 6, 7, 8, 9]);
  expect(requests.at(-2)).toMatchObject({ type: 'finishVideo', frameCount: 12 });
});

it('releases the encoder when it is cancelled', async () => {
  const { job, requests } = await createJob();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportVideo({ ...job, ...options }, jest.fn())).rejects.toThrow('aborted');
  expect(requests.map(({ type }) => type)).toEqual(['startVideo', 'patchVideo', 'closeVideo']);
});

it('speeds a long recording up to two minutes', () => {
  expect(getVideoDurationMs({ durationMs: 3_600_000 }, 2)).toBe(120_000);
});
