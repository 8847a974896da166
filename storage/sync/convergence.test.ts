import { millisecondsInHour } from 'date-fns/constants';

import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { expectConvergence, simulateDevices } from '@/testing/sync/simulateDevices';

jest.useFakeTimers();

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

it.each(SEEDS)('converges with no stroke lost and no duplicate copy, seed %i', async (seed) => {
  const server = createMemoryServer();
  const result = await simulateDevices(server, {
    seed,
    stepCount: 120,
    // At most 20 days pass: beyond the grace period, and within "Recently deleted".
    async afterStep(random) {
      jest.setSystemTime(Date.now() + Math.ceil(random() * 4 * millisecondsInHour));
      if (random() < 0.1) await server.collectGarbage();
    },
  });
  expectConvergence(result);
});
