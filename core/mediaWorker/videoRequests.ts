import Joi from 'joi';

import type { MediaRequest } from './protocol';

export const VIDEO_FRAME_RATE = 30;

export interface VideoParams {
  readonly videoId: string;
}

export interface StartVideoParams extends VideoParams {
  readonly width: number;
  readonly height: number;
}

export interface PatchVideoParams extends VideoParams {
  /** The first frame that shows the patch. */
  readonly frameIndex: number;
  readonly x: number;
  readonly y: number;
}

export interface FinishVideoParams extends VideoParams {
  readonly frameCount: number;
}

const wholeNumberSchema = Joi.number().integer().min(0);
const sideSchema = Joi.number().multiple(2).min(2).max(4096);

function createVideoRequest<Params>(type: string, keys: Joi.SchemaMap): MediaRequest<Params, null> {
  const paramsSchema = Joi.object({ videoId: Joi.string(), ...keys });
  return { type, paramsSchema, resultSchema: Joi.valid(null), timeoutMs: 60_000 };
}

/** Refuses on a device that cannot encode H.264. */
export const START_VIDEO = createVideoRequest<StartVideoParams>('startVideo', {
  width: sideSchema,
  height: sideSchema,
});

/** `bytes` is a PNG of the part of the picture that changes. */
export const PATCH_VIDEO = createVideoRequest<PatchVideoParams>('patchVideo', {
  frameIndex: wholeNumberSchema,
  x: wholeNumberSchema,
  y: wholeNumberSchema,
});

/** The output is an MP4 file. */
export const FINISH_VIDEO = createVideoRequest<FinishVideoParams>('finishVideo', {
  frameCount: wholeNumberSchema.min(1),
});

/** Releases the encoder of a video, finished or not. */
export const CLOSE_VIDEO = createVideoRequest<VideoParams>('closeVideo', {});
