import { useEffect, useState } from 'react';

import { getGroundPlan } from '@/core/walk/groundPlan';
import { useApp, type App } from '@/hooks/app/useApp';
import { createWalkScene, type WalkScene } from '@/rendering/camera/createWalkScene';
import type { Sheet } from '@/types/document';
import type { Units } from '@/types/units';
import { getErrorMessage } from '@/utils/UserFacingError';

export type WalkSceneState =
  | { readonly status: 'loading' }
  | { readonly status: 'empty' }
  | { readonly status: 'failed'; readonly message: string }
  | { readonly status: 'ready'; readonly scene: WalkScene; readonly units: Units };

async function loadScene(app: App, sheet: Sheet, signal: AbortSignal): Promise<WalkSceneState> {
  const plan = getGroundPlan(sheet);
  if (!plan) return { status: 'empty' };
  const underlaySource = sheet.underlay && app.getUnderlaySource(sheet.underlay);
  const scene = await createWalkScene(sheet, plan, {
    resources: app.inkResources,
    underlaySource,
    signal,
  });
  return { status: 'ready', scene, units: sheet.units };
}

/** The UI thread may still draw the scene after an unmount, so its image is left to the collector. */
export function useWalkScene(projectId: string, sheetId: string): WalkSceneState {
  const app = useApp();
  const [state, setState] = useState<WalkSceneState>({ status: 'loading' });
  useEffect(() => {
    const controller = new AbortController();
    app.library
      .loadSheet(projectId, sheetId)
      .then((sheet) => loadScene(app, sheet, controller.signal))
      .then(setState, (error: unknown) => {
        if (controller.signal.aborted) return;
        setState({
          status: 'failed',
          message: getErrorMessage(error, 'Your sheet has not changed.'),
        });
      });
    return () => controller.abort();
  }, [app, projectId, sheetId]);
  return state;
}
