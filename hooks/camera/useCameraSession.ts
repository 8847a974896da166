import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import type { CameraPose } from '@/core/camera/projection';
import { applyMotionSample, createTracking, getPose, type Tracking } from '@/core/camera/tracking';
import { useApp } from '@/hooks/app/useApp';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import type { ViewfinderHandle } from '@/services/camera/Camera';

export type CameraStatus = 'loading' | 'refused' | 'noSensors' | 'failed' | 'ready';

/** The camera and the motion sensors of one screen. */
export interface CameraSession {
  readonly status: CameraStatus;
  /** False while another screen covers this one. The camera and the sensors are off then. */
  readonly isRunning: boolean;
  readonly canCapture: boolean;
  /** Changes with every sensor sample, so a component must select only what changes rarely. */
  readonly tracking: StoreApi<Tracking>;
  readonly pose: SharedValue<CameraPose | null>;
  readonly viewfinderRef: RefObject<ViewfinderHandle | null>;
  handleCameraReady(): void;
  handleCameraError(): void;
  retry(): void;
}

export function useCameraSession({
  isFollowingSteps,
}: Pick<Tracking, 'isFollowingSteps'>): CameraSession {
  const { motion, permissions } = useApp().services;
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [tracking] = useState(() => createStore(() => createTracking(isFollowingSteps)));
  const pose = useSharedValue<CameraPose | null>(null);

  const access = useAsyncValue(
    useCallback(async (): Promise<CameraStatus> => {
      if (!(await motion.isAvailable())) return 'noSensors';
      return (await permissions.request('camera')) ? 'ready' : 'refused';
    }, [motion, permissions]),
  );
  const accessStatus = access.status === 'ready' ? access.value : access.status;
  const status = cameraState === 'failed' ? 'failed' : accessStatus;
  const isRunning = status === 'ready' && isFocused;

  useEffect(() => tracking.subscribe((state) => pose.set(getPose(state))), [tracking, pose]);
  useEffect(() => {
    if (!isRunning) return;
    const unsubscribe = motion.subscribe((sample) =>
      tracking.setState((state) => applyMotionSample(state, sample)),
    );
    return () => {
      unsubscribe();
      // The viewfinder has unmounted, and the next one cannot capture until it reports ready.
      setCameraState((state) => (state === 'ready' ? 'starting' : state));
    };
  }, [isRunning, motion, tracking]);

  return {
    status,
    isRunning,
    canCapture: isRunning && cameraState === 'ready',
    tracking,
    pose,
    viewfinderRef,
    handleCameraReady: useCallback(() => setCameraState('ready'), []),
    handleCameraError: () => setCameraState('failed'),
    retry() {
      setCameraState('starting');
      access.retry();
    },
  };
}
