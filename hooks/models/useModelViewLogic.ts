import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { fitPose, INITIAL_POSE } from '@/core/models/fitPose';
import { getModelSpaceSize } from '@/core/models/modelSpace';
import { freezeView } from '@/formats/models/freezeView';
import type { ModelFile } from '@/formats/models/openModelFile';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useCancellableTask, type CancellableTask } from '@/hooks/app/useCancellableTask';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import type { Size } from '@/types/geometry';
import type { ModelUnits, ModelView, OrbitPose } from '@/types/models';

export interface ModelViewState {
  readonly view: ModelView;
  readonly viewportSize: Size;
  /** While true, frames are rendered at a lower resolution. */
  readonly isMoving: boolean;
}

export interface ModelViewProps {
  readonly file: ModelFile;
  readonly name: string;
  readonly projectId: string;
  readonly savedView?: ModelView;
}

export interface ModelViewLogic extends Omit<CancellableTask, 'runTask'> {
  readonly store: StoreApi<ModelViewState>;
  readonly isEditingUnits: boolean;
  setIsEditingUnits(isEditing: boolean): void;
  updateView(changes: Partial<ModelView>, isMoving?: boolean): void;
  /** Fits the whole model, seen from the current direction with `changes` applied. */
  fitView(changes?: Partial<Pick<OrbitPose, 'projection' | 'azimuthRadians'>>): void;
  addFrozenSheet(): Promise<void>;
}

function createInitialView({ declaredUnits, format }: ModelFile): ModelView {
  // The conventions of most exporters, until the user answers.
  const assumedUnits: ModelUnits = { metersPerUnit: 1, upAxis: format === 'stl' ? 'z' : 'y' };
  const modelUnits = declaredUnits ?? assumedUnits;
  return { ...modelUnits, cameraPose: INITIAL_POSE, style: 'shaded', sectionFraction: 1 };
}

export function useModelViewLogic(props: ModelViewProps): ModelViewLogic {
  const { file, name, projectId, savedView } = props;
  const { services, library, feedback } = useApp();
  const units = useSettings((settings) => settings.defaultUnits);
  const addSheets = useAddSheets(projectId);
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [isEditingUnits, setIsEditingUnits] = useState(!savedView && !file.declaredUnits);
  const [store] = useState(() =>
    createStore<ModelViewState>(() => ({
      view: savedView ?? createInitialView(file),
      viewportSize: { width: 0, height: 0 },
      isMoving: false,
    })),
  );

  const updateView: ModelViewLogic['updateView'] = (changes, isMoving = false) =>
    store.setState(({ view }) => ({ view: { ...view, ...changes }, isMoving }));

  const fitView: ModelViewLogic['fitView'] = (changes) => {
    const { view, viewportSize } = store.getState();
    const modelSize = getModelSpaceSize(file.fileSize, view.upAxis);
    updateView({
      cameraPose: fitPose({ ...view.cameraPose, ...changes }, modelSize, viewportSize),
    });
  };

  function addFrozenSheet(): Promise<void> {
    const request = { ...store.getState(), name, units };
    return runTask(async (context) => {
      await addSheets([await freezeView(file, request, { ...services, library }, context)]);
    }).catch((error) => feedback.showError(error, "Couldn't freeze the view."));
  }

  return {
    store,
    isEditingUnits,
    setIsEditingUnits,
    updateView,
    fitView,
    addFrozenSheet,
    progress,
    cancelTask,
  };
}
