import type { ModelInfo, ModelParams } from '@/core/mediaWorker/modelRequests';

import { loadModel } from './loadModel';

export default async function openModel(params: ModelParams): Promise<ModelInfo> {
  return (await loadModel(params)).info;
}
