import { randomUUID } from 'node:crypto';

import { admin } from '@/testing/server/emulatorClients';

import { recordSend } from './recordSend';

const HOUR_MS = 3_600_000;

/** A subject that is not given differs for each send. */
async function sendCodes(sendCount, subjects, time = 0) {
  const dependencies = { ...admin, getCodeSecret: () => 'secret', now: () => time };
  for (let index = 0; index < sendCount; index++) {
    await recordSend(dependencies, { email: randomUUID(), caller: randomUUID(), ...subjects });
  }
}

it.each([
  ['email', 5],
  ['caller', 20],
])('limits one %s to %i codes an hour', async (kind, limit) => {
  const subjects = { [kind]: randomUUID() };
  await sendCodes(limit, subjects);
  await expect(sendCodes(1, subjects)).rejects.toMatchObject({ code: 'rateLimited' });
});

it('limits one address to 10 codes a day', async () => {
  const subjects = { email: randomUUID() };
  await sendCodes(5, subjects);
  await sendCodes(5, subjects, HOUR_MS);
  await expect(sendCodes(1, subjects, 2 * HOUR_MS)).rejects.toThrow('tomorrow');
});
