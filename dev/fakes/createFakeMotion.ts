import type { MotionSample } from '@/core/camera/motionSample';
import type { Motion } from '@/services/motion/Motion';

const POLL_INTERVAL_MS = 30;

export interface FakeMotionState {
  hasMotionSensors: boolean;
  /** Delivered in order and removed. The device then keeps the attitude of the last one. */
  motionSamples: MotionSample[];
}

/** Starts held upright, facing a street corner and tipped slightly down. */
export function createFakeMotion(state: FakeMotionState): Motion {
  const listeners = new Set<(sample: MotionSample) => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let lastSample: MotionSample = {
    timeSeconds: 0,
    attitude: { alpha: -0.5, beta: 1.45, gamma: 0 },
    acceleration: [0, 0, 0],
    screenAngleDegrees: 0,
  };

  function deliverSamples(): void {
    for (const sample of state.motionSamples.splice(0)) {
      lastSample = sample;
      listeners.forEach((listener) => listener(sample));
    }
  }

  return {
    isAvailable: async () => state.hasMotionSensors,
    subscribe(listener) {
      if (listeners.size === 0) timer = setInterval(deliverSamples, POLL_INTERVAL_MS);
      listeners.add(listener);
      listener(lastSample);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
  };
}
