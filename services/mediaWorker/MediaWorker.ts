import type { ComponentType } from 'react';

import type { MediaRequest } from '@/core/mediaWorker/protocol';

export interface RequestOptions {
  /** A small input, such as one encoded frame. Pass a large one with `addInput`. */
  readonly bytes?: Uint8Array;
  readonly signal?: AbortSignal;
  onProgress?(fraction: number): void;
  /**
   * Receives the output in bounded parts, in place of `MediaResponse.bytes`. The page waits for
   * each call, which therefore must not await another request.
   */
  onPart?(bytes: Uint8Array): Promise<void>;
}

export interface MediaResponse<Result> {
  readonly result: Result;
  readonly bytes: Uint8Array;
}

/** A file that the page can read. It outlives a restart of the page. */
export interface MediaInput {
  /** Goes in a request's params. */
  readonly url: string;
  remove(): Promise<void>;
}

/** Runs work that needs a browser engine, one request at a time. */
export interface MediaWorker {
  /** Rejects with CancelledError as soon as `options.signal` is aborted. */
  request<Params, Result>(
    request: MediaRequest<Params, Result>,
    params: Params,
    options?: RequestOptions,
  ): Promise<MediaResponse<Result>>;
  /** `uri` is that of a picked file, or comes from `FileStore.getUri`. */
  addInput(uri: string): Promise<MediaInput>;
  /** Mounted once, at the root. It renders nothing while no page runs. */
  readonly HostView: ComponentType;
}

export interface PageListener {
  onLoad(): void;
  onMessage(text: string): void;
  /** The page failed to load, or its process ended. */
  onExit(error: Error): void;
}

export interface PageConnection {
  send(text: string): void;
  stop(): void;
}

/** Where the page runs. */
export interface MediaWorkerHost extends Pick<MediaWorker, 'addInput' | 'HostView'> {
  startPage(listener: PageListener): PageConnection;
}
