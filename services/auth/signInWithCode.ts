import Joi from 'joi';

import type { CodeVerifyReply } from '@/core/account/credentials';
import { validateRecord } from '@/core/records/recordText';
import type { Services } from '@/services/Services';

import type { User } from './Authentication';

const REPLY_SCHEMA = Joi.object<CodeVerifyReply>({
  customToken: Joi.string(),
  wasPasswordRemoved: Joi.boolean(),
}).unknown();

/** Creates the account if the address has none, and marks the address as verified. */
export async function signInWithCode(
  { auth, functions }: Pick<Services, 'auth' | 'functions'>,
  email: string,
  code: string,
): Promise<{ user: User; wasPasswordRemoved: boolean }> {
  const reply = await functions.callFunction('codeVerify', { email, code });
  const { customToken, wasPasswordRemoved } = validateRecord(REPLY_SCHEMA, reply);
  return { user: await auth.signInWithToken(customToken), wasPasswordRemoved };
}
