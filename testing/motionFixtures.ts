import { createRandom } from '@/utils/createRandom';

const SAMPLE_RATE_HZ = 60;

/** An upright phone whose camera is tipped up by `pitchDegrees`. */
export function createSample({ headingDegrees = 0, pitchDegrees = 0, timeSeconds = 0 } = {}) {
  const [alpha, beta] = [headingDegrees, 90 + pitchDegrees].map((angle) => (angle * Math.PI) / 180);
  return {
    timeSeconds,
    attitude: { alpha, beta, gamma: 0 },
    acceleration: [0, 0, 0],
    screenAngleDegrees: 0,
  };
}

/** A walk with a heel-strike harmonic and sensor noise, followed by a second of rest. */
export function createWalkSamples(stepCount, options = {}) {
  const { stepsPerSecond = 1.8, amplitude = 2, headingDegrees = 0, pitchDegrees = -20 } = options;
  const getRandom = createRandom(stepCount);
  const getNoise = () => (getRandom() - 0.5) * 0.8;
  const walkSeconds = stepCount / stepsPerSecond;
  return Array.from({ length: (walkSeconds + 1) * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * stepsPerSecond * timeSeconds;
    const lift =
      timeSeconds < walkSeconds ? amplitude * (Math.sin(phase) + 0.35 * Math.sin(2 * phase)) : 0;
    const sample = createSample({ headingDegrees, pitchDegrees, timeSeconds });
    const { beta } = sample.attitude;
    const acceleration = [
      getNoise(),
      lift * Math.sin(beta) + getNoise(),
      lift * Math.cos(beta) + getNoise(),
    ];
    return { ...sample, acceleration };
  });
}
