import type { MotionSample } from '@/core/camera/motionSample';

export interface Motion {
  isAvailable(): Promise<boolean>;
  /** Runs the sensors until the returned function is called. */
  subscribe(listener: (sample: MotionSample) => void): () => void;
}
