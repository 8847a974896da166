import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import Joi from 'joi';
import { parseArgs } from 'node:util';

import { EMAIL_SCHEMA } from '@/core/account/credentials';
import { DAY_MS } from '@/core/tiers/entitlement';
import type { Tier } from '@/core/tiers/tiers';
import { writeEntitlement } from '@/functions/billing/userPlan';

const USAGE =
  'Usage: npm run grant-tier -- --project <id> --email <address> --tier <free|plus|pro> [--days <count>]';

const OPTIONS_SCHEMA = Joi.object<{ project: string; email: string; tier: Tier; days?: number }>({
  project: Joi.string().required(),
  email: EMAIL_SCHEMA.required(),
  tier: Joi.valid('free', 'plus', 'pro').required(),
  days: Joi.number().positive(),
});

async function grantTier(): Promise<void> {
  const type = 'string';
  const { values } = parseArgs({
    options: { project: { type }, email: { type }, tier: { type }, days: { type } },
  });
  const { project, email, tier, days } = await OPTIONS_SCHEMA.validateAsync(values);
  initializeApp({ projectId: project });
  const { uid } = await getAuth().getUserByEmail(email);
  const expiresAt = days === undefined ? null : Date.now() + days * DAY_MS;
  await writeEntitlement({ firestore: getFirestore() }, uid, { tier, source: 'grant', expiresAt });
  const duration = expiresAt === null ? 'without expiry' : `for ${days} days`;
  console.log(`Granted ${tier} to ${email} ${duration}.`);
}

grantTier().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
