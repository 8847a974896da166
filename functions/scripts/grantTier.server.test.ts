import { execFileSync } from 'node:child_process';

import { PROJECT_ID } from '@/dev/emulators/emulatorAddresses';
import { createSignedInClient } from '@/testing/server/emulatorClients';

it('grants a tier that the app then reads', async () => {
  const { billing, user } = await createSignedInClient();
  const options = ['--project', PROJECT_ID, '--email', user.email, '--tier', 'pro', '--days', '30'];
  execFileSync('npm', ['run', 'grant-tier', '--', ...options]);
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'pro', source: 'grant' });
});
